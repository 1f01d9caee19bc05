import { useWindowDimensions } from 'react-native';
import { ScanResult } from '../../components/BadgeScan';
import { Button, EmptyMessage, LoadingRows, Page, QueryBoundary } from '../../components/common';
import { QrScanner } from '../../components/QrScanner';
import { useBadgeScan } from '../../hooks/captain/useBadgeScan';
import { joinParts } from '../../utils/text';

// The viewfinder takes the window height that the header, result and footer leave.
const RESERVED_HEIGHT = { withoutHolder: 420, withHolder: 610 };
const MIN_VIEWFINDER_HEIGHT = 150;

export function BadgeScan({ route }) {
  const scan = useBadgeScan(route.params.eventId);
  const { counts } = scan;
  const { width, height } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT[scan.row ? 'withHolder' : 'withoutHolder'];
  const viewfinderHeight = Math.max(MIN_VIEWFINDER_HEIGHT, Math.min(freeHeight, width));

  function renderFooter() {
    if (scan.canMarkArrived)
      return <Button label="Mark arrived" size="large" onPress={scan.confirmArrival} />;
    return (
      scan.canUndo && <Button label="Undo" icon="arrow-undo" tone="brand" onPress={scan.undoScan} />
    );
  }

  return (
    <Page
      title="Scan a badge"
      subtitle={joinParts(
        counts.all > 0 && `${counts.onPost} of ${counts.all} on post`,
        scan.eventName,
      )}
      footer={renderFooter()}
    >
      <QueryBoundary
        query={scan.query}
        placeholder={<LoadingRows headerHeight={viewfinderHeight} rowCount={1} />}
      >
        {() => (
          <QrScanner
            height={viewfinderHeight}
            deniedMessage="Allow it in Settings, or mark arrivals on the Team screen instead."
            onScan={scan.handleScan}
          >
            {scan.outcome ? (
              <ScanResult outcome={scan.outcome} row={scan.row} />
            ) : (
              <EmptyMessage
                icon="qr-code-outline"
                title="Ready for a badge"
                message="Ask each steward to open their badge and hold it up to the camera."
              />
            )}
          </QrScanner>
        )}
      </QueryBoundary>
    </Page>
  );
}
