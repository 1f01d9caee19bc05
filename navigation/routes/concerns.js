export const concernRoutes = [];
