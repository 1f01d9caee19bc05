import { useAlertDelivery } from '../../hooks/steward/useAlertDelivery';
import { useAlertSummary } from '../../hooks/steward/useAlertList';
import { useShiftPrefetch } from '../../hooks/steward/useShiftPrefetch';
import { Alerts } from '../../screens/steward/Alerts';
import { Badge } from '../../screens/steward/Badge';
import { MyShifts } from '../../screens/steward/MyShifts';
import { ShiftDetail } from '../../screens/steward/ShiftDetail';

export const shiftRoutes = [
  {
    name: 'MyShifts',
    path: '',
    title: 'My Shifts',
    component: MyShifts,
    icon: 'today',
    tab: { label: 'Shifts', order: 10 },
    useSummary: useAlertSummary,
    useBackgroundWork: useShiftPrefetch,
  },
  {
    name: 'Alerts',
    path: 'alerts',
    title: 'Alerts',
    component: Alerts,
    useBackgroundWork: useAlertDelivery,
  },
  { name: 'ShiftDetail', path: 'shifts/:shiftId', title: 'Shift', component: ShiftDetail },
  {
    name: 'Badge',
    path: 'shifts/:shiftId/badge',
    title: 'Badge',
    component: Badge,
    icon: 'qr-code',
    menus: { shift: { order: 10, description: 'Check in/out' } },
  },
];
