import { useCertificateSummary } from '../../hooks/steward/useMyCertificates';
import { ADMIN_ROLES } from '../../rules/roles';
import { AddStaffCertificate } from '../../screens/control/AddStaffCertificate';
import { Licences } from '../../screens/control/Licences';
import { AddCertificate } from '../../screens/steward/AddCertificate';
import { Certificates } from '../../screens/steward/Certificates';

export const certificateRoutes = [
  {
    name: 'Certificates',
    path: 'certificates',
    title: 'Certificates',
    component: Certificates,
    parentName: 'MyProfile',
    icon: 'ribbon',
    menus: { profile: { order: 10, description: 'Licences and training records' } },
    useSummary: useCertificateSummary,
  },
  {
    name: 'AddCertificate',
    path: 'certificates/add',
    title: 'Add a certificate',
    component: AddCertificate,
    parentName: 'MyProfile',
  },
  {
    name: 'Licences',
    path: 'control/licences',
    title: 'Licences',
    component: Licences,
    roles: ADMIN_ROLES,
    icon: 'ribbon',
    description: 'Expired, missing and unchecked',
    menus: { control: { group: 'People', order: 320 } },
  },
  {
    name: 'AddStaffCertificate',
    path: 'control/licences/add',
    title: 'Add a certificate',
    component: AddStaffCertificate,
    parentName: 'Licences',
    roles: ADMIN_ROLES,
  },
];
