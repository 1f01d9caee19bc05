import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { QUEUED_MESSAGE } from '../../hooks/data/useSubmitAction';
import { useBadge } from '../../hooks/steward/useBadge';
import { ACTION_LABELS, getEffectiveEntries } from '../../rules/attendance';
import { isLapsed, LICENCE_LABELS } from '../../rules/licences';
import { formatTimeRelativeTo } from '../../rules/time';
import { Button, ConfirmSheet, Notice, Page, Row, StyledText } from '../common';
import { BadgePass } from './BadgePass';

function LapsedLicenceNotice({ licence, canCheckIn }) {
  if (!isLapsed(licence?.state)) return null;
  const lapsedItems = licence.items.filter((item) => isLapsed(item.state));
  const checkInMessage = `You can still check in. It will be marked “${LICENCE_LABELS[licence.state].toLowerCase()}”.`;
  return (
    <Notice
      tone="danger"
      title={lapsedItems.map((item) => `${item.typeName}: ${item.state}`).join('\n')}
      message={canCheckIn ? checkInMessage : null}
    />
  );
}

function AddCertificateButton({ licence }) {
  const navigation = useNavigation();
  const lapsedItem = licence?.items.find((item) => isLapsed(item.state));
  if (!lapsedItem) return null;
  return (
    <Button
      label="Add certificate"
      tone="danger"
      size="large"
      style={styles.footerButton}
      onPress={() => navigation.navigate('AddCertificate', { typeId: lapsedItem.typeId })}
    />
  );
}

export function UnlockedBadge({ shift }) {
  const badge = useBadge(shift);
  const lastEntry = getEffectiveEntries(shift.entries).at(-1);

  const footer = (
    <>
      <Notice tone="danger" message={badge.saveError} />
      {lastEntry && (
        <Notice
          tone={badge.hasQueuedEntry ? 'info' : 'good'}
          icon={badge.hasQueuedEntry ? 'cloud-upload' : 'checkmark-circle'}
          title={`${ACTION_LABELS[lastEntry.action]} at ${formatTimeRelativeTo(lastEntry.occurredAt, badge.now)}`}
          message={badge.hasQueuedEntry ? QUEUED_MESSAGE : 'Control has it.'}
        />
      )}
      {badge.checkInError && (
        <StyledText variant="support" color="second" isCentred>
          {badge.checkInError}
        </StyledText>
      )}
      {/* One row, because a taller footer would cover the QR code on a small phone. */}
      <Row gap="sm" wraps>
        <AddCertificateButton licence={badge.licence} />
        {badge.isCheckedIn ? (
          <Button
            label="Check out"
            icon="log-out-outline"
            size="large"
            style={styles.footerButton}
            onPress={badge.requestCheckOut}
          />
        ) : (
          <Button
            label="Check in"
            icon="log-in-outline"
            size="large"
            style={styles.footerButton}
            disabled={Boolean(badge.checkInError)}
            onPress={badge.checkIn}
          />
        )}
      </Row>
    </>
  );

  return (
    <Page title="Badge" subtitle={shift.eventName} footer={footer}>
      <BadgePass user={badge.user} shift={shift} licence={badge.licence} />
      <LapsedLicenceNotice
        licence={badge.licence}
        canCheckIn={!badge.isCheckedIn && !badge.checkInError}
      />
      {badge.isConfirmingCheckOut && (
        <ConfirmSheet
          title="Check out now?"
          message={`Your shift runs until ${formatTimeRelativeTo(shift.end, badge.now)}.`}
          confirmLabel="Yes, check out"
          cancelLabel="Stay on shift"
          onConfirm={badge.checkOut}
          onCancel={badge.cancelCheckOut}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
