import { useCaptainPrefetch } from '../../hooks/captain/useCaptainPrefetch';
import {
  useBriefingSummary,
  useHeadcountSummary,
  useTeamSummary,
} from '../../hooks/captain/useCaptainSummaries';
import { useHeadcountOverviewSummary } from '../../hooks/control/useHeadcountOverview';
import { ADMIN_ROLES, LEADER_ROLES } from '../../rules/roles';
import { BadgeScan } from '../../screens/captain/BadgeScan';
import { Briefing } from '../../screens/captain/Briefing';
import { BriefingDocument } from '../../screens/captain/BriefingDocument';
import { CaptainHome } from '../../screens/captain/CaptainHome';
import { Headcount } from '../../screens/captain/Headcount';
import { Team } from '../../screens/captain/Team';
import { CaptainTools } from '../../screens/control/CaptainTools';
import { HeadcountOverview } from '../../screens/control/HeadcountOverview';
import { ShiftBriefing } from '../../screens/steward/ShiftBriefing';

export const captainRoutes = [
  {
    name: 'CaptainHome',
    path: 'captain',
    title: 'Captain',
    component: CaptainHome,
    roles: ['captain'],
    icon: 'megaphone',
    tab: { label: 'Captain', order: 40 },
    useBackgroundWork: useCaptainPrefetch,
  },
  {
    name: 'Team',
    path: 'captain/:eventId/team',
    title: 'Team',
    component: Team,
    parentName: 'CaptainHome',
    roles: LEADER_ROLES,
    icon: 'people',
    menus: { captain: { order: 10, description: 'Mark arrivals, post by post' } },
    useSummary: useTeamSummary,
  },
  {
    name: 'BadgeScan',
    path: 'captain/:eventId/scan',
    title: 'Scan a badge',
    component: BadgeScan,
    parentName: 'CaptainHome',
    roles: LEADER_ROLES,
    icon: 'scan',
    menus: { captain: { order: 20, description: 'Works with no signal' } },
  },
  {
    name: 'Briefing',
    path: 'captain/:eventId/briefing',
    title: 'Briefing',
    component: Briefing,
    parentName: 'CaptainHome',
    roles: LEADER_ROLES,
    icon: 'reader',
    menus: { captain: { order: 30, description: 'Record who attended' } },
    useSummary: useBriefingSummary,
  },
  {
    name: 'Headcount',
    path: 'captain/:eventId/headcount',
    title: 'Headcount',
    component: Headcount,
    parentName: 'CaptainHome',
    roles: LEADER_ROLES,
    icon: 'calculator',
    menus: { captain: { order: 40, description: 'Count a zone' } },
    useSummary: useHeadcountSummary,
  },
  {
    name: 'BriefingDocument',
    path: 'briefings/:fileId',
    title: 'Briefing PDF',
    component: BriefingDocument,
    parentName: 'CaptainHome',
    roles: LEADER_ROLES,
  },
  {
    name: 'ShiftBriefing',
    path: 'shifts/:shiftId/briefing',
    title: 'Briefing',
    component: ShiftBriefing,
  },
  {
    name: 'Headcounts',
    path: 'control/headcounts',
    title: 'Headcounts',
    component: HeadcountOverview,
    roles: ADMIN_ROLES,
    icon: 'stats-chart',
    description: 'How full each zone is',
    menus: { control: { group: 'On the day', order: 160 }, event: { order: 50 } },
    useSummary: useHeadcountOverviewSummary,
  },
  {
    name: 'CaptainTools',
    path: 'control/captain-tools',
    title: 'Captain’s tools',
    component: CaptainTools,
    parentName: 'ControlHome',
    roles: ADMIN_ROLES,
    icon: 'megaphone',
    menus: {
      control: { group: 'On the day', order: 190, description: 'Mark, scan and brief any team' },
    },
  },
];
