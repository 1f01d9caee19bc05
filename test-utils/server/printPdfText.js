import { buffer } from 'node:stream/consumers';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Prints one line of text per page of the PDF on stdin. PDF.js does not load inside Jest's sandbox.

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  const text = items.map((item) => item.str).join(' ');
  console.log(text.replace(/\s+/g, ' '));
}
