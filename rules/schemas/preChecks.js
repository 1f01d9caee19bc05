import { MAX_CHECKLIST_ITEMS } from './checklists.js';
import {
  allowBlank,
  createArrayField,
  createEnumField,
  createObjectSchema,
  createUniqueKeyTest,
  nameField,
  textField,
  uuidField,
} from './fields.js';

const resultSchema = createObjectSchema({
  itemId: nameField.required('${path} is required.'),
  text: textField.required('${path} is required: the wording that was shown.'),
  result: createEnumField(['OK', 'Issue']).required('Mark this item OK or Issue.'),
  note: allowBlank(textField).test(
    'required',
    'Describe the issue.',
    (note, { parent }) => parent.result !== 'Issue' || Boolean(note),
  ),
  photoFileId: uuidField.nullable(),
});

export const preCheckSchema = createObjectSchema({
  shiftId: uuidField.required('Choose a shift.'),
  postId: uuidField.required('Choose a post.'),
  results: createArrayField(resultSchema, MAX_CHECKLIST_ITEMS)
    .required('results is required.')
    .min(1, 'results must contain at least one item.')
    .test(createUniqueKeyTest('itemId')),
});
