export const ALL_ROLES = ['steward', 'captain', 'admin'];
export const LEADER_ROLES = ['captain', 'admin'];
export const ADMIN_ROLES = ['admin'];

export const ROLE_LABELS = { steward: 'Steward', captain: 'Captain', admin: 'Control room' };

export const isAdmin = (user) => user.role === 'admin';
