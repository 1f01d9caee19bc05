import { ADMIN_ROLES } from '../../rules/roles';
import { LiveBoard } from '../../screens/control/LiveBoard';

export const boardRoutes = [
  {
    name: 'LiveBoard',
    path: 'control/board',
    title: 'Live Board',
    component: LiveBoard,
    roles: ADMIN_ROLES,
    icon: 'pulse',
    description: 'Who is checked in where',
    menus: { control: { group: 'On the day', order: 110 }, event: { order: 20 } },
  },
];
