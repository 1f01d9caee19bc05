import { EmptyMessage, Figures, Grid } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { ZoneOccupancy } from '../../components/Headcount';
import { useHeadcountOverview } from '../../hooks/control/useHeadcountOverview';

const MIN_ZONE_WIDTH = 320;

export function HeadcountOverview({ navigation }) {
  const overview = useHeadcountOverview();

  function renderZones(event) {
    if (overview.zones.length === 0) {
      const openVenue = () => navigation.navigate('VenueDetail', { venueId: event.venueId });
      return (
        <EmptyMessage
          icon="stats-chart-outline"
          title="This venue has no zones"
          message="Add zones with their capacities, and captains can count them."
          action={{ label: 'Open the venue', onPress: openVenue }}
        />
      );
    }
    const figures = [
      { label: 'Over capacity', value: overview.overCount, tone: 'danger' },
      { label: 'Nearly full', value: overview.nearCount, tone: 'caution' },
      { label: 'Not counted', value: overview.uncountedCount },
    ];
    return (
      <>
        <Figures figures={figures} />
        <Grid minColumnWidth={MIN_ZONE_WIDTH}>
          {overview.zones.map((zone) => (
            <ZoneOccupancy
              key={zone.id}
              zone={zone}
              now={overview.now}
              onPress={() =>
                navigation.navigate('Headcount', { eventId: event.id, zoneId: zone.id })
              }
            />
          ))}
        </Grid>
      </>
    );
  }

  return (
    <EventPage
      title="Headcounts"
      scrolls
      selection={overview.selection}
      query={overview.query}
      renderEvent={renderZones}
    />
  );
}
