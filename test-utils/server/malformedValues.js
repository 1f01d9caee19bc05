import fc from 'fast-check';

const WRONG_TYPES = [undefined, null, true, false, {}, [], [null], [[]], [{}], ['a', 'b'], [5]];

const RESERVED_KEYS = [
  { toString: null },
  { toString: 1, valueOf: 1 },
  { constructor: 1 },
  { toJSON: 1 },
  { length: 1e9 },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
  [{ hasOwnProperty: 1 }],
  'constructor',
  '__proto__',
];

const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
  '1e999',
  'NaN',
  '9'.repeat(40),
];

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '\\u0000',
  '\r\nBcc: other@example.org',
  '\u0001\u007f\u202e\uffff',
  '👮🏽‍♀️ حارس 警備',
  `'"?:a$1%_\\{}`,
  '=1+1',
  '${path}',
  'x'.repeat(200),
  'x'.repeat(4001),
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

const DATES_AND_TIMES = [
  '2027-02-30',
  '2027-13-01',
  '0000-00-00',
  '1900-01-01',
  // London kept double summer time.
  '1944-06-01',
  '2199-12-31',
  '9999-12-31',
  '2027-03-28',
  'infinity',
  '01:30',
  '24:00',
  '2027-02-30T12:00:00Z',
  '2027-07-10T24:00:00Z',
  '2027-07-10T23:59:60Z',
  '2027-07-10T12:00:00+99:99',
  '1900-01-01T00:00:00Z',
  '2199-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00Z',
];

const MALFORMED_VALUES = [
  ...WRONG_TYPES,
  ...RESERVED_KEYS,
  ...NUMBERS,
  ...TEXTS,
  ...DATES_AND_TIMES,
];

export const malformedValueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...MALFORMED_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);
