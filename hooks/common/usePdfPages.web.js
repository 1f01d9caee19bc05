import { useEffect, useEffectEvent, useState } from 'react';

// Filled by scripts/vendorAssets.js. The browser imports PDF.js itself, so it is not in the bundle.
const PDFJS_URL = '/vendor/pdfjs';

async function createLoadingTask(uri) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS_URL}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url: uri,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
    isEvalSupported: false,
  });
}

async function loadPages(loadingTask) {
  const pdf = await loadingTask.promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (unused, index) => pdf.getPage(index + 1)),
  );
}

/** The PDF.js pages of the document at `uri`. Empty until it has loaded. */
export function usePdfPages(uri, onError) {
  const [pages, setPages] = useState([]);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isCancelled = false;
    const taskPromise = createLoadingTask(uri);
    taskPromise.then(loadPages).then(setPages, (error) => !isCancelled && handleError(error));
    return () => {
      isCancelled = true;
      // A task that failed to start has already been reported, and has nothing to release.
      taskPromise.then((loadingTask) => loadingTask.destroy()).catch(() => {});
    };
  }, [uri]);

  return pages;
}
