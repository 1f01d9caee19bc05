import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/common/useIsWide';
import { useFitsTableAndPane } from '../../hooks/control/useFitsTableAndPane';
import { usePastBoard } from '../../hooks/control/useLookBack';
import { listPastRowChips } from '../../utils/lookBack';
import { Column, EmptyMessage, LoadingRows, QueryBoundary, Row, Segments } from '../common';
import { BoardList } from '../LiveBoard';
import { StaffingMap } from '../StaffingMap';
import { EventLog } from './EventLog';
import { PastReports } from './PastReports';
import { PastRowSheet } from './PastRowSheet';
import { TimeControl } from './TimeControl';

const WIDE_VIEW_OPTIONS = [
  { value: 'board', label: 'Board' },
  { value: 'map', label: 'Map' },
  { value: 'reports', label: 'Reports' },
];
const NARROW_VIEW_OPTIONS = [...WIDE_VIEW_OPTIONS, { value: 'log', label: 'Log' }];

export function PastBoard({ eventId, currentRows }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isTable = useFitsTableAndPane();
  const { query, isStale, timeControl, board, mapData, pastBoard } = usePastBoard(
    eventId,
    currentRows,
  );
  const [chosenView, setChosenView] = useState('board');
  const view = isWide && chosenView === 'log' ? 'board' : chosenView;

  const openConcern = ({ id }) => navigation.navigate('ConcernDetail', { eventId, concernId: id });
  const renderLog = () => (
    <EventLog eventId={eventId} at={pastBoard.at} onSelectTime={timeControl.onSelectTime} />
  );

  function renderView() {
    if (view === 'log') return renderLog();
    if (view === 'reports')
      return <PastReports pastBoard={pastBoard} onPressConcern={openConcern} />;
    if (board.rowCount === 0) {
      return (
        <EmptyMessage
          icon="time-outline"
          title="Nobody had been booked"
          message="Choose a later time."
        />
      );
    }
    if (view === 'map')
      return (
        <StaffingMap mapData={mapData} onPressConcern={openConcern} onPressRow={board.selectRow} />
      );
    return (
      <BoardList
        board={board}
        now={mapData.now}
        isTable={isTable}
        getExtraChips={listPastRowChips}
        onPressRow={board.selectRow}
      />
    );
  }

  const renderContent = () => (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={2}>
        <Segments
          label="View"
          isLabelHidden
          options={isWide ? WIDE_VIEW_OPTIONS : NARROW_VIEW_OPTIONS}
          value={view}
          onChange={setChosenView}
        />
        <Column aria-busy={isStale} flex={1} style={isStale && styles.stale}>
          {renderView()}
        </Column>
      </Column>
      {isWide && renderLog()}
    </Row>
  );

  // The views scroll themselves. The failure message must too, or large text hides its button.
  const content = (
    <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={76} />}>
      {renderContent}
    </QueryBoundary>
  );

  return (
    <>
      <TimeControl {...timeControl} />
      {query.data ? content : <ScrollView>{content}</ScrollView>}
      {board.selectedRow && (
        <PastRowSheet row={board.selectedRow} at={pastBoard.at} onClose={board.deselectRow} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.4 } });
