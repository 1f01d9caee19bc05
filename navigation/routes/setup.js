import { ADMIN_ROLES } from '../../rules/roles';
import { CertificateTypes } from '../../screens/control/CertificateTypes';
import { ControlHome } from '../../screens/control/ControlHome';
import { EventDetail } from '../../screens/control/EventDetail';
import { EventsAndPosts } from '../../screens/control/EventsAndPosts';
import { VenueDetail } from '../../screens/control/VenueDetail';

export const setupRoutes = [
  {
    name: 'ControlHome',
    path: 'control',
    title: 'Control',
    component: ControlHome,
    roles: ADMIN_ROLES,
    icon: 'radio',
    tab: { label: 'Control', order: 40 },
  },
  {
    name: 'Events',
    path: 'control/events',
    title: 'Events & Posts',
    component: EventsAndPosts,
    roles: ADMIN_ROLES,
    icon: 'business',
    description: 'Venues, plans and checklists',
    menus: { control: { group: 'Planning', order: 210 } },
  },
  {
    name: 'EventDetail',
    path: 'control/events/:eventId',
    title: 'Event',
    component: EventDetail,
    parentName: 'Events',
    roles: ADMIN_ROLES,
  },
  {
    name: 'VenueDetail',
    path: 'control/venues/:venueId',
    title: 'Venue',
    component: VenueDetail,
    parentName: 'Events',
    roles: ADMIN_ROLES,
  },
  {
    name: 'CertificateTypes',
    path: 'control/certificate-types',
    title: 'Certificate types',
    component: CertificateTypes,
    parentName: 'Licences',
    roles: ADMIN_ROLES,
    icon: 'school',
    description: 'What people must hold, and for how long',
    menus: { control: { group: 'People', order: 390 } },
  },
];
