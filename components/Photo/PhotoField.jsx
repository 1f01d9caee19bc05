import { useCameraAccess } from '../../hooks/common/useCameraAccess';
import { usePhotoPicker } from '../../hooks/steward/usePhotoPicker';
import { Button, Column, FieldFrame, Notice, Row } from '../common';
import { CameraModal } from './CameraModal';
import { StoredPhoto } from './StoredPhoto';

function PhotoPickerButton({ onPicked }) {
  const picker = usePhotoPicker(onPicked);
  return (
    <>
      <Button
        label="Choose a picture"
        icon="image-outline"
        tone="brand"
        isBusy={picker.isRunning}
        onPress={picker.runTask}
      />
      <Notice tone="danger" message={picker.error?.message} />
    </>
  );
}

/**
 * `value` is the id of a locally stored photo, or null. Nothing is uploaded until the form passes it
 * to useEnqueueUpload. `onCameraUnavailable` runs if the camera is denied or missing. `allowsFile`
 * also offers the document picker.
 */
export function PhotoField({
  label,
  isOptional,
  allowsFile,
  value,
  onChange,
  onCameraUnavailable,
  facing = 'back',
  ...frameProps
}) {
  const { status, openCamera, closeCamera, markUnavailable } = useCameraAccess(onCameraUnavailable);

  function handleCaptured(fileId) {
    closeCamera();
    onChange(fileId);
  }

  return (
    <FieldFrame label={isOptional ? `${label} (optional)` : label} {...frameProps}>
      {status === 'unavailable' && (
        <Notice
          tone="caution"
          title="Tabard can’t use the camera"
          message="You can carry on without a photo. To add one, allow the camera in your settings."
        />
      )}
      {value ? (
        <>
          <StoredPhoto fileId={value} label={label} contentFit="contain" />
          <Row gap="sm">
            <Column flex={1}>
              <Button label="Retake" icon="camera-outline" tone="brand" onPress={openCamera} />
            </Column>
            <Column flex={1}>
              <Button
                label="Remove"
                aria-label="Remove photo"
                icon="trash-outline"
                tone="danger"
                onPress={() => onChange(null)}
              />
            </Column>
          </Row>
        </>
      ) : (
        <Button label="Take a photo" icon="camera-outline" tone="brand" onPress={openCamera} />
      )}
      {allowsFile && <PhotoPickerButton onPicked={onChange} />}
      {status === 'open' && (
        <CameraModal
          title={label}
          facing={facing}
          onCaptured={handleCaptured}
          onUnavailable={markUnavailable}
          onClose={closeCamera}
        />
      )}
    </FieldFrame>
  );
}
