import { fitPlan, toPlanPoint } from '../../rules/plans.js';

describe('Pin: a 2000 x 1000 plan in a 400 x 600 view', () => {
  const planRect = fitPlan({ widthPx: 2000, heightPx: 1000 }, { width: 400, height: 600 });
  const noZoom = { scale: 1, x: 0, y: 0 };

  test('a tap on the plan gives its fractions', () => {
    expect(toPlanPoint({ x: 100, y: 250 }, planRect, noZoom)).toEqual({ x: 0.25, y: 0.25 });
  });

  test('a tap in the margin gives no point', () => {
    expect(toPlanPoint({ x: 100, y: 100 }, planRect, noZoom)).toBeNull();
  });

  test('a tap on the same spot gives the same fractions when zoomed', () => {
    const zoom = { scale: 4, x: -200, y: -700 };
    expect(toPlanPoint({ x: 200, y: 300 }, planRect, zoom)).toEqual({ x: 0.25, y: 0.25 });
  });
});
