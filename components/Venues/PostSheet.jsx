import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { postSchema } from '../../rules/schemas/venues';
import { toOptions } from '../../utils/text';
import { excludeArchived } from '../../utils/venues';
import { Column, FormSheet, Row, SelectField, SwitchField } from '../common';
import { ArchiveButton, NameField } from '../Setup';
import { PostPositionField } from './PostPositionField';
import { RequiredTypesField } from './RequiredTypesField';

const WIDE_SHEET_WIDTH = 980;
const NO_CHECKLIST_OPTION = { value: null, label: 'No checklist' };

const listZoneOptions = (venue) =>
  excludeArchived(venue.floors).flatMap((floor) =>
    toOptions(excludeArchived(floor.zones)).map((option) => ({
      ...option,
      description: floor.label,
    })),
  );

export function PostSheet({ post, venue, checklists, certificateTypes, onClose }) {
  const isWide = useIsWide();
  const form = useRecordForm({
    ...ENTITY_TYPES.post,
    schema: postSchema,
    initialValues: post,
    onSaved: onClose,
  });
  const floor = venue.floors.find(({ zones }) => zones.some(({ id }) => id === form.values.zoneId));
  const selectableChecklists = checklists.filter(
    ({ id, archived }) => !archived || id === post.checklistTemplateId,
  );

  const nameField = (
    <NameField form={form} label="Post name" example="Gate 4" onSubmitEditing={form.submitForm} />
  );
  const positionField = <PostPositionField form={form} floor={floor} />;
  const otherFields = (
    <>
      <SelectField
        label="Zone"
        options={listZoneOptions(venue)}
        {...form.getFieldProps('zoneId')}
      />
      <SelectField
        label="Checklist"
        options={[NO_CHECKLIST_OPTION, ...toOptions(selectableChecklists)]}
        {...form.getFieldProps('checklistTemplateId')}
      />
      <SwitchField
        label="Critical post"
        hint="Filled first, and flagged when nobody is on it."
        {...form.getFieldProps('critical')}
      />
      <RequiredTypesField types={certificateTypes} {...form.getFieldProps('requiredTypeIds')} />
      <ArchiveButton entityType={ENTITY_TYPES.post} record={post} onArchived={onClose} />
    </>
  );

  return (
    <FormSheet
      form={form}
      title={post.id ? 'Edit post' : 'New post'}
      maxWidth={isWide ? WIDE_SHEET_WIDTH : undefined}
      onClose={onClose}
    >
      {isWide ? (
        <Row align="flex-start" gap="section">
          <Column flex={3}>{positionField}</Column>
          <Column flex={2} gap="lg">
            {nameField}
            {otherFields}
          </Column>
        </Row>
      ) : (
        <>
          {nameField}
          {positionField}
          {otherFields}
        </>
      )}
    </FormSheet>
  );
}
