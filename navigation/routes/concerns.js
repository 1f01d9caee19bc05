import { UrgentConcernBanner } from '../../components/Concern';
import {
  useEventConcernSummary,
  usePostCheckSummary,
} from '../../hooks/captain/useCaptainSummaries';
import { useNewConcernAlert, useOpenConcernSummary } from '../../hooks/control/useOpenConcerns';
import { useReportPrefetch } from '../../hooks/steward/useReportDefaults';
import { usePreCheckStorage, usePreCheckSummary } from '../../hooks/steward/usePreCheck';
import { ADMIN_ROLES, LEADER_ROLES } from '../../rules/roles';
import { ConcernInbox } from '../../screens/control/ConcernInbox';
import { PreCheckStatus } from '../../screens/control/PreCheckStatus';
import { RadioConcern } from '../../screens/control/RadioConcern';
import { ConcernDetail } from '../../screens/steward/ConcernDetail';
import { MyReports } from '../../screens/steward/MyReports';
import { PreCheck } from '../../screens/steward/PreCheck';
import { ReportConcern } from '../../screens/steward/ReportConcern';

export const concernRoutes = [
  {
    name: 'ReportConcern',
    path: 'report',
    title: 'Report Concern',
    component: ReportConcern,
    icon: 'flag',
    tab: { label: 'Report', order: 30 },
    useBackgroundWork: useReportPrefetch,
  },
  {
    name: 'MyReports',
    path: 'reports',
    title: 'My Reports',
    component: MyReports,
    icon: 'flag',
    menus: { profile: { order: 15, description: 'Concerns and answers' } },
  },
  {
    name: 'ConcernDetail',
    path: 'events/:eventId/concerns/:concernId',
    title: 'Concern',
    component: ConcernDetail,
  },
  {
    name: 'PreCheck',
    path: 'shifts/:shiftId/pre-check',
    title: 'Pre-check',
    component: PreCheck,
    icon: 'clipboard',
    menus: { shift: { order: 20, description: 'Not done yet' } },
    useSummary: usePreCheckSummary,
    useBackgroundWork: usePreCheckStorage,
  },
  {
    name: 'ConcernInbox',
    path: 'control/concerns',
    title: 'Concern Inbox',
    component: ConcernInbox,
    roles: LEADER_ROLES,
    icon: 'file-tray-full',
    description: 'What has been reported',
    menus: {
      control: { group: 'On the day', order: 112 },
      event: { order: 40 },
      captain: { order: 70, useSummary: useEventConcernSummary },
    },
    countsOnTab: 'ControlHome',
    Banner: UrgentConcernBanner,
    useSummary: useOpenConcernSummary,
    useBackgroundWork: useNewConcernAlert,
  },
  {
    name: 'RadioConcern',
    path: 'control/concerns/radio',
    title: 'Log a radio call',
    component: RadioConcern,
    parentName: 'ConcernInbox',
    roles: ADMIN_ROLES,
  },
  {
    name: 'PreCheckStatus',
    path: 'control/pre-checks',
    title: 'Pre-checks',
    component: PreCheckStatus,
    roles: LEADER_ROLES,
    icon: 'clipboard',
    description: 'Which posts have been checked',
    menus: {
      control: { group: 'On the day', order: 150 },
      event: { order: 45 },
      captain: { order: 80, useSummary: usePostCheckSummary },
    },
  },
];
