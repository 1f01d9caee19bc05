import { useRecordForm } from '../../hooks/data/useRecordForm';
import { postSchema } from '../../rules/schemas/venues';
import { FieldFrame, FormSheet, TextField } from '../common';
import { PlanView } from '../Plan';

export function PostSheet({ post, floor, onClose }) {
  const form = useRecordForm({
    kind: 'savePost',
    entityLabel: 'Post',
    schema: postSchema,
    initialValues: post,
    onSaved: onClose,
  });
  const { x, y } = form.values;

  function setPosition(point) {
    form.setValue('x', point.x);
    form.setValue('y', point.y);
  }

  return (
    <FormSheet form={form} title={post.id ? 'Edit post' : 'New post'} onClose={onClose}>
      <TextField label="Post name" placeholder="Gate 4" {...form.getFieldProps('name')} />
      <FieldFrame label="Position" error={form.errors.x}>
        <PlanView
          floor={floor}
          caption="Tap the plan to place the post."
          pins={x === null ? [] : [{ id: 'post', x, y, label: 'This post' }]}
          onPressPlan={setPosition}
          style={{ height: 300 }}
        />
      </FieldFrame>
    </FormSheet>
  );
}
