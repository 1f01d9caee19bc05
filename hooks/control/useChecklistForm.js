import { randomUUID } from 'expo-crypto';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { checklistTemplateSchema } from '../../rules/schemas/checklists';
import { useRecordForm } from '../data/useRecordForm';

export const createChecklistItem = () => ({ id: randomUUID(), text: '' });

export function useChecklistForm(template, onSaved) {
  const form = useRecordForm({
    ...ENTITY_TYPES.checklist,
    schema: checklistTemplateSchema,
    initialValues: template,
    onSaved,
  });
  const { items } = form.values;
  const setItems = (newItems) => form.setValue('items', newItems);

  return {
    form,
    addItem: () => setItems([...items, createChecklistItem()]),
    removeItem: (index) => setItems(items.filter((item) => item !== items[index])),
    moveItemUp: (index) =>
      setItems([
        ...items.slice(0, index - 1),
        items[index],
        items[index - 1],
        ...items.slice(index + 1),
      ]),
  };
}
