import { register } from 'node:module';

register('./appModuleHooks.js', import.meta.url);

export const { createHttpClient } = await import('../../services/api/httpClient');
export const { createUnreachableError } = await import('../../services/api/RequestError');
export const { createActionOutbox } = await import('../../services/offline/actionOutbox');
export const { createPersistentQueue } = await import('../../services/offline/persistentQueue');
export const { loadTimeSync } = await import('../../services/offline/timeSync');

const { attendanceActions } = await import('../../services/api/attendance');
const { concernActions } = await import('../../services/api/concerns');
export const kinds = { ...attendanceActions, ...concernActions };
