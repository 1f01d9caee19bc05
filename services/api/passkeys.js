export const passkeyActions = {};
