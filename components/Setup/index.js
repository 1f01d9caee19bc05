export { ArchivedList, PagedArchivedList } from './ArchivedLists';
export { ArchiveButton, ArchivedNotice } from './Archiving';
export { DocumentPanel } from './DocumentPanel';
export { NameField } from './NameField';
export { RecordList } from './RecordList';
