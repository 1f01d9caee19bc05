import fc from 'fast-check';
import {
  computeExpiry,
  evaluateLicence,
  getCertificateStatus,
  getRequiredTypes,
  selectCurrentCertificates,
} from '../../rules/licences.js';
import { addDaysToDate } from '../../rules/time.js';

const siaType = { id: 'sia', name: 'SIA', requiredForRole: true };
const firstAidType = { id: 'first-aid', name: 'First aid' };
const buildCertificate = (issuedOn, expiresOn) => ({
  id: issuedOn,
  typeId: 'sia',
  issuedOn,
  expiresOn,
});

test.each([
  ['2022-01-10', 36, '2025-01-10'],
  ['2026-07-10', 36, '2029-07-10'],
  ['2024-02-29', 36, '2027-02-28'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2026-08-31', null, null],
])('%s plus %s months expires on %s', (issuedOn, validityMonths, expectedExpiry) => {
  expect(computeExpiry(issuedOn, { validityMonths })).toBe(expectedExpiry);
});

test.each([
  ['2027-07-09', 'expired'],
  ['2027-07-10', 'expiring'],
  ['2027-08-09', 'expiring'],
  ['2027-08-10', 'valid'],
  [null, 'valid'],
])('on 2027-07-10, a certificate with expiry %s is %s', (expiresOn, expectedStatus) => {
  expect(getCertificateStatus({ expiresOn }, '2027-07-10')).toBe(expectedStatus);
});

test.each([
  ['2027-07-11', 'expired'],
  ['2027-07-12', 'valid'],
])('with a renewal issued on 2027-07-12, the licence on %s is %s', (date, expectedState) => {
  const certificates = [
    buildCertificate('2024-06-01', '2027-06-01'),
    buildCertificate('2027-07-12', '2030-07-12'),
  ];
  expect(evaluateLicence(date, [siaType], certificates).state).toBe(expectedState);
});

describe('the overall licence state', () => {
  const certificate = buildCertificate('2027-01-01', '2030-01-01');
  const getState = (types, certificates) =>
    evaluateLicence('2027-07-10', types, certificates).state;

  test('is the worst state of the required types', () => {
    expect(getState([siaType, firstAidType], [certificate])).toBe('missing');
  });

  test('is "rejected" when the only certificate was rejected', () => {
    expect(getState([siaType], [{ ...certificate, review: 'rejected' }])).toBe('rejected');
  });

  test('is "not_required" when no type is required', () => {
    expect(getState([], [certificate])).toBe('not_required');
  });
});

test.each([
  [[], [siaType]],
  [['first-aid'], [siaType, firstAidType]],
])(
  'a post’s requiredTypeIds %j add to the types required for everyone',
  (requiredTypeIds, expectedTypes) => {
    expect(getRequiredTypes([siaType, firstAidType], { requiredTypeIds })).toEqual(expectedTypes);
  },
);

describe('selectCurrentCertificates', () => {
  const FROM_DATE = '2027-07-01';
  const CREATED_AT = '2020-01-01T12:00:00.000Z';
  const types = [siaType, firstAidType];
  const toDate = (dayOffset) => addDaysToDate(FROM_DATE, dayOffset);

  test('evaluates like the whole set on any date from fromDate on', () => {
    const dateArbitrary = fc.constantFrom(-400, -30, -2, -1, 0, 1, 31, 400).map(toDate);
    const certificateArbitrary = fc.record({
      id: fc.uuid(),
      typeId: fc.constantFrom(siaType.id, firstAidType.id),
      issuedOn: dateArbitrary,
      expiresOn: fc.option(dateArbitrary),
      review: fc.constantFrom('unchecked', 'checked', 'rejected'),
      createdAt: fc.constant(CREATED_AT),
    });
    const property = fc.property(
      fc.array(certificateArbitrary),
      fc.constantFrom(0, 1, 2, 32, 401).map(toDate),
      (certificates, date) => {
        const subset = selectCurrentCertificates(types, certificates, FROM_DATE);
        expect(evaluateLicence(date, types, subset)).toEqual(
          evaluateLicence(date, types, certificates),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('keeps a superseded certificate that was added since fromDate', () => {
    const certificates = [
      { ...buildCertificate('2021-01-01', '2024-01-01'), createdAt: CREATED_AT },
      { ...buildCertificate('2018-01-01', '2021-01-01'), createdAt: '2027-07-01T12:00:00.000Z' },
    ];
    expect(selectCurrentCertificates(types, certificates, FROM_DATE)).toEqual(certificates);
  });
});
