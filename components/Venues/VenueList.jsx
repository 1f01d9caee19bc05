import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useVenueRecords } from '../../hooks/control/useSetupRecords';
import { formatCount, joinParts } from '../../utils/text';
import { excludeArchived, listVenuePosts } from '../../utils/venues';
import { RecordList } from '../Setup';

const describeVenue = (venue) =>
  joinParts(
    formatCount(excludeArchived(venue.floors).length, 'floor'),
    formatCount(listVenuePosts(venue).length, 'post'),
  );

export function VenueList({ onOpen }) {
  return (
    <RecordList
      list={useVenueRecords()}
      entityType={ENTITY_TYPES.venue}
      icon="business-outline"
      emptyTitle="No venues yet"
      emptyMessage="Add your ground, then its floors, zones and posts."
      describeRecord={describeVenue}
      onOpen={(venue) => onOpen(venue.id)}
    />
  );
}
