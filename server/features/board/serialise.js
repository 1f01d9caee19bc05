import { deriveAttendance } from '../../../rules/attendance.js';
import { getFileUrl } from '../../../rules/files.js';
import { isLapsed } from '../../../rules/licences.js';

/** `entries` lets a client merge its own queued actions and derive the status with the same rule. */
export function serialiseBoardRow({ assignment, location, team, licenceState, entries }) {
  const { status, checkInAt, checkOutAt, markedBy } = deriveAttendance(entries);
  return {
    shiftId: assignment.shiftId,
    userId: assignment.userId,
    name: assignment.name,
    tabardNumber: assignment.tabardNumber,
    phone: assignment.phone,
    photoUrl: getFileUrl(assignment.photoFileId),
    start: assignment.start,
    end: assignment.end,
    removed: assignment.removed,
    postId: location.postId,
    postName: location.postName,
    zoneId: location.zoneId,
    zoneName: location.zoneName,
    critical: location.critical,
    teamId: team.id,
    teamName: team.name,
    status,
    checkInAt,
    checkOutAt,
    markedBy,
    licenceState,
    licenceLapsed: isLapsed(licenceState),
    entries,
  };
}
