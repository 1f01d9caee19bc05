// The records that the control room sets up. `kind` is the action kind that saves one, and
// `parentKey` is a field that the kind's reducers need in every payload.
export const ENTITY_TYPES = {
  venue: { kind: 'saveVenue', entityLabel: 'Venue' },
  floor: { kind: 'saveFloor', entityLabel: 'Floor', parentKey: 'venueId' },
  zone: { kind: 'saveZone', entityLabel: 'Zone', parentKey: 'floorId' },
  post: { kind: 'savePost', entityLabel: 'Post' },
  event: { kind: 'saveEvent', entityLabel: 'Event' },
  team: { kind: 'saveTeam', entityLabel: 'Team', parentKey: 'eventId' },
  checklist: { kind: 'saveChecklistTemplate', entityLabel: 'Checklist' },
  certificateType: { kind: 'saveCertificateType', entityLabel: 'Certificate type' },
};
