import { EmptyMessage, Page } from '../../components/common';
import { StoredPdf } from '../../components/Pdf';
import { ShiftBoundary } from '../../components/Shift';
import { useOwnShift } from '../../hooks/steward/useOwnShift';

export function ShiftBriefing({ route }) {
  const { query, shift } = useOwnShift(route.params.shiftId);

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
    <Page title="Briefing" subtitle={shift?.eventName} scrolls={false}>
      <ShiftBoundary query={query} shift={shift}>
        {renderDocument}
      </ShiftBoundary>
    </Page>
  );
}
