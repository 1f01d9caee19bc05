import { LicenceWarning } from '../../components/Certificates';
import {
  Button,
  Column,
  EmptyMessage,
  LoadingRows,
  Page,
  QueryBoundary,
} from '../../components/common';
import { CurrentShiftPanel, ShiftDayList, UserGreeting } from '../../components/MyShifts';
import { useMyShifts } from '../../hooks/steward/useMyShifts';
import { isAdmin } from '../../rules/roles';

export function MyShifts({ navigation }) {
  const {
    query,
    now,
    user,
    currentShift,
    licenceWarning,
    upcomingDays,
    pastDays,
    hasPastShifts,
    showsPastShifts,
    togglePastShifts,
  } = useMyShifts();
  const emptyProps = isAdmin(user)
    ? {
        message: 'Events, the rota and the Live Board are under Control.',
        action: { label: 'Open Control', onPress: () => navigation.navigate('ControlHome') },
      }
    : {
        message: 'When control books you, your shifts appear here.',
        action: {
          label: 'Say when you can work',
          tone: 'brand',
          onPress: () => navigation.navigate('Availability'),
        },
      };

  return (
    <Page title="My Shifts" scrolls={false}>
      <ShiftDayList
        upcomingDays={upcomingDays}
        pastDays={pastDays}
        now={now}
        header={
          <Column>
            <UserGreeting user={user} now={now} />
            {currentShift && <CurrentShiftPanel shift={currentShift} now={now} />}
            {licenceWarning && <LicenceWarning {...licenceWarning} />}
          </Column>
        }
        empty={
          <QueryBoundary
            query={query}
            placeholder={<LoadingRows headerHeight={200} rowCount={3} hasTopMargin />}
          >
            {() => (
              <EmptyMessage icon="calendar-outline" title="No shifts booked yet." {...emptyProps} />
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
