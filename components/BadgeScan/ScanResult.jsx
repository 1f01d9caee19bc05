import { StyleSheet } from 'react-native';
import { GAP, MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { usePalette } from '../../hooks/common/usePalette';
import { isLapsed, LICENCE_LABELS } from '../../rules/licences';
import { describeRowTimes } from '../../utils/teams';
import { Chip, Column, Notice, Panel, Portrait, Row, StyledText } from '../common';
import { LicenceChip } from '../Status';

const PORTRAIT_SIZE = 132;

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
    message: 'It may be a new phone. Check the face, then mark them.',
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
  const { tones } = usePalette();
  return (
    <Panel style={[styles.holder, isLapsed(row.licenceState) && { borderColor: tones.danger.ink }]}>
      <StyledText variant="section" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {row.name}
      </StyledText>
      <Row align="flex-start">
        <Portrait name={row.name} photoUrl={row.photoUrl} size={PORTRAIT_SIZE} />
        <Column flex={1} gap="xs" align="flex-start">
          <LicenceChip state={row.licenceState} />
          <StyledText variant="bodyStrong">{row.postName}</StyledText>
          <StyledText variant="support" color="second" isNumeric>
            {describeRowTimes(row)}
          </StyledText>
          {!row.photoUrl && <Chip label="No photo" />}
        </Column>
      </Row>
    </Panel>
  );
}

/** A lapsed licence does not block the mark, but the result must not look like an all-clear. */
function getOutcomeNotice(outcome, row) {
  const notice = OUTCOME_NOTICES[outcome];
  if (notice.tone !== 'good' || !isLapsed(row?.licenceState)) return notice;
  return { tone: 'danger', title: `Marked arrived. ${LICENCE_LABELS[row.licenceState]}.` };
}

export function ScanResult({ outcome, row }) {
  return (
    <Column>
      <Notice {...getOutcomeNotice(outcome, row)} />
      {row && <BadgeHolder row={row} />}
    </Column>
  );
}

const styles = StyleSheet.create({ holder: { gap: GAP.sm, padding: GAP.md } });
