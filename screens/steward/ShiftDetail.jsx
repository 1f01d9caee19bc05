import { Notice, Page } from '../../components/common';
import { ShiftBoundary } from '../../components/Shift';
import {
  AbsenceLink,
  ShiftActions,
  ShiftFacts,
  ShiftStatusPanel,
} from '../../components/ShiftDetail';
import { useShiftDetail } from '../../hooks/steward/useShiftDetail';

export function ShiftDetail({ route }) {
  const { shiftId } = route.params;
  const { query, now, shift, changes } = useShiftDetail(shiftId);
  return (
    <Page title="Shift" subtitle={shift?.eventName}>
      <ShiftBoundary query={query} shift={shift}>
        {() => (
          <>
            {changes.length > 0 && (
              <Notice tone="caution" title="This shift has changed" message={changes.join('\n')} />
            )}
            <ShiftStatusPanel shift={shift} now={now} />
            <ShiftActions shiftId={shiftId} />
            <ShiftFacts shift={shift} />
            <AbsenceLink shift={shift} now={now} />
          </>
        )}
      </ShiftBoundary>
    </Page>
  );
}
