import { getFileUrl } from '../../../rules/files.js';

export const serialiseUser = (user) => ({
  id: user.id,
  orgId: user.orgId,
  name: user.name,
  email: user.email,
  role: user.role,
  phone: user.phone,
  tabardNumber: user.tabardNumber,
  photoUrl: getFileUrl(user.photoFileId),
  active: user.active,
  invitedAt: user.invitedAt,
  firstSignInAt: user.firstSignInAt,
});
