import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import {
  describeImportChange,
  describeImportResult,
  IMPORT_OUTCOMES,
} from '../../utils/staffImport';
import { formatCount, joinParts } from '../../utils/text';
import {
  Button,
  Chip,
  Column,
  Figures,
  ListItem,
  Notice,
  Panel,
  PanelSegment,
  VirtualList,
} from '../common';
import { ImportOptions } from './ImportOptions';

const describeIgnoredParts = ({ ignoredColumns, ignoredSheets }) =>
  joinParts(
    ignoredColumns.length > 0 && `Columns ignored: ${ignoredColumns.join(', ')}`,
    ignoredSheets.length > 0 && `Sheets ignored: ${ignoredSheets.join(', ')}`,
  );

function PreviewSummary({ staffImport }) {
  const { draft, outcomeFilter, setOutcomeFilter, chooseFile } = staffImport;
  const { created, updated, unchanged, problems } = draft.report;

  const buildFigure = (outcome, value) => ({
    ...IMPORT_OUTCOMES[outcome],
    value,
    isSelected: outcomeFilter === outcome,
    onPress: () => setOutcomeFilter(outcomeFilter === outcome ? null : outcome),
  });
  const figures = [
    buildFigure('created', created),
    buildFigure('updated', updated),
    { ...buildFigure('problem', problems.length), label: 'Problems' },
    { label: 'Unchanged', value: unchanged },
  ];

  return (
    <>
      <Panel isList>
        <ListItem
          icon="document-outline"
          title={draft.file.name}
          subtitle={describeIgnoredParts(draft.report)}
          trailing={<Button label="Change" tone="brand" size="small" onPress={chooseFile} />}
        />
      </Panel>
      <ImportOptions staffImport={staffImport} />
      <Figures figures={figures} />
    </>
  );
}

function SavedSummary({ staffImport: { draft, chooseFile } }) {
  const { report, invite } = draft;
  const { created, problems } = report;
  const invitationMessage = invite
    ? 'Invitations are on their way.'
    : 'No invitations were sent. Send them from Accounts when you are ready.';
  return (
    <>
      <Notice
        tone="good"
        title={describeImportResult(report)}
        message={created > 0 ? invitationMessage : null}
      />
      {problems.length > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(problems.length, 'row')} left out`}
          message="Correct the file and import it again. Nobody is added twice."
        >
          <Column align="flex-start" style={styles.noticeAction}>
            <Button label="Choose the corrected file" size="small" onPress={chooseFile} />
          </Column>
        </Notice>
      )}
    </>
  );
}

function ReportRow({ item }) {
  const textProps =
    item.outcome === 'problem'
      ? { title: `Row ${item.row}`, subtitle: item.message }
      : { title: item.name, subtitle: describeImportChange(item) };
  return <ListItem {...textProps} trailing={<Chip {...IMPORT_OUTCOMES[item.outcome]} />} />;
}

export function ImportReport({ staffImport }) {
  const { draft, rows } = staffImport;
  return (
    <VirtualList
      // Remounts after a save, so that the result is scrolled into view.
      key={draft.isSaved ? 'result' : 'preview'}
      data={rows}
      header={
        <Column style={styles.header}>
          {draft.isSaved ? (
            <SavedSummary staffImport={staffImport} />
          ) : (
            <PreviewSummary staffImport={staffImport} />
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <PanelSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ReportRow item={item} />
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: GAP.md },
  noticeAction: { paddingTop: GAP.xs },
});
