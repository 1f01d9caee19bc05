import { ADMIN_ROLES } from '../../rules/roles';
import { MyProfile } from '../../screens/account/MyProfile';
import { UnsentItems } from '../../screens/account/UnsentItems';
import { Accounts } from '../../screens/control/Accounts';

export const accountRoutes = [
  {
    name: 'MyProfile',
    path: 'profile',
    title: 'Profile',
    component: MyProfile,
    icon: 'person',
    tab: { label: 'Profile', order: 50 },
  },
  {
    name: 'UnsentItems',
    path: 'unsent',
    title: 'Unsent items',
    component: UnsentItems,
    icon: 'cloud-upload',
    menus: { profile: { order: 90, description: 'What is waiting for a signal' } },
  },
  {
    name: 'Accounts',
    path: 'control/accounts',
    title: 'Accounts',
    component: Accounts,
    roles: ADMIN_ROLES,
    icon: 'people',
    menus: { control: { group: 'People', order: 310, description: 'Invite people and set roles' } },
  },
];
