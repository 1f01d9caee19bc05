export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
