import { StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/common/useIsWide';
import { LoadingRows, Page, QueryBoundary } from '../common';
import { EventSelector } from './EventSelector';
import { NoEventMessage } from './NoEventMessage';

/**
 * The Page of a screen about one event. `selection` is the result of useSelectedEvent. Calls
 * `renderEvent(event)` once `query` has data. `children` are the screen's sheets.
 */
export function EventPage({
  selection,
  query = selection.query,
  renderEvent,
  actions,
  scrolls = false,
  children,
  ...pageProps
}) {
  const isWide = useIsWide();
  const hasEvents = selection.events.length + selection.pastCount > 0;
  const headerActions = (
    <>
      {hasEvents && isWide && <EventSelector selection={selection} style={styles.headerSelector} />}
      {actions}
    </>
  );
  return (
    <Page isFullWidth scrolls={scrolls} actions={headerActions} {...pageProps}>
      {hasEvents && !isWide && <EventSelector selection={selection} />}
      <QueryBoundary
        query={selection.event ? query : selection.query}
        placeholder={<LoadingRows headerHeight={76} />}
      >
        {() =>
          selection.event ? renderEvent(selection.event) : <NoEventMessage hasEvents={hasEvents} />
        }
      </QueryBoundary>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ headerSelector: { maxWidth: '42%' } });
