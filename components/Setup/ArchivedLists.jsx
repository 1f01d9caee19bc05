import { useState } from 'react';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useArchivedRecords } from '../../hooks/control/useArchivedRecords';
import { formatNumber } from '../../rules/schemas/fields';
import {
  Button,
  Chip,
  Column,
  EmptyMessage,
  ListItem,
  Panel,
  PastRecordsFooter,
  SearchField,
} from '../common';
import { RestoreButton } from './Archiving';

const MAX_RECORDS_WITHOUT_SEARCH = 8;

function ArchivedSection({ count, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (count === 0) return null;
  return (
    <Column gap="sm">
      <Button
        label={`Archived (${formatNumber(count)})`}
        aria-expanded={isExpanded}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        tone="neutral"
        isPlain
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </Column>
  );
}

function ArchivedItem({ record, entityType = ENTITY_TYPES[record.type] }) {
  return (
    <ListItem
      icon="archive-outline"
      tone="neutral"
      title={record.name ?? record.label}
      subtitle={entityType.entityLabel}
      trailing={
        record.archived ? (
          <RestoreButton entityType={entityType} record={record} tone="brand" />
        ) : (
          <Chip label="Not sent yet" tone="caution" />
        )
      }
    />
  );
}

function ArchivedPanel({ records, entityType }) {
  if (records.length === 0) return null;
  return (
    <Panel isList>
      {records.map((record) => (
        <ArchivedItem key={record.id} record={record} entityType={entityType} />
      ))}
    </Panel>
  );
}

function ArchivePages({ archive, entityType }) {
  const { records, past, searchText, setSearchText } = useArchivedRecords(archive);
  const isSearching = searchText !== '';
  return (
    <>
      {(isSearching || archive.pastCount > MAX_RECORDS_WITHOUT_SEARCH) && (
        <SearchField label="Search archived" value={searchText} onChange={setSearchText} />
      )}
      <ArchivedPanel records={records} entityType={entityType} />
      {isSearching && past.isLoaded && records.length === 0 && (
        <EmptyMessage icon="search" title="No matches" message="Try fewer letters." />
      )}
      <PastRecordsFooter past={past} subject="archived items" />
    </>
  );
}

/** A collapsed list of archived `records`, each with a Restore button. */
export function ArchivedList({ records, entityType }) {
  return (
    <ArchivedSection count={records.length}>
      <ArchivedPanel records={records} entityType={entityType} />
    </ArchivedSection>
  );
}

/**
 * An ArchivedList that requests its records once expanded. `archive` is the argument of
 * useArchivedRecords. Without `entityType`, each record's `type` is a key of ENTITY_TYPES.
 */
export function PagedArchivedList({ archive, entityType }) {
  return (
    <ArchivedSection count={archive.storedRecords.length + archive.pastCount}>
      <ArchivePages archive={archive} entityType={entityType} />
    </ArchivedSection>
  );
}
