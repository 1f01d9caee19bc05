import { useMapPrefetch } from '../../hooks/steward/useWorkedEvents';
import { ADMIN_ROLES } from '../../rules/roles';
import { LiveBoard } from '../../screens/control/LiveBoard';
import { LookBack } from '../../screens/control/LookBack';
import { Readiness } from '../../screens/control/Readiness';
import { VenueMap } from '../../screens/steward/VenueMap';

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
  {
    name: 'Readiness',
    path: 'control/ready',
    title: 'Ready to open?',
    component: Readiness,
    roles: ADMIN_ROLES,
    icon: 'checkmark-done-circle',
    description: 'What stands in the way',
    menus: { control: { group: 'On the day', order: 115 }, event: { order: 25 } },
  },
  {
    name: 'VenueMap',
    path: 'map',
    title: 'Venue Map',
    component: VenueMap,
    icon: 'map',
    description: 'Posts, people and concerns',
    menus: {
      shift: { order: 30, description: 'Find your post' },
      captain: { order: 50 },
      control: { group: 'On the day', order: 135 },
    },
    useBackgroundWork: useMapPrefetch,
  },
  {
    name: 'LookBack',
    path: 'control/look-back',
    title: 'Look back',
    component: LookBack,
    roles: ADMIN_ROLES,
    icon: 'time',
    description: 'Who was where at any time',
    menus: { control: { group: 'Evidence', order: 405 }, event: { order: 70 } },
  },
];
