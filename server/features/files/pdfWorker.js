import { parentPort, workerData } from 'node:worker_threads';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

// The worker thread of pdfs.js. `workerData` is the PDF's bytes.

async function findProblem() {
  try {
    const pdf = await getDocument({ data: workerData, verbosity: VerbosityLevel.ERRORS }).promise;
    await pdf.getPage(1);
    await pdf.getPage(pdf.numPages);
    return null;
  } catch (error) {
    return error.name === 'PasswordException' ? 'password' : 'damaged';
  }
}

parentPort.postMessage(await findProblem());
