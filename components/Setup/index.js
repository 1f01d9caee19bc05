export { ArchiveButton, ArchivedItems, ArchivedNotice } from './Archiving';
export { DocumentPanel } from './DocumentPanel';
export { RecordList } from './RecordList';
