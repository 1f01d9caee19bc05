import {
  booleanField,
  createArrayField,
  createObjectSchema,
  createPatchSchema,
  createUniqueKeyTest,
  nameField,
  textField,
} from './fields.js';

export const MAX_CHECKLIST_ITEMS = 100;

const itemSchema = createObjectSchema({
  id: nameField.required('${path} is required.'),
  text: textField.required('Enter what to check, or remove this item.'),
});

export const checklistTemplateSchema = createObjectSchema({
  name: nameField.required('Enter a name for the checklist.'),
  items: createArrayField(itemSchema, MAX_CHECKLIST_ITEMS)
    .required('Add at least one item.')
    .min(1, 'Add at least one item.')
    .test(createUniqueKeyTest('id')),
});

export const checklistTemplatePatchSchema = createPatchSchema(checklistTemplateSchema, {
  archived: booleanField,
});
