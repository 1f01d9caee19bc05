import { ScrollView } from 'react-native';
import { Button, EmptyMessage } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { NoShiftsMessage } from '../../components/LiveBoard';
import { OutstandingList, SignOffList, SignOffSheet } from '../../components/Readiness';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useReadiness } from '../../hooks/control/useReadiness';

export function Readiness() {
  const readiness = useReadiness();
  const isWide = useIsWide();
  const { selection, items, signOffs, canSignOff, itemsToSign } = readiness;
  const { event } = selection;

  function renderContent() {
    if (!readiness.hasShifts) return <NoShiftsMessage eventId={event.id} />;
    const signOffList = <SignOffList signOffs={signOffs} now={readiness.now} />;
    if (canSignOff)
      return (
        <OutstandingList key={event.id} eventId={event.id} items={items} header={signOffList} />
      );
    return (
      <ScrollView>
        {signOffList}
        <EmptyMessage
          icon="flag-outline"
          title="This event has finished"
          message={signOffs.length === 0 && 'It wasn’t signed off.'}
        />
      </ScrollView>
    );
  }

  const signOffButton = canSignOff && (
    <Button
      label={signOffs.length > 0 ? 'Sign off again' : 'Sign off to open'}
      icon="checkmark-done"
      tone={signOffs.length > 0 ? 'brand' : 'primary'}
      size={isWide ? 'small' : 'large'}
      onPress={readiness.startSignOff}
    />
  );
  return (
    <EventPage
      title="Ready to open?"
      actions={isWide && signOffButton}
      footer={!isWide && signOffButton}
      selection={selection}
      query={readiness.query}
      renderEvent={renderContent}
    >
      {itemsToSign && (
        <SignOffSheet event={event} items={itemsToSign} onClose={readiness.finishSignOff} />
      )}
    </EventPage>
  );
}
