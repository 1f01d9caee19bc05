import { Button, IconButton, Notice, Page } from '../../components/common';
import { OwnConcernPanel } from '../../components/Concern';
import { ConcernFormPage } from '../../components/ConcernForm';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useReportConcern } from '../../hooks/steward/useReportConcern';

/** With large text, a labelled button would wrap the title and leave little room for the form. */
function MyReportsButton({ onPress }) {
  const props = { label: 'My Reports', tone: 'brand', onPress };
  return useIsNarrow() ? <IconButton icon="list" {...props} /> : <Button size="small" {...props} />;
}

export function ReportConcern({ navigation }) {
  const { defaults, submittedConcern, setSubmittedId } = useReportConcern();
  const openMyReports = () => navigation.navigate('MyReports');
  const pageProps = {
    title: 'Report Concern',
    actions: <MyReportsButton onPress={openMyReports} />,
  };

  if (!submittedConcern) {
    return (
      <ConcernFormPage
        {...pageProps}
        defaults={defaults}
        source="app"
        onSubmitted={({ concernId }) => setSubmittedId(concernId)}
      />
    );
  }

  const { id, eventId, status, isPending } = submittedConcern;
  return (
    <Page {...pageProps} subtitle={submittedConcern.eventName}>
      {status === 'open' && !isPending && (
        <Notice
          tone="good"
          title="Control has your report"
          message="Their answer will show here and in My Reports."
        />
      )}
      <OwnConcernPanel
        concern={submittedConcern}
        onPress={() => navigation.navigate('ConcernDetail', { eventId, concernId: id })}
      />
      <Button label="Report something else" icon="add" onPress={() => setSubmittedId(null)} />
    </Page>
  );
}
