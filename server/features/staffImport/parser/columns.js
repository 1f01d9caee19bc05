import { ApiError } from '../../../http/errors.js';

const MAX_HEADER_ROW_COUNT = 100;
const CERTIFICATE_NOUNS = [
  'licence',
  'license',
  'certificate',
  'cert',
  'sia licence',
  'sia license',
  'sia badge',
  'sia',
];
const NUMBER_SUFFIXES = ['number', 'no', '#'];
const EXPIRY_HEADINGS = ['expiry', 'expiry date', 'expires', 'expires on', 'expiration date'];
const ISSUE_HEADINGS = ['issue date', 'issued', 'issued on', 'date issued', 'date of issue'];

const combineWords = (prefixes, suffixes) =>
  prefixes.flatMap((prefix) => suffixes.map((suffix) => `${prefix} ${suffix}`));

// Accepted headings by field, in order of preference.
const HEADINGS_BY_FIELD = {
  name: ['full name', 'name', 'staff name', 'steward name', 'employee name'],
  firstName: ['first name', 'first names', 'forename', 'forenames', 'given name'],
  surname: ['surname', 'last name', 'family name'],
  email: combineWords(['work', '', 'contact'], ['email', 'email address']),
  role: ['role', 'staff role', 'job role', 'job title'],
  phone: [
    ...combineWords(
      ['mobile', 'mobile phone', 'phone', 'telephone', 'tel'],
      ['', ...NUMBER_SUFFIXES],
    ),
    ...combineWords(['contact'], NUMBER_SUFFIXES),
  ],
  tabardNumber: combineWords(['tabard', 'bib'], [...NUMBER_SUFFIXES, '']),
  certificateNumber: combineWords(CERTIFICATE_NOUNS, NUMBER_SUFFIXES),
  issuedOn: combineWords([...CERTIFICATE_NOUNS, ''], [...ISSUE_HEADINGS, 'valid from']),
  expiresOn: combineWords([...CERTIFICATE_NOUNS, ''], [...EXPIRY_HEADINGS, 'valid until']),
};

/** Drops case, spacing, punctuation and hints in brackets: "E-mail (work)" becomes "email". */
const normaliseHeading = (cell) =>
  String(cell ?? '')
    .toLowerCase()
    .replace(/\([^()]*\)|[^a-z\d#]/g, '');

function findColumnIndexes(cells) {
  const headings = cells.map(normaliseHeading);
  const indexByField = {};
  for (const [field, acceptedHeadings] of Object.entries(HEADINGS_BY_FIELD)) {
    const match = acceptedHeadings.map(normaliseHeading).find((text) => headings.includes(text));
    if (match) indexByField[field] = headings.indexOf(match);
  }
  return indexByField;
}

const hasRequiredColumns = (indexByField) =>
  'email' in indexByField && Object.keys(indexByField).length > 1;

/** Returns `{ rowIndex, cells, indexByField }` for the first header row in `rows`, or null. */
export function findHeader(rows) {
  for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const indexByField = findColumnIndexes(cells);
    if (hasRequiredColumns(indexByField)) return { rowIndex, cells, indexByField };
  }
  return null;
}

export function getIgnoredHeadings({ cells, indexByField }) {
  const usedIndexes = Object.values(indexByField);
  return cells
    .filter((cell, index) => !usedIndexes.includes(index))
    .map((cell) => String(cell ?? '').trim())
    .filter(Boolean);
}

export function assertDistinctHeadings(header) {
  const ignoredHeadings = getIgnoredHeadings(header).map((heading) => heading.toLowerCase());
  for (const index of Object.values(header.indexByField)) {
    const heading = header.cells[index].trim();
    if (ignoredHeadings.includes(heading.toLowerCase())) {
      const message = `Two columns are headed “${heading}”. Rename or delete one of them.`;
      throw new ApiError('unreadable_file', message);
    }
  }
}
