import { useRotaSummary } from '../../hooks/control/useUpcomingAbsences';
import { useOwnAbsencesQuery } from '../../hooks/steward/useOwnAbsence';
import { ADMIN_ROLES } from '../../rules/roles';
import { Rota } from '../../screens/control/Rota';
import { Absence } from '../../screens/steward/Absence';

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
    useSummary: useRotaSummary,
  },
  {
    name: 'Absence',
    path: 'shifts/:shiftId/absence',
    title: 'I can’t make it',
    component: Absence,
    useBackgroundWork: useOwnAbsencesQuery,
  },
];
