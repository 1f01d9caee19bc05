import { attendanceActions } from '../api/attendance';
import { authActions } from '../api/auth';
import { certificateActions } from '../api/certificates';
import { certificateTypeActions } from '../api/certificateTypes';
import { eventActions } from '../api/events';
import { myShiftsActions } from '../api/myShifts';
import { rotaActions } from '../api/rota';
import { userActions } from '../api/users';
import { venueActions } from '../api/venues';

/**
 * Every kind of queued write, by name. docs/architecture.md describes the fields of a kind.
 * Names and payload shapes are stored on devices, so changing one requires a queue migration.
 */
export const ACTION_KINDS = {
  ...attendanceActions,
  ...authActions,
  ...certificateActions,
  ...certificateTypeActions,
  ...eventActions,
  ...myShiftsActions,
  ...rotaActions,
  ...userActions,
  ...venueActions,
};
