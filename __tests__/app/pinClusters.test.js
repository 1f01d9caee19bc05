import { buildClusterPin, clusterPins, layOutPins } from '../../utils/pinClusters';
import { findTitleOffset } from '../../utils/pinTitles';

const PLAN_RECT = { left: 0, top: 0, width: 400, height: 400 };

const buildPin = (id, overrides) => ({ id, x: 0.5, y: 0.5, onPress: jest.fn(), ...overrides });

const listClusterIds = (pins, scale = 1) =>
  clusterPins(layOutPins(pins, PLAN_RECT, scale)).map((cluster) => cluster.map(({ id }) => id));

test('overlapping pins merge, and separate when zoomed in', () => {
  const pins = [buildPin('a'), buildPin('b', { x: 0.55 })];
  expect(listClusterIds(pins)).toEqual([['a', 'b']]);
  expect(listClusterIds(pins, 3)).toEqual([['a'], ['b']]);
});

test('an inverted pin at the position of an upright one stays separate', () => {
  const pins = [buildPin('post'), buildPin('concern', { isInverted: true })];
  expect(listClusterIds(pins)).toEqual([['post'], ['concern']]);
});

test('a highlighted pin does not merge with a pin that is partly visible', () => {
  const pins = [buildPin('own', { isHighlighted: true }), buildPin('other', { x: 0.58 })];
  expect(listClusterIds(pins)).toEqual([['own'], ['other']]);
});

test('a highlighted pin merges with a pin that it would hide', () => {
  const pins = [
    buildPin('own', { isHighlighted: true }),
    buildPin('concern', { y: 0.4, isInverted: true }),
  ];
  expect(listClusterIds(pins)).toEqual([['own', 'concern']]);
});

test('a pin at the top edge is inverted', () => {
  expect(layOutPins([buildPin('a', { y: 0.01 })], PLAN_RECT, 1)).toMatchObject([
    { isInverted: true },
  ]);
});

test('a cluster takes the most severe tone', () => {
  const pins = ['good', 'danger', 'caution'].map((tone) => buildPin(tone, { tone }));
  expect(buildClusterPin(pins)).toMatchObject({ tone: 'danger', text: '3' });
});

describe('the title of a post', () => {
  const buildPost = (y) => buildPin('post', { y, title: 'Gate 4' });
  const buildConcern = (y) => buildPin('concern', { y, isInverted: true });

  test.each([
    ['is below its pin by default', [buildPost(0.5)], 30],
    ['moves above its pin if a concern is at the post', [buildPost(0.5), buildConcern(0.5)], -28],
    ['moves below the concern near the top edge', [buildPost(0.1), buildConcern(0.1)], 69],
    ['avoids the title of a post above', [buildPost(0.5), buildConcern(0.5), buildPost(0.34)], 69],
    ['is hidden beside another post', [buildPost(0.5), buildPost(0.6)], null],
  ])('%s', (description, pins, expectedOffset) => {
    const laidOutPins = layOutPins(pins, PLAN_RECT, 1);
    expect(findTitleOffset(laidOutPins[0], laidOutPins)).toBe(expectedOffset);
  });
});
