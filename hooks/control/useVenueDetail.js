import { useState } from 'react';
import { mergeById } from '../../rules/collections';
import { findNearestPost } from '../../rules/concerns';
import { findArchivedLocations } from '../../rules/venues';
import {
  checklistTemplatesQuery,
  pastChecklistTemplatesQuery,
} from '../../services/api/checklists';
import { archivedLocationsQuery } from '../../services/api/venues';
import { buildZoneListItems, excludeArchived, listFloorPosts } from '../../utils/venues';
import { useListRecord } from '../data/useListRecord';
import { useVenue } from '../data/useVenue';
import { SETUP_POLL, useCertificateTypeRecords, useChecklistRecords } from './useSetupRecords';

const CHECKLIST_QUERIES = {
  currentQuery: checklistTemplatesQuery,
  pastQuery: pastChecklistTemplatesQuery,
};

export function useVenueDetail(venueId) {
  const { query, record: venue } = useVenue(venueId, SETUP_POLL);
  const checklists = useChecklistRecords();
  const certificateTypes = useCertificateTypeRecords();
  const [selectedFloorId, selectFloor] = useState(null);
  const [searchText, setSearchText] = useState('');
  // One of `{ venue }`, `{ floor }`, `{ zone }` or `{ post }`, holding the form's initial values.
  const [editor, openEditor] = useState({});
  const { record: postChecklist } = useListRecord(
    CHECKLIST_QUERIES,
    editor.post?.checklistTemplateId,
  );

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
    archive: {
      storedRecords: venue ? findArchivedLocations(venue) : [],
      pastCount: venue?.pastCount ?? 0,
      pastQuery: archivedLocationsQuery,
      pastArgs: { venueId },
    },
    // A post at an archived venue may have a checklist that is no longer stored.
    checklists: mergeById(checklists.storedRecords, postChecklist ? [postChecklist] : []),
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
