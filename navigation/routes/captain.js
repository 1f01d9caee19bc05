export const captainRoutes = [];
