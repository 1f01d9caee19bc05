import { absenceActions } from '../api/absences';
import { alertActions } from '../api/alerts';
import { attendanceActions } from '../api/attendance';
import { authActions } from '../api/auth';
import { availabilityActions } from '../api/availability';
import { briefingActions } from '../api/briefings';
import { calendarActions } from '../api/calendar';
import { certificateActions } from '../api/certificates';
import { certificateTypeActions } from '../api/certificateTypes';
import { checklistActions } from '../api/checklists';
import { concernActions } from '../api/concerns';
import { correctionActions } from '../api/corrections';
import { eventActions } from '../api/events';
import { headcountActions } from '../api/headcounts';
import { myShiftsActions } from '../api/myShifts';
import { passkeyActions } from '../api/passkeys';
import { preCheckActions } from '../api/preChecks';
import { readinessActions } from '../api/readiness';
import { rotaActions } from '../api/rota';
import { userActions } from '../api/users';
import { venueActions } from '../api/venues';

/**
 * Every kind of queued write, by name. docs/architecture.md describes the fields of a kind.
 * Names and payload shapes are stored on devices, so changing one requires a queue migration.
 */
export const ACTION_KINDS = {
  ...absenceActions,
  ...alertActions,
  ...attendanceActions,
  ...authActions,
  ...availabilityActions,
  ...briefingActions,
  ...calendarActions,
  ...certificateActions,
  ...certificateTypeActions,
  ...checklistActions,
  ...concernActions,
  ...correctionActions,
  ...eventActions,
  ...headcountActions,
  ...myShiftsActions,
  ...passkeyActions,
  ...preCheckActions,
  ...readinessActions,
  ...rotaActions,
  ...userActions,
  ...venueActions,
};
