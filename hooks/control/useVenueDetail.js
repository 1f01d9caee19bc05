import { useState } from 'react';
import { venuesQuery } from '../../services/api/venues';
import { excludeArchived } from '../../utils/venues';
import { useServerQuery } from '../data/useServerQuery';

export function useVenueDetail(venueId) {
  const query = useServerQuery(venuesQuery, {}, { pollMs: 3000 });
  const [selectedFloorId, selectFloor] = useState(null);
  // One of `{ floor }`, `{ zone }` or `{ post }`, holding the form's initial values.
  const [editor, openEditor] = useState({});

  const venue = query.data?.items.find(({ id }) => id === venueId);
  const floors = excludeArchived(venue?.floors ?? []);
  const floor = floors.find(({ id }) => id === selectedFloorId) ?? floors[0];

  return {
    query,
    venue,
    floors,
    floor,
    selectFloor,
    editor,
    openEditor,
    closeEditor: () => openEditor({}),
    addFloor: () => openEditor({ floor: { venueId, label: '' } }),
    addZone: () => openEditor({ zone: { floorId: floor.id, name: '', capacity: '' } }),
    addPost: (zoneId) => openEditor({ post: { zoneId, name: '', x: null, y: null } }),
  };
}
