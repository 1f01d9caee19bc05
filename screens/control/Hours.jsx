import { ScrollView } from 'react-native';
import { Column, Page, Panel, Row } from '../../components/common';
import { ExportButton } from '../../components/Exports';
import { HoursList, HoursSummary, IncompleteShiftSheet } from '../../components/Hours';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useHours } from '../../hooks/control/useHours';

export function Hours() {
  const hours = useHours();
  const isWide = useIsWide();
  const summary = <HoursSummary hours={hours} />;
  const exportButton = hours.hasShifts && (
    <ExportButton label="Export hours CSV" download={hours.download} />
  );

  return (
    <Page title="Hours" isFullWidth scrolls={false} footer={!isWide && exportButton}>
      <Row flex={1} gap="lg" align="stretch">
        {isWide && (
          <Column flex={4}>
            <ScrollView>
              <Panel>
                {summary}
                {exportButton}
              </Panel>
            </ScrollView>
          </Column>
        )}
        <Column flex={5}>
          <HoursList hours={hours} header={!isWide && summary} />
        </Column>
      </Row>
      {hours.selectedShift && (
        <IncompleteShiftSheet shift={hours.selectedShift} onClose={hours.deselectShift} />
      )}
    </Page>
  );
}
