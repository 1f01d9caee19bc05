import { resolveTimestamps, wasSentLate } from '../../rules/clockSkew.js';
import { MINUTE_MS, toInstant } from '../../rules/time.js';

const toTestInstant = (time) => time && toInstant('2027-07-10', time);
const RECEIVED_AT = toTestInstant('19:00');

test.each`
  scenario                                  | device     | sent       | clockOffset       | lastServer | occurred   | clockFlag
  ${'a correct clock'}                      | ${'18:20'} | ${'19:00'} | ${null}           | ${null}    | ${'18:20'} | ${null}
  ${'Slow phone'}                           | ${'17:33'} | ${'18:13'} | ${null}           | ${null}    | ${'18:20'} | ${'wrong'}
  ${'a fast clock'}                         | ${'19:20'} | ${'20:00'} | ${null}           | ${null}    | ${'18:20'} | ${'wrong'}
  ${'a slow clock corrected before sync'}   | ${'17:33'} | ${'19:00'} | ${47 * MINUTE_MS} | ${null}    | ${'18:20'} | ${'changed'}
  ${'a clock set back before the action'}   | ${'17:50'} | ${'18:30'} | ${0}              | ${null}    | ${'18:20'} | ${'changed'}
  ${'deviceAt earlier than lastServerTime'} | ${'17:50'} | ${'19:00'} | ${null}           | ${'18:15'} | ${'18:15'} | ${'changed'}
  ${'deviceAt in the future'}               | ${'21:00'} | ${'19:00'} | ${null}           | ${null}    | ${'19:00'} | ${'changed'}
`('$scenario resolves to $occurred', (testCase) => {
  const envelope = {
    deviceAt: toTestInstant(testCase.device),
    sentAt: toTestInstant(testCase.sent),
    lastServerTime: toTestInstant(testCase.lastServer),
    clockOffset: testCase.clockOffset,
  };
  expect(resolveTimestamps(envelope, RECEIVED_AT)).toEqual({
    deviceAt: envelope.deviceAt,
    occurredAt: toTestInstant(testCase.occurred),
    receivedAt: RECEIVED_AT,
    clockFlag: testCase.clockFlag,
  });
});

test('30 seconds of latency is not treated as clock skew', () => {
  const envelope = { deviceAt: toTestInstant('18:20'), sentAt: toTestInstant('19:00') };
  expect(resolveTimestamps(envelope, '2027-07-10T18:00:30Z')).toMatchObject({
    occurredAt: envelope.deviceAt,
    clockFlag: null,
  });
});

test.each([
  ['18:02', false],
  ['18:03', true],
])('wasSentLate for an 18:00 action received at %s is %s', (receivedTime, expected) => {
  const entry = { occurredAt: toTestInstant('18:00'), receivedAt: toTestInstant(receivedTime) };
  expect(wasSentLate(entry)).toBe(expected);
});
