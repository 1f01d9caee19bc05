import { AddressBox, ConfirmTaskSheet } from '../../components/Accounts';
import {
  Button,
  EmptyMessage,
  ListItem,
  LoadingRows,
  Notice,
  Page,
  Panel,
  QueryBoundary,
} from '../../components/common';
import { useCalendarFeed } from '../../hooks/account/useCalendarFeed';

const CONFIRMATIONS = {
  reset: {
    title: 'Reset your address?',
    message: 'The old address stops working at once. You will need to subscribe to the new one.',
    confirmLabel: 'Yes, reset it',
  },
  stop: {
    title: 'Turn off your address?',
    message: 'Calendars that use it will stop updating. Remove it from them too.',
    confirmLabel: 'Yes, turn it off',
    tone: 'danger',
  },
};

function ActiveFeed({ feed }) {
  return (
    <>
      <Panel title="iPhone, Mac or Outlook" subtitle="Your calendar app asks you to confirm.">
        <Button
          label="Subscribe"
          icon="calendar-outline"
          size="large"
          onPress={feed.openCalendarApp}
        />
      </Panel>
      <Panel
        title="Android or Google Calendar"
        subtitle="On the Google Calendar website, choose Other calendars, then From URL, and paste this."
      >
        <AddressBox url={feed.feedUrl} />
      </Panel>
      <Notice message="Calendars can be hours behind, so check Tabard on the day. Keep the address private: anyone who has it can see your shifts." />
      <Panel isList>
        <ListItem
          icon="refresh"
          title="Reset address"
          subtitle="If someone else has seen it"
          onPress={() => feed.setActionToConfirm('reset')}
        />
        <ListItem
          icon="close-circle-outline"
          tone="danger"
          title="Turn off"
          onPress={() => feed.setActionToConfirm('stop')}
        />
      </Panel>
    </>
  );
}

function InactiveFeed({ creation }) {
  return (
    <>
      <Panel isList>
        <EmptyMessage
          icon="calendar-outline"
          title="Your shifts in your own calendar"
          message="Subscribe once with a private address, and new or changed shifts follow by themselves."
          action={{
            label: 'Get my address',
            isBusy: creation.isRunning,
            onPress: creation.runTask,
          }}
        />
      </Panel>
      <Notice tone="danger" message={creation.error?.message} />
    </>
  );
}

export function CalendarFeed() {
  const feed = useCalendarFeed();
  const { query, feedUrl, creation, actionToConfirm } = feed;

  function renderFeed() {
    if (query.data.isPending && !creation.isRunning) {
      return <Notice tone="caution" message="Your change takes effect once it has been sent." />;
    }
    return feedUrl ? <ActiveFeed feed={feed} /> : <InactiveFeed creation={creation} />;
  }

  return (
    <Page title="Calendar">
      <QueryBoundary query={query} placeholder={<LoadingRows rowCount={2} headerHeight={200} />}>
        {renderFeed}
      </QueryBoundary>
      {actionToConfirm && (
        <ConfirmTaskSheet
          {...CONFIRMATIONS[actionToConfirm]}
          onConfirm={feed.confirmAction}
          onClose={() => feed.setActionToConfirm(null)}
        />
      )}
    </Page>
  );
}
