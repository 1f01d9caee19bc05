import { isLapsed, LICENCE_LABELS } from '../../rules/licences';
import { formatInterval } from '../../rules/time';
import { formatAttendanceTimes } from '../../utils/shifts';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { Chip, Column, Notice, Panel, Portrait, Row, StyledText } from '../common';
import { LicenceChip } from '../Status';

const PORTRAIT_SIZE = 140;

const OUTCOME_NOTICES = {
  valid: { tone: 'good', title: 'Badge checked. Marked arrived.' },
  marked: { tone: 'good', title: 'Marked arrived, without a badge check.' },
  already_arrived: { tone: 'info', title: 'Badge checked. Already arrived.' },
  outside_window: {
    tone: 'caution',
    title: 'Not due now',
    message: 'The badge is genuine, but check-in for this shift isn’t open.',
  },
  unknown_key: {
    tone: 'caution',
    title: 'This badge can’t be checked offline',
    message: 'It may be on a new phone. If the face matches, mark them arrived yourself.',
  },
  expired: {
    tone: 'danger',
    title: 'This code is out of date',
    message: 'It may be a screenshot. Ask them to open their badge in Tabard.',
  },
  forged: {
    tone: 'danger',
    title: 'This badge isn’t genuine',
    message: 'It didn’t come from this steward’s phone. Tell control.',
  },
  not_on_team: {
    tone: 'caution',
    title: 'Not on your teams',
    message:
      'They aren’t booked with you at this event. Their shift in Tabard names their captain.',
  },
  not_badge: {
    tone: 'caution',
    title: 'That isn’t a Tabard badge',
    message: 'Ask them to open their shift in Tabard, then Badge.',
  },
};

function BadgeHolder({ row }) {
  const hasLapsed = isLapsed(row.licenceState);
  return (
    <Panel>
      {hasLapsed && <Notice tone="danger" title={LICENCE_LABELS[row.licenceState]} />}
      <Row gap="lg">
        <Portrait name={row.name} photoUrl={row.photoUrl} size={PORTRAIT_SIZE} />
        <Column flex={1} gap="xs" align="flex-start">
          <StyledText variant="name">{row.name}</StyledText>
          <StyledText variant="section">{row.postName}</StyledText>
          <StyledText variant="support" color="second" isNumeric>
            {joinParts(formatTabardNumber(row), formatAttendanceTimes(row) || formatInterval(row))}
          </StyledText>
          {!hasLapsed && <LicenceChip state={row.licenceState} />}
          {!row.photoUrl && <Chip label="No photo" />}
        </Column>
      </Row>
    </Panel>
  );
}

export function ScanResult({ outcome, row }) {
  return (
    <Column>
      <Notice {...OUTCOME_NOTICES[outcome]} />
      {row && <BadgeHolder row={row} />}
    </Column>
  );
}
