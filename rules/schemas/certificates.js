import {
  allowBlank,
  booleanField,
  createIntegerField,
  createObjectSchema,
  createPatchSchema,
  dateField,
  nameField,
  uuidField,
} from './fields.js';

export const certificateTypeSchema = createObjectSchema({
  name: nameField.required('Enter a name for this type.'),
  validityMonths: allowBlank(createIntegerField(1, 600)),
  requiredForRole: booleanField,
  allowOverride: booleanField,
});

export const certificateTypePatchSchema = createPatchSchema(certificateTypeSchema, {
  archived: booleanField,
});

export const certificateSchema = createObjectSchema({
  typeId: uuidField.required('Choose the type of certificate.'),
  number: nameField.default(''),
  issuedOn: dateField.required('Enter the issue date.'),
  expiresOn: allowBlank(dateField),
  imageFileId: uuidField.nullable(),
});
