import { ADMIN_ROLES } from '../../rules/roles';
import { CalendarFeed } from '../../screens/account/CalendarFeed';
import { MyProfile } from '../../screens/account/MyProfile';
import { Passkeys } from '../../screens/account/Passkeys';
import { UnsentItems } from '../../screens/account/UnsentItems';
import { AccountDetail } from '../../screens/control/AccountDetail';
import { Accounts } from '../../screens/control/Accounts';
import { StaffImport } from '../../screens/control/StaffImport';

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
    name: 'Passkeys',
    path: 'profile/passkeys',
    title: 'Passkeys',
    component: Passkeys,
    parentName: 'MyProfile',
    icon: 'key',
    menus: { profile: { order: 50, description: 'Sign in without a code' } },
  },
  {
    name: 'CalendarFeed',
    path: 'profile/calendar',
    title: 'Calendar',
    component: CalendarFeed,
    parentName: 'MyProfile',
    icon: 'calendar',
    menus: { profile: { order: 60, description: 'Shifts in your own calendar' } },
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
    menus: {
      control: { group: 'People', order: 310, description: 'Invite, import and set roles' },
    },
  },
  {
    name: 'AccountDetail',
    path: 'control/accounts/:userId',
    title: 'Account',
    component: AccountDetail,
    parentName: 'Accounts',
    roles: ADMIN_ROLES,
  },
  {
    name: 'StaffImport',
    path: 'control/import-staff',
    title: 'Import staff',
    component: StaffImport,
    parentName: 'Accounts',
    roles: ADMIN_ROLES,
  },
];
