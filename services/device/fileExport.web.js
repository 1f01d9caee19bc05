import { MINUTE_MS } from '../../rules/time';

/** Saves `bytes` as a browser download. */
export async function exportFile({ fileName, mimeType, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** A browser download belongs to the user, and the app keeps no copy. */
export function deleteExportedFiles() {}
