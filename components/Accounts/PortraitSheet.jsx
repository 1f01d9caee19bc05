import { useState } from 'react';
import { usePortraitForm } from '../../hooks/account/usePortraitForm';
import { Button, FormSheet, Notice } from '../common';
import { PhotoField } from '../Photo';

/** `canReplace` is for admins, who may also choose a file or remove the portrait. */
export function PortraitSheet({ user, canReplace, facing, onClose }) {
  const { form, removal } = usePortraitForm({ user, onSaved: onClose });
  // A queued change updates `user` before the sheet closes.
  const [hadPortrait] = useState(Boolean(user.photoUrl));
  return (
    <FormSheet
      form={form}
      title="Portrait"
      subtitle={user.name}
      submitLabel="Save portrait"
      onClose={onClose}
    >
      {!canReplace && (
        <Notice message="This goes on your badge. Once you save it, only control can replace it." />
      )}
      <PhotoField
        label="Badge photo"
        hint="Head and shoulders, facing the camera, in good light."
        facing={facing}
        allowsFile={canReplace}
        {...form.getFieldProps('photoFileId')}
      />
      {canReplace && hadPortrait && !form.isDirty && (
        <Button
          label="Remove it, so they can take another"
          tone="danger"
          isPlain
          isBusy={removal.isRunning}
          onPress={removal.runTask}
        />
      )}
      <Notice tone="danger" message={removal.error?.message} />
    </FormSheet>
  );
}
