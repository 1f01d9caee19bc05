import axe from 'axe-core';

/** Resolves to axe's violations on `page`. `options` are those of `axe.run`. */
export async function findViolations(page, options) {
  // Loading axe takes longer than checking a screen, so it is loaded once per page.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOptions) => (await window.axe.run(runOptions)).violations, {
    resultTypes: ['violations'],
    ...options,
  });
}
