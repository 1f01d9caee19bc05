import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useVenueMap } from '../../hooks/steward/useVenueMap';
import { LoadingRows, QueryBoundary } from '../common';
import { StaffingMap } from './StaffingMap';

/** The StaffingMap of `event` as it is now. `shiftId` selects which own post is highlighted. */
export const LiveMap = memo(function LiveMap({ event, shiftId, ...mapProps }) {
  const navigation = useNavigation();
  const { id: eventId, venueId } = event;
  const { query, mapData } = useVenueMap({ eventId, venueId, shiftId });
  const openConcern = ({ id }) => navigation.navigate('ConcernDetail', { eventId, concernId: id });

  return (
    <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={320} rowCount={2} />}>
      {() => <StaffingMap mapData={mapData} onPressConcern={openConcern} {...mapProps} />}
    </QueryBoundary>
  );
});
