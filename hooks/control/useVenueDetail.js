import { useState } from 'react';
import { findNearestPost } from '../../rules/concerns';
import { buildZoneListItems, excludeArchived, listFloorPosts } from '../../utils/venues';
import { useCertificateTypeRecords, useChecklistRecords, useVenueRecords } from './useSetupRecords';

export function useVenueDetail(venueId) {
  const { query, allRecords: venues } = useVenueRecords();
  const checklists = useChecklistRecords();
  const certificateTypes = useCertificateTypeRecords();
  const [selectedFloorId, selectFloor] = useState(null);
  const [searchText, setSearchText] = useState('');
  // One of `{ venue }`, `{ floor }`, `{ zone }` or `{ post }`, holding the form's initial values.
  const [editor, openEditor] = useState({});

  const venue = venues.find(({ id }) => id === venueId);
  const floors = excludeArchived(venue?.floors ?? []);
  const floor = floors.find(({ id }) => id === selectedFloorId) ?? floors[0];
  const zones = excludeArchived(floor?.zones ?? []);
  const posts = floor ? listFloorPosts(floor) : [];

  function addPost(zoneId, point = { x: null, y: null }) {
    const [onlyChecklist, ...otherChecklists] = checklists.activeRecords;
    const checklistTemplateId =
      onlyChecklist && otherChecklists.length === 0 ? onlyChecklist.id : null;
    openEditor({
      post: {
        zoneId,
        name: '',
        ...point,
        checklistTemplateId,
        requiredTypeIds: [],
        critical: false,
      },
    });
  }

  return {
    query,
    venue,
    floors,
    floor,
    zones,
    posts,
    listItems: buildZoneListItems(zones, searchText),
    checklists: checklists.allRecords,
    certificateTypes: certificateTypes.activeRecords,
    selectFloor,
    searchText,
    setSearchText,
    editor,
    openEditor,
    closeEditor: () => openEditor({}),
    addFloor: () => openEditor({ floor: { venueId, label: '' } }),
    addZone: () => openEditor({ zone: { floorId: floor.id, name: '', capacity: '' } }),
    addPost,
    addPostAt: (point) =>
      addPost(findNearestPost(posts, point, floor, Infinity)?.zoneId ?? zones[0].id, point),
  };
}
