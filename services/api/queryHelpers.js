/** Omits each of `params` that is undefined, null or an empty string. */
export const buildQueryString = (params) =>
  new URLSearchParams(
    Object.entries(params).filter(([, value]) => value != null && value !== ''),
  ).toString();

/** The "past" scope of the list at `path`: see rules/listScopes.js. Its args are query parameters. */
export const definePastQuery = (name, path) => ({
  name,
  getPath: (params) => `${path}?${buildQueryString({ scope: 'past', ...params })}`,
  isPersisted: false,
});
