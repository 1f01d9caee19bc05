import { extname } from 'node:path';

/** A Node module hook that resolves the app's extensionless imports, as Metro does. */
export async function resolve(specifier, context, nextResolve) {
  if (!specifier.startsWith('.') || extname(specifier)) return nextResolve(specifier, context);
  return { ...(await nextResolve(`${specifier}.js`, context)), format: 'module' };
}
