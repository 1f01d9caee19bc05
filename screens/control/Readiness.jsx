import { ScrollView } from 'react-native';
import { Button, EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { EventSelector, NoEventMessage } from '../../components/EventSelector';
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
    if (!event) return <NoEventMessage />;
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
    <Page
      title="Ready to open?"
      actions={isWide && signOffButton}
      footer={!isWide && signOffButton}
      isFullWidth
      scrolls={false}
    >
      <EventSelector selection={selection} />
      <QueryBoundary query={readiness.query} placeholder={<LoadingRows headerHeight={76} />}>
        {renderContent}
      </QueryBoundary>
      {itemsToSign && (
        <SignOffSheet event={event} items={itemsToSign} onClose={readiness.finishSignOff} />
      )}
    </Page>
  );
}
