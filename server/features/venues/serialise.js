import { getFileUrl } from '../../../rules/files.js';

export const serialiseFloor = (floor) => ({ ...floor, planImageUrl: getFileUrl(floor.planFileId) });
