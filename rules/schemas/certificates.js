import { computeExpiry } from '../licences.js';
import {
  allowBlank,
  booleanField,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  createPatchSchema,
  dateField,
  nameField,
  textField,
  uuidField,
} from './fields.js';
import { listScopeSchema } from './listScopes.js';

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
  userId: uuidField.nullable(),
  typeId: uuidField.required('Choose the type of certificate.'),
  number: nameField.default(''),
  issuedOn: allowBlank(dateField).required('Enter the issue date.'),
  expiresOn: allowBlank(dateField),
  imageFileId: uuidField.nullable(),
});

/** Checks a certificate's dates against its `type`. Returns `{ path, message }` or null. */
export function findCertificateError({ issuedOn, expiresOn }, type, today) {
  if (issuedOn > today) {
    return { path: 'issuedOn', message: 'The issue date can’t be in the future.' };
  }
  if (!expiresOn) return null;
  if (!type.allowOverride && expiresOn !== computeExpiry(issuedOn, type)) {
    return {
      path: 'expiresOn',
      message: `The expiry of ${type.name} follows from its issue date.`,
    };
  }
  if (expiresOn < issuedOn) {
    return { path: 'expiresOn', message: 'The expiry can’t be before the issue date.' };
  }
  return null;
}

/** `certificateSchema` plus the rules that the form can check before it queues a certificate. */
export function createCertificateFormSchema({ types, today, isPhotoRequired }) {
  const { typeId, expiresOn, imageFileId } = certificateSchema.fields;

  function validateDates(values, { createError }) {
    const type = types.find(({ id }) => id === values.typeId);
    const error = type && findCertificateError(values, type, today);
    return error ? createError(error) : true;
  }

  return certificateSchema
    .shape({
      userId: uuidField.required('Choose whose certificate this is.'),
      typeId: typeId.oneOf(
        types.map(({ id }) => id),
        'That type is no longer in use. Choose another.',
      ),
      isExpiryOverridden: booleanField,
      expiresOn: expiresOn.when('isExpiryOverridden', ([isOverridden], field) =>
        isOverridden ? field.required('Enter the expiry date.') : field,
      ),
      imageFileId: isPhotoRequired
        ? imageFileId.required('Take a photo of the document.')
        : imageFileId,
    })
    .test('dates', validateDates);
}

export const certificateReviewSchema = createObjectSchema({
  review: createEnumField(['checked', 'rejected']).required('review is required.'),
  note: allowBlank(textField)
    .default(null)
    .when('review', ([review], field) =>
      review === 'rejected' ? field.required('Say why it is rejected.') : field,
    ),
});

export const certificateFilterSchema = listScopeSchema.shape({ typeId: uuidField });
