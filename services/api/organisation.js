export const setupProgressQuery = {
  name: 'setupProgress',
  getPath: () => '/setup-progress',
  pollMs: 15_000,
};
