import { createSearchMatcher } from '../rules/search';
import { excludeArchived } from '../rules/venues';

export { excludeArchived };

/** The floor's unarchived posts, each with `zoneName` and `floorId`. */
export const listFloorPosts = (floor) =>
  excludeArchived(floor.zones).flatMap((zone) =>
    excludeArchived(zone.posts).map((post) => ({
      ...post,
      zoneName: zone.name,
      floorId: floor.id,
    })),
  );

export const listVenuePosts = (venue) => excludeArchived(venue.floors).flatMap(listFloorPosts);

const isPostNumber = (word) => /^\d{1,3}[a-z]?$/i.test(word);

/** "Gate 12 east" becomes "G12", and "Concourse (north)" becomes "CN". */
export function abbreviatePostName(name) {
  const [firstWord = name, ...otherWords] = name.split(/[\s(),]+/).filter(Boolean);
  const secondWord = otherWords.find(isPostNumber) ?? otherWords.at(-1);
  return [firstWord, secondWord]
    .filter(Boolean)
    .map((word) => (isPostNumber(word) ? word : [...word][0]))
    .join('')
    .toUpperCase();
}

/** Flattens `zones` for a virtualised list: a "zone" item, then that zone's "post" items. */
export function buildZoneListItems(zones, searchText) {
  const matchesSearch = createSearchMatcher(searchText);
  return zones.flatMap((zone) => {
    const posts = excludeArchived(zone.posts).filter((post) => matchesSearch(zone.name, post.name));
    if (posts.length === 0 && !matchesSearch(zone.name)) return [];
    return [
      { type: 'zone', key: zone.id, zone, isLast: posts.length === 0 },
      ...posts.map((post) => ({ type: 'post', key: post.id, post, isLast: post === posts.at(-1) })),
    ];
  });
}
