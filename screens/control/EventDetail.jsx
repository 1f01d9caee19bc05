import { StyleSheet } from 'react-native';
import { Column, MenuList, Page, QueryBoundary } from '../../components/common';
import {
  BriefingPanel,
  CancelledNotice,
  EventActions,
  StaffingPanel,
  TeamsPanel,
} from '../../components/Events';
import { ArchivedNotice } from '../../components/Setup';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useEventDetail } from '../../hooks/control/useEventDetail';
import { describeEventSchedule } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';

export function EventDetail({ route }) {
  const { eventId } = route.params;
  const { query, detailQuery, event, users } = useEventDetail(eventId);
  const isWide = useIsWide();
  const columnFlex = isWide ? 1 : undefined;

  const renderEvent = () => (
    <>
      <ArchivedNotice entityType={ENTITY_TYPES.event} record={event} />
      <CancelledNotice event={event} />
      {/* One component for both layouts, so that rotating a tablet keeps an open form mounted. */}
      <Column gap="lg" style={isWide && styles.horizontal}>
        <Column gap="lg" flex={columnFlex}>
          {!event.cancelled && <StaffingPanel event={event} />}
          <QueryBoundary query={detailQuery}>
            {() => <TeamsPanel event={event} users={users} />}
          </QueryBoundary>
          <BriefingPanel event={event} />
        </Column>
        <Column gap="lg" flex={columnFlex}>
          <EventActions event={event} />
          <MenuList menuName="event" params={{ eventId }} />
        </Column>
      </Column>
    </>
  );

  return (
    <Page
      title={event?.name ?? 'Event'}
      subtitle={event && joinParts(event.cancelled && 'Cancelled', describeEventSchedule(event))}
      isFullWidth
    >
      <QueryBoundary query={query}>{renderEvent}</QueryBoundary>
    </Page>
  );
}

const styles = StyleSheet.create({ horizontal: { flexDirection: 'row' } });
