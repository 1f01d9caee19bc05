import { formatDate } from './time.js';

const normaliseForSearch = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/ł/g, 'l');

/** Returns `(...fields) => boolean`: whether every word of `searchText` occurs in the fields. */
export function createSearchMatcher(searchText) {
  const words = normaliseForSearch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...fields) => {
    const text = normaliseForSearch(fields.join(' '));
    return words.every((word) => text.includes(word));
  };
}

// The server searches past records and the app searches stored ones, so both use these fields.

export const getUserSearchFields = (user) => [user.name, user.email, user.tabardNumber];

export const getEventSearchFields = ({ name, venueName, date }) => [
  name,
  venueName,
  date,
  formatDate(date, 'EEE d MMM yyyy'),
];
