import { Chip, EmptyMessage, Page } from '../../components/common';
import { StoredPdf } from '../../components/Pdf';
import { ShiftBoundary } from '../../components/Shift';
import { useShiftBriefing } from '../../hooks/steward/useShiftBriefing';

export function ShiftBriefing({ route }) {
  const { query, shift, statusText } = useShiftBriefing(route.params.shiftId);

  function renderDocument() {
    if (shift.briefingFileId) return <StoredPdf fileId={shift.briefingFileId} />;
    return (
      <EmptyMessage
        icon="document-outline"
        title="No briefing PDF yet"
        message="It appears here if control adds one. Your captain will brief you on the day."
      />
    );
  }

  return (
    <Page
      title="Briefing"
      subtitle={shift?.eventName}
      actions={shift && <Chip label={statusText} tone={shift.briefedAt ? 'good' : 'neutral'} />}
      scrolls={false}
    >
      <ShiftBoundary query={query} shift={shift}>
        {renderDocument}
      </ShiftBoundary>
    </Page>
  );
}
