/** Wraps the async function `task` so that its calls run one at a time, in call order. */
export function runSerially(task) {
  let previousRun = Promise.resolve();
  return (...args) => {
    const run = previousRun.then(() => task(...args));
    // Drops the result, which may be a large buffer, and any error, which the caller handles.
    previousRun = Promise.allSettled([run]).then(() => {});
    return run;
  };
}
