import { useEffect, useEffectEvent, useState } from 'react';
import { findNearestPost } from '../../rules/concerns';
import { concernSchema } from '../../rules/schemas/concerns';
import { validateSchema } from '../../rules/schemas/validate';
import { playSuccessHaptic } from '../../services/device/haptics';
import { NO_PIN } from '../../utils/concernLocation';
import { listFloorPosts } from '../../utils/venues';
import { useSchemaForm } from '../common/useSchemaForm';
import { useEnqueueUpload } from '../data/useEnqueueUpload';
import { useSubmitAction } from '../data/useSubmitAction';

const ACTION_KIND_BY_SOURCE = { app: 'reportConcern', radio: 'logRadioConcern' };
const EMPTY_FIELDS = {
  category: null,
  description: '',
  urgent: false,
  photoFileId: null,
  callerName: '',
};

function findInvalidSection(values) {
  const { errors } = validateSchema(concernSchema, values);
  if (!errors) return null;
  if (errors.category) return 'category';
  return errors.description || errors.callerName ? 'description' : 'location';
}

/**
 * `defaults` is a useReportDefaults result. `source` is "app" or "radio". `isRecentlyEdited` means
 * that `onEdit` ran shortly before this mount, so the draft is one that the user is still writing.
 */
export function useConcernForm({
  defaults,
  source,
  isRecentlyEdited,
  onEdit,
  onInvalidSection,
  onSubmitted,
}) {
  const submitAction = useSubmitAction();
  const enqueueUpload = useEnqueueUpload();
  const { events, eventId, getFloors, getInitialPin } = defaults;
  const defaultLocation = { eventId, ...getInitialPin(eventId) };
  const form = useSchemaForm({
    schema: concernSchema,
    initialValues: { ...EMPTY_FIELDS, source, ...defaultLocation },
    draftKey: `concern.${source}`,
    onSubmit: submitConcern,
  });
  const { values } = form;
  // A restored draft keeps its event and pin, which would misplace a new report typed over it.
  const [needsDraftChoice, setNeedsDraftChoice] = useState(
    () =>
      !isRecentlyEdited &&
      Object.entries(defaultLocation).some(([field, value]) => values[field] !== value),
  );

  const [mountedValues] = useState(values);
  const reportEdit = useEffectEvent(onEdit);
  useEffect(() => {
    if (values !== mountedValues) reportEdit();
  }, [values, mountedValues]);

  function resolveLocation(fields) {
    const floors = getFloors(fields.eventId);
    const floor = floors.find(({ id }) => id === fields.floorId) ?? floors[0];
    const hasPin = floor?.id === fields.floorId && fields.x != null;
    const nearestPost = hasPin ? findNearestPost(listFloorPosts(floor), fields, floor) : undefined;
    const event = events.find(({ id }) => id === fields.eventId);
    return { event, floors, floor, hasPin, nearestPost };
  }

  async function submitConcern(fields) {
    const { event, floor, nearestPost } = resolveLocation(fields);
    const displayFields = {
      eventName: event.name,
      floorLabel: floor.label,
      planWidthPx: floor.widthPx,
      planHeightPx: floor.heightPx,
      postName: nearestPost?.name,
    };
    const title = `${fields.urgent ? 'Urgent concern' : 'Concern'}: ${fields.category}`;
    await enqueueUpload(fields.photoFileId, { summary: { title: 'Photo', detail: title } });
    const { id } = await submitAction(
      ACTION_KIND_BY_SOURCE[source],
      { fields: { ...fields, planFileId: floor.planFileId }, displayFields },
      { summary: { title, detail: fields.description }, successMessage: 'Report saved' },
    );
    playSuccessHaptic();
    onSubmitted({ eventId: fields.eventId, concernId: id });
  }

  function setValues(changes) {
    for (const [path, value] of Object.entries(changes)) form.setValue(path, value);
  }

  function selectFloor(floorId) {
    if (floorId === values.floorId) return;
    const initialPin = getInitialPin(values.eventId);
    setValues(initialPin.floorId === floorId ? initialPin : { ...NO_PIN, floorId });
  }

  function selectEvent(newEventId) {
    if (newEventId === values.eventId) return;
    setValues({ eventId: newEventId, ...getInitialPin(newEventId) });
  }

  function submitForm() {
    const invalidSection = findInvalidSection(values);
    if (invalidSection) onInvalidSection(invalidSection);
    return form.submitForm();
  }

  const keepDraft = () => setNeedsDraftChoice(false);

  function discardDraft() {
    form.resetForm();
    setNeedsDraftChoice(false);
  }

  return {
    form: { ...form, submitForm },
    draftChoice: needsDraftChoice ? { keepDraft, discardDraft } : null,
    location: {
      ...resolveLocation(values),
      events,
      selectEvent,
      selectFloor,
      placePin: ({ floorId, x, y }) => setValues({ floorId, x, y }),
    },
  };
}
