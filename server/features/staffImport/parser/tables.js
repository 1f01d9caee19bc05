import { Readable } from 'node:stream';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { Parse as createZipParser } from 'unzipper-esm';
import { MEGABYTE } from '../../../../rules/limits.js';
import { ApiError } from '../../../http/errors.js';
import { findHeader } from './columns.js';

const MAX_UNZIPPED_MEGABYTES = 60;
const DELIMITERS = [',', ';', '\t', '|'];
// What a UK spreadsheet writes. Among all encodings, a list of names often ranks as ISO-8859-2.
const EXCEL_ENCODINGS = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const ZIP_SIGNATURE = '504b0304';
// The container format of both .xls files and password-protected .xlsx files.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

function assertUnzippedSize(byteCount) {
  if (byteCount <= MAX_UNZIPPED_MEGABYTES * MEGABYTE) return;
  throw new ApiError(
    'too_large',
    `That workbook unpacks to over the limit of ${MAX_UNZIPPED_MEGABYTES} MB. Copy the staff list into a new one.`,
  );
}

/** Checks both declared and actual sizes, because Buffers do not count towards the heap limit. */
async function assertArchiveSize(bytes) {
  let declaredByteCount = 0;
  let actualByteCount = 0;
  for await (const entry of Readable.from(bytes).pipe(createZipParser({ forceStream: true }))) {
    declaredByteCount += entry.vars.uncompressedSize;
    assertUnzippedSize(declaredByteCount);
    for await (const chunk of entry) {
      actualByteCount += chunk.length;
      assertUnzippedSize(actualByteCount);
    }
  }
}

async function readWorkbookTable(bytes) {
  await assertArchiveSize(bytes);
  const sheets = await readExcelFile(bytes);
  const [table, ...otherTables] = sheets
    .map(({ sheet, data }) => ({ sheetName: sheet, rows: data, header: findHeader(data) }))
    .filter(({ header }) => header);
  return table && { ...table, ignoredSheets: otherTables.map(({ sheetName }) => sheetName) };
}

function readDelimitedTable(bytes) {
  const encoding = chardet.analyse(bytes).find(({ name }) => EXCEL_ENCODINGS.includes(name));
  const text = iconv.decode(bytes, encoding.name).replace(/\r\n?/g, '\n');
  // A title row defeats Papa's delimiter detection, so the header row selects the delimiter.
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse(text, { delimiter });
    const header = findHeader(rows);
    if (!header) continue;
    if (errors.length > 0) {
      const message = `Row ${errors[0].row + 1} has a stray quotation mark ("), so the rows after it can’t be read. Remove it and try again.`;
      throw new ApiError('unreadable_file', message);
    }
    return { rows, header, ignoredSheets: [] };
  }
  return undefined;
}

/** Returns `{ rows, header, ignoredSheets }` for the first table in `bytes` with a staff header. */
export async function readStaffTable(bytes) {
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) throw new ApiError('unreadable_file', 'That file is empty.');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ApiError(
      'unreadable_file',
      'That is an old .xls workbook, or it has a password. Save it as .xlsx or CSV with no password.',
    );
  }

  const table =
    signature === ZIP_SIGNATURE ? await readWorkbookTable(bytes) : readDelimitedTable(bytes);
  if (!table) {
    throw new ApiError(
      'unreadable_file',
      'No heading row was found. Use an .xlsx or CSV file with an “Email” column, and either “Name” or “First name” and “Surname”.',
    );
  }
  return table;
}
