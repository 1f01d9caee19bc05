import { compareText } from '../rules/collections';

export const convertLabelsToOptions = (labelsByValue) =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

/** An option for each distinct `valueField` among `items`, sorted by label. */
export function listDistinctOptions(items, valueField, labelField = valueField) {
  const labelsByValue = new Map();
  for (const item of items) labelsByValue.set(item[valueField], item[labelField]);
  return [...labelsByValue]
    .filter(([value]) => value != null)
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => compareText(a.label, b.label));
}
