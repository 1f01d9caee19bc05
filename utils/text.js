/** "1 shift", "2 shifts". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;

/** Joins the truthy `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export function formatInitials(name) {
  const letters = name.split(' ').map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}

/** Converts records to the `{ value, label }` options of a SelectField or Segments. */
export const toOptions = (records) =>
  records.map((record) => ({ value: record.id, label: record.name ?? record.label }));
