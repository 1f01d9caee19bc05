import { createObjectSchema, textField } from './fields.js';

/** Adds a missing scheme and drops the path. Returns `address` unchanged if it does not parse. */
function toOrigin(address) {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`).origin;
  } catch {
    return address;
  }
}

export const serverAddressSchema = createObjectSchema({
  address: textField
    .transform(toOrigin)
    .matches(/^https:\/\/[^\s/]+$/, 'Enter a secure address, like https://tabard.example.org.')
    .required('Enter the address from your invitation e-mail.'),
});
