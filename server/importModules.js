import { existsSync, readdirSync } from 'node:fs';

/**
 * Imports every .js file in `directoryUrl`, in name order. With `fileName`, imports that file
 * from each subdirectory instead.
 */
export async function importModules(directoryUrl, fileName) {
  const modules = [];
  for (const entryName of readdirSync(directoryUrl).sort()) {
    const fileUrl = new URL(fileName ? `${entryName}/${fileName}` : entryName, directoryUrl);
    if (fileUrl.pathname.endsWith('.js') && existsSync(fileUrl)) {
      modules.push(await import(fileUrl.href));
    }
  }
  return modules;
}
