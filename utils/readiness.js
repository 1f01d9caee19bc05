import { OUTSTANDING_TYPES } from '../rules/readiness';

/** Someone who is expected can be called or marked by their captain. Any other gap needs a booking. */
const getStaffingTarget = ({ awaitedTeamId, subjectId }) =>
  awaitedTeamId ? ['Team', { teamId: awaitedTeamId }] : ['Rota', { postId: subjectId }];

/** By item type. `getTarget(item)` returns the route name and params where it is put right. */
export const OUTSTANDING_SECTIONS = {
  critical_post: {
    title: 'Critical posts without a licensed person',
    label: 'Critical gaps',
    icon: 'alert-circle',
    tone: 'danger',
    getTarget: getStaffingTarget,
  },
  short_post: {
    title: 'Posts short of people or licences',
    label: 'Short posts',
    icon: 'people',
    tone: 'caution',
    getTarget: getStaffingTarget,
  },
  not_briefed: {
    title: 'Present but not briefed',
    label: 'Not briefed',
    icon: 'megaphone',
    tone: 'caution',
    getTarget: () => ['Briefing', {}],
  },
  pre_check: {
    title: 'Pre-checks not done',
    label: 'Not checked',
    icon: 'clipboard',
    tone: 'caution',
    getTarget: () => ['PreCheckStatus', {}],
  },
  concern: {
    title: 'Unresolved concerns',
    label: 'Concerns',
    icon: 'warning',
    tone: 'danger',
    getTarget: ({ subjectId }) => ['ConcernDetail', { concernId: subjectId }],
  },
};

export const groupOutstandingItems = (items) =>
  OUTSTANDING_TYPES.map((type) => ({
    ...OUTSTANDING_SECTIONS[type],
    type,
    items: items.filter((item) => item.type === type),
  }));
