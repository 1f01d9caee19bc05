import { usePreCheckResults } from '../../hooks/control/usePreCheckStatus';
import { formatDateTime } from '../../rules/time';
import { getEntryWarnings } from '../../utils/board';
import { formatPosition } from '../../utils/concerns';
import { joinParts } from '../../utils/text';
import {
  Button,
  Chip,
  Column,
  ListItem,
  Panel,
  QueryBoundary,
  SelectField,
  Sheet,
  StyledText,
} from '../common';
import { StoredPhoto } from '../Photo';

const describeCheck = ({ userName, at }) => joinParts(userName, formatDateTime(at));

function ResultItem({ item, onOpenConcern }) {
  const { text, result, note, photoFileId, concernId } = item;
  return (
    <ListItem
      title={text}
      trailing={<Chip label={result} tone={result === 'OK' ? 'good' : 'danger'} />}
    >
      <Column gap="sm">
        {Boolean(note) && <StyledText color="second">{note}</StyledText>}
        {Boolean(photoFileId) && <StoredPhoto fileId={photoFileId} label={text} />}
        {Boolean(concernId) && (
          <Button
            label="Open the concern"
            tone="brand"
            size="small"
            onPress={() => onOpenConcern(concernId)}
          />
        )}
      </Column>
    </ListItem>
  );
}

/** `post` is a listPostChecks row with at least one check. */
export function PostCheckSheet({ post, onOpenConcern, onClose }) {
  const { checks } = post;
  const { query, preCheckId, selectPreCheck } = usePreCheckResults(checks);
  const subtitle = checks.length > 1 ? `${checks.length} checks` : describeCheck(checks[0]);
  const options = checks.map((check) => ({ value: check.id, label: describeCheck(check) }));

  return (
    <Sheet title={post.postName} subtitle={subtitle} onClose={onClose}>
      {checks.length > 1 && (
        <SelectField label="Check" options={options} value={preCheckId} onChange={selectPreCheck} />
      )}
      <QueryBoundary query={query}>
        {() => (
          <>
            <Panel isList>
              {query.data.results.map((item) => (
                <ResultItem key={item.itemId} item={item} onOpenConcern={onOpenConcern} />
              ))}
            </Panel>
            <StyledText variant="support" color="second" selectable>
              {joinParts(`GPS: ${formatPosition(query.data)}`, ...getEntryWarnings(query.data))}
            </StyledText>
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
