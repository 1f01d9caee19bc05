export const getFileUrl = (fileId) => (fileId ? `/api/files/${fileId}` : null);

export const getFileId = (fileUrl) => fileUrl?.split('/').at(-1) ?? null;
