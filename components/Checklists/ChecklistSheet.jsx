import { StyleSheet } from 'react-native';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { GAP } from '../../constants/tokens';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useChecklistForm } from '../../hooks/control/useChecklistForm';
import { Button, FieldFrame, FormSheet, IconButton, Row, TextField } from '../common';
import { ArchiveButton, NameField } from '../Setup';

const SHEET_WIDTH = 680;

export function ChecklistSheet({ template, onClose }) {
  const { form, addItem, removeItem, moveItemUp } = useChecklistForm(template, onClose);
  const isWide = useIsWide();
  const { items } = form.values;
  return (
    <FormSheet
      form={form}
      title={template.id ? 'Edit checklist' : 'New checklist'}
      subtitle={template.id && 'Checks already submitted keep their wording.'}
      maxWidth={SHEET_WIDTH}
      onClose={onClose}
    >
      <NameField form={form} label="Checklist name" example="Turnstile check" />
      {items.map((item, index) => (
        <Row key={item.id} gap={null} align="flex-start">
          <TextField
            label={`Item ${index + 1}`}
            multiline={!isWide}
            autoFocus={index > 0 && item.text === ''}
            onSubmitEditing={item === items.at(-1) && item.text ? addItem : undefined}
            style={styles.itemField}
            inputStyle={!isWide && styles.itemInput}
            {...form.getFieldProps(`items[${index}].text`)}
          />
          <Row gap={null} style={styles.itemButtons}>
            <IconButton
              label={`Move item ${index + 1} up`}
              icon="arrow-up"
              disabled={index === 0}
              onPress={() => moveItemUp(index)}
            />
            <IconButton
              label={`Remove item ${index + 1}`}
              icon="trash-outline"
              onPress={() => removeItem(index)}
            />
          </Row>
        </Row>
      ))}
      <FieldFrame error={form.errors.items}>
        <Button label="Add item" icon="add" tone="brand" onPress={addItem} />
      </FieldFrame>
      <ArchiveButton
        entityType={ENTITY_TYPES.checklist}
        record={template}
        hint="Posts that already use it keep it until you choose another."
        onArchived={onClose}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  itemField: { flex: 1 },
  itemInput: { minHeight: 64, paddingTop: GAP.md, paddingBottom: GAP.md },
  itemButtons: { marginTop: GAP.xxl, marginRight: -GAP.md },
});
