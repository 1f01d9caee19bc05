import { EXPORT_KINDS, formatIssueTime } from '../../rules/exports';
import { joinParts } from '../../utils/text';
import { ListItem, Panel } from '../common';

export function ExportHistory({ items }) {
  if (items.length === 0) {
    return <Panel title="Latest exports" subtitle="Nobody has exported this event yet." />;
  }
  return (
    <Panel title="Latest exports" isList>
      {items.map(({ id, kind, issuedToName, issuedAt }) => (
        <ListItem
          key={id}
          title={EXPORT_KINDS[kind].label}
          subtitle={joinParts(issuedToName, formatIssueTime(issuedAt))}
        />
      ))}
    </Panel>
  );
}
