import { Page } from '../../components/common';
import { StoredPdf } from '../../components/Pdf';

export function BriefingDocument({ route }) {
  return (
    <Page title="Briefing PDF" scrolls={false}>
      <StoredPdf fileId={route.params.fileId} />
    </Page>
  );
}
