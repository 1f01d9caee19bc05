import { BADGE_ACTIONS, CAPTAIN_ACTIONS } from '../attendance.js';
import {
  allowBlank,
  booleanField,
  createEnumField,
  createObjectSchema,
  textField,
  uuidField,
  versionField,
} from './fields.js';

export const attendanceSchema = createObjectSchema({
  shiftId: uuidField.required('Choose a shift.'),
  action: createEnumField([...BADGE_ACTIONS, ...CAPTAIN_ACTIONS]).required('Choose an action.'),
  userId: uuidField.nullable(),
  postId: uuidField.nullable(),
  reason: allowBlank(textField),
  scanned: booleanField,
  voidedEntryId: uuidField
    .nullable()
    .test(
      'undo',
      'voidedEntryId is required when action is "undo", and not allowed otherwise.',
      (voidedEntryId, { parent }) => (parent.action === 'undo') === (voidedEntryId != null),
    ),
});

export const shiftSeenSchema = createObjectSchema({
  version: versionField.required('version is required.'),
});
