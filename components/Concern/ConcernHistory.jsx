import { CONCERN_STATUS_LABELS } from '../../rules/concerns';
import { formatDateTime } from '../../rules/time';
import { getEntryWarnings } from '../../utils/board';
import { CONCERN_STATUS_TONES, formatPosition } from '../../utils/concerns';
import { dialPhoneNumber } from '../../utils/phone';
import { joinParts } from '../../utils/text';
import { Chip, IconButton, ListItem, Panel, Row, StyledText } from '../common';

const STATUS_ICONS = {
  acknowledged: 'eye-outline',
  resolved: 'checkmark-done',
  withdrawn: 'arrow-undo-outline',
};

function describeSource({ source, authorName, authorTabardNumber, authorPhone }) {
  if (source === 'radio') return `By radio, logged by ${authorName}`;
  return joinParts(
    source === 'pre_check' && 'In a pre-check',
    authorTabardNumber && `Tabard ${authorTabardNumber}`,
    authorPhone,
  );
}

function ReportItem({ concern }) {
  const { reporterName, authorPhone, source, createdAt } = concern;
  const warnings = getEntryWarnings({ ...concern, flags: [] });
  const callButton = source !== 'radio' && Boolean(authorPhone) && (
    <IconButton
      label={`Call ${reporterName}`}
      icon="call-outline"
      tone="brand"
      onPress={() => dialPhoneNumber(authorPhone)}
    />
  );
  return (
    <ListItem
      icon={source === 'radio' ? 'radio-outline' : 'person-outline'}
      title={`Reported by ${reporterName}`}
      subtitle={joinParts(formatDateTime(createdAt), describeSource(concern))}
      trailing={callButton}
    >
      {warnings.length > 0 && (
        <Row gap="xs" wraps>
          {warnings.map((warning) => (
            <Chip key={warning} label={warning} tone="caution" />
          ))}
        </Row>
      )}
    </ListItem>
  );
}

export function ConcernHistory({ concern }) {
  return (
    <Panel isList>
      <ReportItem concern={concern} />
      {concern.updates.map(({ status, actorName, at, note, isPending }) => (
        <ListItem
          key={status}
          icon={STATUS_ICONS[status]}
          tone={CONCERN_STATUS_TONES[status]}
          title={`${CONCERN_STATUS_LABELS[status]} by ${actorName}`}
          subtitle={joinParts(formatDateTime(at), isPending && 'Not sent yet')}
        >
          {Boolean(note) && <StyledText selectable>{note}</StyledText>}
        </ListItem>
      ))}
      {!concern.isPending && (
        <ListItem icon="navigate-outline" overline="GPS" title={formatPosition(concern)} />
      )}
    </Panel>
  );
}
