import { createObjectSchema, emailField, textField, uuidField } from './fields.js';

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
