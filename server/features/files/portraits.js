import { LIMITS } from '../../../rules/limits.js';
import { processPortrait } from './images.js';

/**
 * Reduces the stored photo `fileId` if it is used only as a portrait, because a team list downloads
 * every member's. Call after attaching and after uploading, which happen in either order.
 */
export async function shrinkPortrait({ db }, fileId) {
  const purposes = await db('file_attachments').where({ fileId }).distinct().pluck('purpose');
  if (purposes.length !== 1 || purposes[0] !== 'portrait') return;
  const { bytes, widthPx, heightPx } = await db('files').where({ id: fileId }).first();
  if (!bytes || Math.max(widthPx, heightPx) <= LIMITS.portraitEdgePx) return;
  const content = await processPortrait(bytes);
  await db('files').where({ id: fileId }).update(content);
}
