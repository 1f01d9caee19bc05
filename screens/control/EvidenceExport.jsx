import { Figures, Grid } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { ExportHistory, ExportOption, SealPanel } from '../../components/Exports';
import { useEvidenceExport } from '../../hooks/control/useEvidenceExport';
import { EXPORT_KINDS } from '../../rules/exports';

export function EvidenceExport({ navigation }) {
  const { selection, query, summary, evidenceDownload, reportDownload } = useEvidenceExport();

  function renderExports() {
    const figures = [
      { label: 'Entries', value: summary.entryCount },
      { label: 'Pre-checks', value: summary.preCheckCount },
      { label: 'Concerns', value: summary.concernCount },
    ];
    return (
      <>
        <Figures figures={figures} />
        <Grid minColumnWidth={480}>
          <ExportOption
            icon="grid-outline"
            title={EXPORT_KINDS.evidence.label}
            description="Every entry in time order: who was on which post, with which licence, and what was reported. Opens in Excel."
            buttonLabel="Export CSV"
            download={evidenceDownload}
          />
          <ExportOption
            icon="document-text-outline"
            title={EXPORT_KINDS.report.label}
            description="For a licensing officer: sign-off, staffing by post, briefings, checks, and each concern with its photo and pin."
            buttonLabel="Export PDF"
            download={reportDownload}
          />
          <SealPanel summary={summary} onCheck={() => navigation.navigate('ExportCheck')} />
          <ExportHistory items={summary.recentExports} />
        </Grid>
      </>
    );
  }

  return (
    <EventPage
      title="Evidence Export"
      scrolls
      selection={selection}
      query={query}
      renderEvent={renderExports}
    />
  );
}
