export { MemberSheet } from './MemberSheet';
export { ReleaseSheet } from './ReleaseSheet';
export { TeamList } from './TeamList';
