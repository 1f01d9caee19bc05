import { Page } from '../../components/common';
import { ExportButton } from '../../components/Exports';
import { HoursList, IncompleteShiftSheet } from '../../components/Hours';
import { useHours } from '../../hooks/control/useHours';

export function Hours() {
  const hours = useHours();
  const footer = hours.totals.personCount > 0 && (
    <ExportButton label="Export hours CSV" download={hours.download} />
  );
  return (
    <Page title="Hours" scrolls={false} footer={footer}>
      <HoursList hours={hours} />
      {hours.selectedShift && (
        <IncompleteShiftSheet shift={hours.selectedShift} onClose={hours.deselectShift} />
      )}
    </Page>
  );
}
