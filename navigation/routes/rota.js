import { ADMIN_ROLES } from '../../rules/roles';
import { Rota } from '../../screens/control/Rota';

export const rotaRoutes = [
  {
    name: 'Rota',
    path: 'control/rota',
    title: 'Rota',
    component: Rota,
    roles: ADMIN_ROLES,
    icon: 'grid',
    description: 'Put people on posts',
    menus: { control: { group: 'Planning', order: 220 }, event: { order: 10 } },
  },
];
