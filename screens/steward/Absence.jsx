import {
  Button,
  EmptyMessage,
  ListItem,
  Notice,
  Page,
  Panel,
  FormSubmit,
  TextField,
} from '../../components/common';
import { ShiftBoundary } from '../../components/Shift';
import { QUEUED_MESSAGE } from '../../hooks/data/useSubmitAction';
import { useOwnAbsence } from '../../hooks/steward/useOwnAbsence';
import { formatDateTime } from '../../rules/time';
import { formatShiftTimes } from '../../rules/shiftText';
import { joinParts } from '../../utils/text';

const PENDING_NOTICE = {
  tone: 'caution',
  title: QUEUED_MESSAGE,
  message: 'Control has not got this yet. If your shift is soon, phone your captain too.',
};
const SENT_NOTICE = {
  tone: 'good',
  title: 'Control has been told',
  message: 'The shift stays on your list until they take you off it.',
};

function AbsenceStatus({ absence, withdrawal }) {
  return (
    <>
      <Notice {...(absence.isPending ? PENDING_NOTICE : SENT_NOTICE)} />
      <Panel isList>
        <ListItem
          icon="chatbox-outline"
          overline={joinParts('Your reason', formatDateTime(absence.reportedAt))}
          title={absence.reason}
        />
      </Panel>
      <Notice tone="danger" message={withdrawal.error?.message} />
      <Button
        label="I can make it after all"
        tone="brand"
        isBusy={withdrawal.isRunning}
        onPress={withdrawal.runTask}
      />
    </>
  );
}

export function Absence({ route }) {
  const { query, shift, hasEnded, absence, form, withdrawal } = useOwnAbsence(route.params.shiftId);
  const isFormShown = query.data && shift && !shift.removed && !hasEnded && !absence;

  function renderContent() {
    if (hasEnded) return <EmptyMessage icon="time-outline" title="This shift has already ended" />;
    return (
      <>
        <Panel isList>
          <ListItem
            icon="calendar-outline"
            title={formatShiftTimes(shift)}
            subtitle={joinParts(shift.postName, shift.venueName)}
          />
        </Panel>
        {absence ? (
          <AbsenceStatus absence={absence} withdrawal={withdrawal} />
        ) : (
          <Panel>
            <TextField
              label="Reason"
              hint="Control and your captain will see this. A few words are enough."
              multiline
              {...form.getFieldProps('reason')}
            />
          </Panel>
        )}
      </>
    );
  }

  const footer = isFormShown && <FormSubmit form={form} label="Tell control" />;

  return (
    <Page title="I can’t make it" subtitle={shift?.eventName} footer={footer}>
      <ShiftBoundary query={query} shift={shift}>
        {renderContent}
      </ShiftBoundary>
    </Page>
  );
}
