import { Button } from '../../components/common';
import { ConcernFormPage } from '../../components/ConcernForm';
import { useReportDefaults } from '../../hooks/concerns/useReportDefaults';

export function ReportConcern({ navigation }) {
  const defaults = useReportDefaults();
  const openMyReports = () => navigation.navigate('MyReports');
  return (
    <ConcernFormPage
      title="Report Concern"
      actions={<Button label="My Reports" tone="brand" size="small" onPress={openMyReports} />}
      defaults={defaults}
      source="app"
      onSubmitted={openMyReports}
    />
  );
}
