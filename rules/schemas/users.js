import { ALL_ROLES } from '../roles.js';
import {
  allowBlank,
  booleanField,
  createEnumField,
  createObjectSchema,
  createPatchSchema,
  createSingleLineField,
  emailField,
  nameField,
  uuidField,
} from './fields.js';
import { listScopeSchema } from './listScopes.js';

const phoneField = createSingleLineField(40).matches(
  /^\+?[\d ().-]{7,}$/,
  'Enter a number like 07700 900123.',
);

export const userSchema = createObjectSchema({
  name: nameField.required('Enter their name.'),
  email: emailField.required('Enter their work e-mail.'),
  role: createEnumField(ALL_ROLES).default('steward'),
  phone: allowBlank(phoneField),
  tabardNumber: allowBlank(createSingleLineField(20)),
  active: booleanField.default(true),
});

export const userPatchSchema = createPatchSchema(userSchema);

export const userFilterSchema = listScopeSchema.shape({ role: createEnumField(ALL_ROLES) });

export const portraitSchema = createObjectSchema({
  photoFileId: uuidField
    .nullable()
    .defined('photoFileId is required: a file id, or null to remove.'),
});

export const staffImportSchema = createObjectSchema({
  dryRun: allowBlank(booleanField),
  invite: allowBlank(booleanField),
  certificateTypeId: allowBlank(uuidField),
});

export const organisationSchema = createObjectSchema({
  name: nameField.required('--name is required.'),
  adminName: nameField.required('--admin-name is required.'),
  adminEmail: emailField.required('--admin-email is required.'),
});
