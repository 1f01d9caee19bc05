import { useAvailabilitySummary } from '../../hooks/steward/useMyAvailability';
import { ADMIN_ROLES } from '../../rules/roles';
import { EventAvailability } from '../../screens/control/EventAvailability';
import { Availability } from '../../screens/steward/Availability';

export const availabilityRoutes = [
  {
    name: 'Availability',
    path: 'availability',
    title: 'Availability',
    component: Availability,
    icon: 'calendar-number',
    tab: { label: 'Availability', order: 20 },
    useSummary: useAvailabilitySummary,
    useBackgroundWork: useAvailabilitySummary,
  },
  {
    name: 'EventAvailability',
    path: 'control/availability',
    title: 'Who’s available',
    component: EventAvailability,
    roles: ADMIN_ROLES,
    icon: 'hand-right',
    description: 'Answers and reminders',
    menus: { control: { group: 'Planning', order: 215 }, event: { order: 15 } },
  },
];
