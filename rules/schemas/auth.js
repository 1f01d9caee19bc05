import {
  createObjectSchema,
  createTextField,
  emailField,
  nameField,
  textField,
  uuidField,
} from './fields.js';

export const CODE_LENGTH = 8;

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;
const PUBLIC_KEY_MESSAGE = 'publicKey must be a hex-encoded Ed25519 public key.';

export const codeRequestSchema = createObjectSchema({
  email: emailField.required('Enter your work e-mail.'),
});

export const codeVerificationSchema = createObjectSchema({
  requestId: uuidField.required('Ask for a code first.'),
  code: textField
    .transform((value) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
    .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE)
    .required(CODE_MESSAGE),
  orgId: uuidField.nullable(),
});

export const badgeKeySchema = createObjectSchema({
  publicKey: textField.matches(/^[0-9a-f]{64}$/, PUBLIC_KEY_MESSAGE).required(PUBLIC_KEY_MESSAGE),
});

const createBase64UrlField = (maxLength) =>
  createTextField(maxLength)
    .matches(/^[\w-]+$/, '${path} must be base64url.')
    .required('${path} is required.');

const credentialIdField = createBase64UrlField(1400);
const credentialDataField = createBase64UrlField(16_000);

/** `responseShape` lists the fields of the WebAuthn response other than clientDataJSON. */
const createPasskeySchema = (responseShape) =>
  createObjectSchema({
    challengeId: uuidField.required('challengeId is required.'),
    credential: createObjectSchema({
      id: credentialIdField,
      rawId: credentialIdField,
      type: textField,
      response: createObjectSchema({ clientDataJSON: credentialDataField, ...responseShape }),
    }),
  });

export const passkeyRegistrationSchema = createPasskeySchema({
  attestationObject: credentialDataField,
}).shape({ name: nameField.required('name is required.') });

export const passkeySignInSchema = createPasskeySchema({
  authenticatorData: credentialDataField,
  signature: credentialDataField,
});
