import {
  Button,
  EmptyMessage,
  ListItem,
  Page,
  Panel,
  QueryBoundary,
} from '../../components/common';
import { VenueSheet } from '../../components/Venues';
import { useVenues } from '../../hooks/control/useVenues';
import { formatCount } from '../../utils/text';
import { listVenuePosts } from '../../utils/venues';

export function Venues({ navigation }) {
  const { query, venues, isAddingVenue, setIsAddingVenue } = useVenues();

  function openVenue(venueId) {
    setIsAddingVenue(false);
    navigation.navigate('VenueDetail', { venueId });
  }

  function renderVenues() {
    if (venues.length === 0) {
      return (
        <EmptyMessage
          icon="business-outline"
          title="No venues yet"
          message="Add your ground, then its floors, zones and posts."
        />
      );
    }
    return (
      <Panel isList>
        {venues.map((venue) => (
          <ListItem
            key={venue.id}
            icon="business-outline"
            title={venue.name}
            subtitle={formatCount(listVenuePosts(venue).length, 'post')}
            onPress={() => openVenue(venue.id)}
          />
        ))}
      </Panel>
    );
  }

  return (
    <Page
      title="Venues & Posts"
      isFullWidth
      actions={<Button label="Add venue" size="small" onPress={() => setIsAddingVenue(true)} />}
    >
      <QueryBoundary query={query}>{renderVenues}</QueryBoundary>
      {isAddingVenue && (
        <VenueSheet
          venue={{ name: '' }}
          onSaved={openVenue}
          onClose={() => setIsAddingVenue(false)}
        />
      )}
    </Page>
  );
}
