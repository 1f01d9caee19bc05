export { ArchiveButton, ArchivedItems, ArchivedNotice } from './Archiving';
export { DocumentPanel } from './DocumentPanel';
export { NameField } from './NameField';
export { RecordList } from './RecordList';
