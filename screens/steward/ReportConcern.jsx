import { Button, Notice, Page } from '../../components/common';
import { OwnConcernPanel } from '../../components/Concern';
import { ConcernFormPage } from '../../components/ConcernForm';
import { useReportConcern } from '../../hooks/steward/useReportConcern';

export function ReportConcern({ navigation }) {
  const { defaults, submittedConcern, setSubmittedId } = useReportConcern();
  const openMyReports = () => navigation.navigate('MyReports');
  const pageProps = {
    title: 'Report Concern',
    actions: <Button label="My Reports" tone="brand" size="small" onPress={openMyReports} />,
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
