import { StyleSheet } from 'react-native';
import { useMoveForm, useNewSlotsForm, useRetimeForm } from '../../hooks/control/useSlotForms';
import { describeSlot } from '../../utils/rotaRows';
import { formatCount, joinParts, toOptions } from '../../utils/text';
import { excludeArchived } from '../../utils/venues';
import { DateField, FormSheet, Notice, Row, SelectField, TextField, TimeField } from '../common';
import { PostsField } from './PostsField';

const listActivePosts = ({ postsById }) => excludeArchived([...postsById.values()]);

const describeRows = (rows, rota) =>
  rows.length === 1
    ? joinParts(rows[0].name, describeSlot(rows[0], rota))
    : formatCount(rows.length, 'slot');

function TeamField({ rota, form, ...props }) {
  return (
    <SelectField
      label="Team"
      options={toOptions(excludeArchived(rota.event.teams))}
      emptyMessage="Add a team to this event first."
      {...props}
      {...form.getFieldProps('teamId')}
    />
  );
}

function SlotTimeFields({ form }) {
  const { startTime, endTime } = form.values;
  const endHint = endTime && endTime < startTime ? 'The next day' : null;
  return (
    <>
      <DateField label="Day" {...form.getFieldProps('date')} />
      <Row align="flex-start">
        <TimeField label="Start" style={styles.half} {...form.getFieldProps('startTime')} />
        <TimeField
          label="End"
          hint={endHint}
          style={styles.half}
          {...form.getFieldProps('endTime')}
        />
      </Row>
    </>
  );
}

export function NewSlotsSheet({ rota, postId, onStage, onClose }) {
  const form = useNewSlotsForm({ rota, postId, onStage });
  return (
    <FormSheet form={form} title="Add open slots" submitLabel="Add to the rota" onClose={onClose}>
      <PostsField posts={listActivePosts(rota)} {...form.getFieldProps('postIds')} />
      <Row align="flex-start" wraps>
        <TextField
          label="Slots at each post"
          inputMode="numeric"
          selectTextOnFocus
          style={styles.slotCount}
          {...form.getFieldProps('slotsPerPost')}
        />
        <TeamField rota={rota} form={form} style={styles.team} />
      </Row>
      <SlotTimeFields form={form} />
    </FormSheet>
  );
}

export function RetimeSheet({ rota, rows, onStage, onClose }) {
  const form = useRetimeForm({ rows, onStage });
  const hasMixedTimes = rows.some(
    ({ start, end }) => start !== rows[0].start || end !== rows[0].end,
  );
  const effectText = rows.some((row) => row.hasStarted)
    ? 'All will get the times below, but those under way keep their start unless you change it.'
    : 'All will get the times below.';
  return (
    <FormSheet
      form={form}
      title="Change times"
      subtitle={describeRows(rows, rota)}
      submitLabel="Apply"
      onClose={onClose}
    >
      {hasMixedTimes && <Notice message={`These slots have different times now. ${effectText}`} />}
      <SlotTimeFields form={form} />
    </FormSheet>
  );
}

export function MoveSheet({ rota, rows, onStage, onClose }) {
  const form = useMoveForm({ rows, onStage });
  const postOptions = listActivePosts(rota).map(({ id, name, zoneName }) => ({
    value: id,
    label: name,
    description: zoneName,
  }));
  return (
    <FormSheet
      form={form}
      title="Move"
      subtitle={describeRows(rows, rota)}
      submitLabel="Apply"
      onClose={onClose}
    >
      <SelectField
        label="Post"
        placeholder="Leave as they are"
        options={postOptions}
        {...form.getFieldProps('postId')}
      />
      <TeamField rota={rota} form={form} placeholder="Leave as they are" />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  slotCount: { flexGrow: 1, flexBasis: 160 },
  team: { flexGrow: 1, flexBasis: 240 },
});
