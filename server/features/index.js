import { importModules } from '../importModules.js';

const features = await importModules(new URL('./', import.meta.url), 'routes.js');

export const routes = features.flatMap((feature) => feature.default);
