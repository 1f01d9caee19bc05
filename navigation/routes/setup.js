import { ADMIN_ROLES } from '../../rules/roles';
import { ControlHome } from '../../screens/control/ControlHome';
import { EventDetail } from '../../screens/control/EventDetail';
import { Events } from '../../screens/control/Events';
import { VenueDetail } from '../../screens/control/VenueDetail';
import { Venues } from '../../screens/control/Venues';

const roles = ADMIN_ROLES;

export const setupRoutes = [
  {
    name: 'ControlHome',
    path: 'control',
    title: 'Control',
    component: ControlHome,
    roles,
    icon: 'radio',
    tab: { label: 'Control', order: 40 },
  },
  {
    name: 'Events',
    path: 'control/events',
    title: 'Events',
    component: Events,
    roles,
    icon: 'calendar',
    menus: { control: { group: 'Planning', order: 210, description: 'Dates, teams and captains' } },
  },
  {
    name: 'EventDetail',
    path: 'control/events/:eventId',
    title: 'Event',
    component: EventDetail,
    roles,
  },
  {
    name: 'Venues',
    path: 'control/venues',
    title: 'Venues & Posts',
    component: Venues,
    roles,
    icon: 'business',
    menus: {
      control: { group: 'Planning', order: 240, description: 'Floors, plans, zones and posts' },
    },
  },
  {
    name: 'VenueDetail',
    path: 'control/venues/:venueId',
    title: 'Venue',
    component: VenueDetail,
    roles,
  },
];
