import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow, updateOrgRow } from '../../db/orgScope.js';
import { ApiError } from '../../http/errors.js';
import { attachFile } from '../files/attachments.js';
import { shrinkPortrait } from '../files/portraits.js';
import { serialiseUser } from './serialise.js';

/** A captain checks faces against the badge's portrait, so only an admin may replace or remove it. */
export async function setPortrait(context) {
  const { actor, params } = context;
  const { photoFileId } = context.input;
  const user = await getOrgRow(context, 'users', params.id, { lock: true });
  if (!isAdmin(actor)) {
    if (user.id !== actor.id || !photoFileId) throw new ApiError('forbidden');
    if (user.photoFileId) {
      throw new ApiError('forbidden', 'You already have a portrait. Ask control to replace it.');
    }
  }
  if (photoFileId) {
    await attachFile(context, photoFileId, 'portrait', user.id);
    await shrinkPortrait(context, photoFileId);
  }
  return serialiseUser(await updateOrgRow(context, 'users', user.id, { photoFileId }));
}
