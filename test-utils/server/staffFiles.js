import { randomUUID } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';
import { DAY_MS } from '../../rules/time.js';

const OOXML_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${OOXML_URL}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${OOXML_URL}/officeDocument/2006/relationships`;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const FIRST_NAMES = 'Asha Ben Chloë Dev Efua Farid Grace Huw Imogen Siân Tom'.split(' ');
const SURNAMES = 'Patel Hughes Barker Mensah O’Neill Nowak Price Osei Doyle'.split(' ');

/** A header row and `rowCount` distinct stewards. */
export const buildStaffRows = (rowCount) => [
  ['Name', 'Email', 'Role', 'Mobile', 'Tabard number'],
  ...Array.from({ length: rowCount }, (unused, index) => [
    `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
    `steward${index + 1}@example.org`,
    'Steward',
    `07700 900${String(index % 1000).padStart(3, '0')}`,
    index + 1,
  ]),
];

export const buildCsv = (rows, options) => Buffer.from(stringify(rows, options));

function buildCellXml(value, address) {
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${(value - EXCEL_EPOCH_MS) / DAY_MS}</v></c>`;
  }
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** Each of `rows` has up to 26 cells, which are strings, numbers or Dates. */
export function buildRowsXml(rows) {
  const buildRowXml = (cells, rowIndex) => {
    const getAddress = (columnIndex) => `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    const cellsXml = cells.map((value, index) => buildCellXml(value, getAddress(index)));
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  };
  return rows.map(buildRowXml).join('');
}

/** Zips the parts of an .xlsx file that a reader needs. Each argument is one sheet's row elements. */
export function buildWorkbookFromXml(...rowsXmlBySheet) {
  const buildRelationship = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`;
  const names = rowsXmlBySheet.map((unused, index) => `Sheet${index + 1}`);
  const sheetsXml = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
        <sheets>${sheetsXml.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships xmlns="${OOXML_URL}/package/2006/relationships">
        ${names.map((name) => buildRelationship(name, 'worksheet', `worksheets/${name}.xml`)).join('')}
        ${buildRelationship('styles', 'styles', 'styles.xml')}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet xmlns="${MAIN_NAMESPACE}">
        <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ],
    ...rowsXmlBySheet.map((rowsXml, index) => [
      `xl/worksheets/${names[index]}.xml`,
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`,
    ]),
  ];
  const files = Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]));
  return Buffer.from(zipSync(files));
}

/** Each argument is the rows of one sheet. */
export const buildWorkbook = (...sheets) => buildWorkbookFromXml(...sheets.map(buildRowsXml));

/** Posts `bytes` as `agent`, and resolves to the response. */
export const postStaffFile = (agent, bytes, query) =>
  agent
    .createRequest('post', '/users/import')
    .query({ clientId: randomUUID(), ...query })
    .type('application/octet-stream')
    .send(bytes);
