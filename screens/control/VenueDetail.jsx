import { ScrollView } from 'react-native';
import { EmptyMessage, IconButton, Page, QueryBoundary } from '../../components/common';
import { ArchivedNotice, PagedArchivedList } from '../../components/Setup';
import { FloorLayout, VenueEditors } from '../../components/Venues';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useVenueDetail } from '../../hooks/control/useVenueDetail';

export function VenueDetail({ route, navigation }) {
  const detail = useVenueDetail(route.params.venueId);
  const { venue } = detail;
  const openVenueList = () => navigation.popTo('Events', { section: 'venues' });

  function renderVenue() {
    if (!venue) {
      return (
        <EmptyMessage
          icon="business-outline"
          title="That venue can’t be found"
          action={{ label: 'Open Venues & posts', onPress: openVenueList }}
        />
      );
    }
    if (detail.floor) return <FloorLayout detail={detail} />;
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyMessage
          icon="layers-outline"
          title="No floors yet"
          message="Add a floor, even if there is only one. Each floor has its own plan."
          action={{ label: 'Add floor', icon: 'add', onPress: detail.addFloor }}
        />
        <PagedArchivedList archive={detail.archive} />
      </ScrollView>
    );
  }

  const actions = venue && (
    <IconButton
      label="Edit venue"
      icon="create-outline"
      onPress={() => detail.openEditor({ venue })}
    />
  );

  return (
    <Page title={venue?.name ?? 'Venue'} isFullWidth scrolls={false} actions={actions}>
      {venue && <ArchivedNotice entityType={ENTITY_TYPES.venue} record={venue} />}
      <QueryBoundary query={detail.query}>{renderVenue}</QueryBoundary>
      {venue && <VenueEditors detail={detail} />}
    </Page>
  );
}
