import {
  Button,
  Column,
  EmptyMessage,
  LoadingRows,
  Page,
  QueryBoundary,
} from '../../components/common';
import {
  CurrentShiftPanel,
  LicenceWarning,
  ShiftDayList,
  UserGreeting,
} from '../../components/MyShifts';
import { useMyShifts } from '../../hooks/steward/useMyShifts';

export function MyShifts() {
  const {
    query,
    now,
    user,
    currentShift,
    licenceWarning,
    days,
    hasPastShifts,
    showsPastShifts,
    togglePastShifts,
  } = useMyShifts();

  return (
    <Page title="My Shifts" scrolls={false}>
      <ShiftDayList
        days={days}
        now={now}
        header={
          <Column>
            <UserGreeting user={user} now={now} />
            {currentShift && <CurrentShiftPanel shift={currentShift} now={now} />}
            {licenceWarning && <LicenceWarning warning={licenceWarning} />}
          </Column>
        }
        empty={
          <QueryBoundary
            query={query}
            placeholder={<LoadingRows headerHeight={200} rowCount={3} hasTopMargin />}
          >
            {() => (
              <EmptyMessage
                icon="calendar-outline"
                title="No shifts booked yet."
                message="When control books you, your shifts appear here."
              />
            )}
          </QueryBoundary>
        }
        footer={
          hasPastShifts && (
            <Button
              label={showsPastShifts ? 'Hide the past week' : 'Show the past week'}
              tone="brand"
              isPlain
              onPress={togglePastShifts}
            />
          )
        }
      />
    </Page>
  );
}
