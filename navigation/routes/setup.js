import { ADMIN_ROLES } from '../../rules/roles';
import { CertificateTypes } from '../../screens/control/CertificateTypes';
import { ControlHome } from '../../screens/control/ControlHome';
import { EventDetail } from '../../screens/control/EventDetail';
import { EventsAndPosts } from '../../screens/control/EventsAndPosts';
import { VenueDetail } from '../../screens/control/VenueDetail';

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
    title: 'Events & Posts',
    component: EventsAndPosts,
    roles,
    icon: 'business',
    description: 'Events, venues, plans, posts and checklists',
    menus: { control: { group: 'Planning', order: 210 } },
  },
  {
    name: 'EventDetail',
    path: 'control/events/:eventId',
    title: 'Event',
    component: EventDetail,
    roles,
  },
  {
    name: 'VenueDetail',
    path: 'control/venues/:venueId',
    title: 'Venue',
    component: VenueDetail,
    roles,
  },
  {
    name: 'CertificateTypes',
    path: 'control/certificate-types',
    title: 'Certificate types',
    component: CertificateTypes,
    roles,
    icon: 'school',
    description: 'What people must hold, and for how long',
    menus: { control: { group: 'People', order: 390 } },
  },
];
