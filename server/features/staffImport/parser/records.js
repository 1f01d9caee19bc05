import { ValidationError } from 'yup';
import { LIMITS } from '../../../../rules/limits.js';
import { formatNumber, nameField } from '../../../../rules/schemas/fields.js';
import { userSchema } from '../../../../rules/schemas/users.js';
import { ApiError } from '../../../http/errors.js';
import {
  CellError,
  getCellText,
  parseCertificateNumber,
  parseDate,
  parseEmail,
  parsePhone,
  parseRole,
  stripNumberFormat,
} from './cells.js';
import { findSuspectValues } from './suspectValues.js';

const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|#[a-z]+[!?]|none|null|tbc)$/i;
const MAX_QUOTED_LENGTH = 60;

const userFields = userSchema.fields;
const FIELDS = {
  name: { label: 'Name', schema: userFields.name },
  email: { label: 'E-mail', parseText: parseEmail, schema: userFields.email },
  role: { label: 'Role', parseText: parseRole },
  phone: { label: 'Phone', parseText: parsePhone, schema: userFields.phone },
  tabardNumber: {
    label: 'Tabard number',
    parseText: stripNumberFormat,
    schema: userFields.tabardNumber,
  },
  certificateNumber: {
    label: 'Licence number',
    parseText: parseCertificateNumber,
    schema: nameField,
  },
  issuedOn: { label: 'Issue date', parseText: parseDate },
  expiresOn: { label: 'Expiry date', parseText: parseDate },
};

function describeProblem(field, text, cause) {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `${FIELDS[field].label} “${excerpt}”: ${cause}`;
}

function getFullName(cells, indexByField) {
  const [name, firstName, surname] = ['name', 'firstName', 'surname'].map((field) =>
    getCellText(cells[indexByField[field]]),
  );
  // Next to a "Surname" column, "Name" may hold either the full name or only the first name.
  if (name && name.toLowerCase().includes(surname.toLowerCase()) && name.includes(' ')) return name;
  return `${firstName || name} ${surname}`;
}

/** True if the file splits names in two and this row has only one of the parts. */
function hasPartialName(cells, { name, firstName, surname }) {
  const isFilled = (index) => getCellText(cells[index]) !== '';
  return !isFilled(name) && isFilled(firstName) !== isFilled(surname);
}

/** Returns the row's non-empty values by field, or `{ problem }` naming each invalid cell. */
function parseRow(cells, indexByField, suspectValues) {
  const record = { isNamePartial: hasPartialName(cells, indexByField) };
  const messages = [];
  for (const [field, { parseText = String, schema }] of Object.entries(FIELDS)) {
    const cell = field === 'name' ? getFullName(cells, indexByField) : cells[indexByField[field]];
    const text = getCellText(cell);
    if (text === '' || PLACEHOLDER_PATTERN.test(text)) {
      if (field === 'email') messages.push('The e-mail address is missing.');
      continue;
    }
    try {
      const suspectCause = suspectValues[field]?.get(text);
      if (suspectCause) throw new CellError(suspectCause);
      const value = parseText(text, cell);
      record[field] = schema ? schema.validateSync(value, { disableStackTrace: true }) : value;
    } catch (error) {
      if (!(error instanceof CellError || ValidationError.isError(error))) throw error;
      messages.push(describeProblem(field, text, error.message));
    }
  }
  return messages.length > 0 ? { problem: messages.join(' ') } : record;
}

/** Returns one record per data row. `row` is the 1-based number that a spreadsheet displays. */
export function parseRecords({ rows, header }) {
  const { rowIndex: headerIndex, indexByField } = header;
  const isRepeatedHeader = (cells) =>
    cells[indexByField.email] === header.cells[indexByField.email];
  const dataRows = [];
  for (const [index, cells] of rows.entries()) {
    if (index > headerIndex && cells.some(getCellText) && !isRepeatedHeader(cells)) {
      dataRows.push({ row: index + 1, cells });
    }
  }
  if (dataRows.length > LIMITS.staffListRows) {
    const message = `That is over the limit of ${formatNumber(LIMITS.staffListRows)} rows. Split it into smaller files.`;
    throw new ApiError('too_large', message);
  }

  const suspectValues = findSuspectValues((field) =>
    dataRows.map(({ cells }) => getCellText(cells[indexByField[field]])).filter(Boolean),
  );
  return dataRows.map(({ row, cells }) => ({
    row,
    ...parseRow(cells, indexByField, suspectValues),
  }));
}
