import { LIMITS, MEGABYTE } from '../../rules/limits';
import { formatCount } from '../../utils/text';
import { Button, Chip, Column, IconWell, ListItem, Notice, Panel, StyledText } from '../common';

const COLUMN_DESCRIPTIONS = [
  { title: 'Name', subtitle: 'Or “First name” and “Surname”', isRequired: true },
  { title: 'Email', subtitle: 'Matches people who already have an account', isRequired: true },
  { title: 'Role', subtitle: 'Steward, Captain, Supervisor or Control room' },
  { title: 'Mobile, Tabard number', subtitle: 'An empty cell keeps what is already saved' },
  { title: 'Licence number, Expiry date, Issue date', subtitle: 'Day first, like 31/01/2029' },
];

export function ImportInstructions({ staffImport }) {
  const { error, isBusy, chooseFile, templateDownload } = staffImport;
  return (
    <>
      <Panel>
        <Column align="center" gap="sm">
          <IconWell icon="people-outline" size={56} />
          <StyledText variant="section" isCentred>
            Use the list you already keep
          </StyledText>
          <StyledText color="second" isCentred>
            Excel (.xlsx) or CSV, up to {formatCount(LIMITS.staffListRows, 'row')} and{' '}
            {LIMITS.staffListBytes / MEGABYTE}&nbsp;MB. You see a preview before anything is saved.
          </StyledText>
        </Column>
        <Notice tone="danger" message={error?.message} />
        <Column gap="sm">
          <Button
            label="Choose a file"
            icon="document-outline"
            size="large"
            isBusy={isBusy}
            onPress={chooseFile}
          />
          <Button
            label="Download a template"
            icon="download-outline"
            tone="brand"
            isPlain
            isBusy={templateDownload.isRunning}
            onPress={templateDownload.runTask}
          />
        </Column>
      </Panel>
      <Panel isList title="Columns" subtitle="In any order. Others are ignored.">
        {COLUMN_DESCRIPTIONS.map(({ isRequired, ...itemProps }) => (
          <ListItem
            key={itemProps.title}
            trailing={isRequired && <Chip label="Required" tone="brand" />}
            {...itemProps}
          />
        ))}
      </Panel>
    </>
  );
}
