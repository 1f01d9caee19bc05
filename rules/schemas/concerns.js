import {
  allowBlank,
  booleanField,
  createEnumField,
  createNumberField,
  createObjectSchema,
  nameField,
  textField,
  uuidField,
} from './fields.js';

const PIN_MESSAGE = 'Tap the plan to show where it is.';

export const concernSchema = createObjectSchema({
  eventId: uuidField.required('Choose an event.'),
  category: nameField.required('Choose what kind of concern it is.'),
  description: textField.required('Say what you can see.'),
  floorId: uuidField.required(PIN_MESSAGE),
  x: createNumberField(0, 1).required(PIN_MESSAGE),
  y: createNumberField(0, 1).required(PIN_MESSAGE),
  urgent: booleanField.default(false),
  photoFileId: uuidField.nullable(),
  source: createEnumField(['app', 'radio']).default('app'),
  callerName: allowBlank(nameField),
});

export const concernNoteSchema = createObjectSchema({ note: allowBlank(textField) });
