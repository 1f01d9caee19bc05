import { buildClusterPin, clusterPins, layOutPins } from '../../utils/pinClusters';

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
