import { ADMIN_ROLES } from '../../rules/roles';
import { EvidenceExport } from '../../screens/control/EvidenceExport';
import { ExportCheck } from '../../screens/control/ExportCheck';
import { Hours } from '../../screens/control/Hours';

export const evidenceRoutes = [
  {
    name: 'EvidenceExport',
    path: 'control/evidence',
    title: 'Evidence Export',
    component: EvidenceExport,
    roles: ADMIN_ROLES,
    icon: 'download',
    description: 'The record as a CSV or PDF',
    menus: { control: { group: 'Evidence', order: 420 }, event: { order: 90 } },
  },
  {
    name: 'Hours',
    path: 'control/hours',
    title: 'Hours',
    component: Hours,
    roles: ADMIN_ROLES,
    icon: 'hourglass',
    description: 'Booked and worked, for payroll',
    menus: { control: { group: 'Evidence', order: 430 } },
  },
  {
    name: 'ExportCheck',
    path: 'control/check-export',
    title: 'Check an export',
    component: ExportCheck,
    parentName: 'EvidenceExport',
    roles: ADMIN_ROLES,
    icon: 'shield-checkmark',
    description: 'Whether it has been altered',
    menus: { control: { group: 'Evidence', order: 440 } },
  },
];
