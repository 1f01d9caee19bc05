// The fields that an entry's `detail` copies from rows that can be edited later.

export const snapshotUser = ({ name, role, tabardNumber }) => ({ name, role, tabardNumber });

export const snapshotTeam = ({ id, name, captainId, captainName }) => ({
  id,
  name,
  captainId,
  captainName,
});

/** `location` is a row of the `post_locations` view. */
export const snapshotLocation = (location) => ({
  postId: location.postId,
  postName: location.postName,
  zoneId: location.zoneId,
  zoneName: location.zoneName,
  floorId: location.floorId,
  floorLabel: location.floorLabel,
  planFileId: location.planFileId,
  x: location.x,
  y: location.y,
  critical: location.critical,
});
