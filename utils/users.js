import { ROLE_LABELS } from '../rules/roles';
import { joinParts } from './text';

export const formatTabardNumber = ({ tabardNumber }) =>
  tabardNumber ? `Tabard ${tabardNumber}` : null;

export const describeUserRole = (user) =>
  joinParts(ROLE_LABELS[user.role], formatTabardNumber(user));
