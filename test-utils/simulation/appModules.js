import { register } from 'node:module';

register('./appModuleHooks.js', import.meta.url);

export const { createHttpClient } = await import('../../services/api/httpClient');
export const { createUnreachableError } = await import('../../services/api/RequestError');
export const { ACTION_KINDS } = await import('../../services/offline/actionKinds');
export const { createActionOutbox } = await import('../../services/offline/actionOutbox');
export const { createFileManager } = await import('../../services/offline/fileManager');
export const { createPersistentQueue } = await import('../../services/offline/persistentQueue');
export const { loadTimeSync } = await import('../../services/offline/timeSync');
