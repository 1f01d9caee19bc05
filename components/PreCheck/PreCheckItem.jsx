import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { IconButton, Panel, Row, Segments, StyledText, TextField } from '../common';
import { PhotoField } from '../Photo';

const RESULT_OPTIONS = [
  { value: 'OK', label: 'OK', tone: 'good' },
  { value: 'Issue', label: 'Issue', tone: 'danger' },
];

/** The item at `index` of a usePreCheckForm `form`. */
export function PreCheckItem({ form, index }) {
  const { text, result, note, photoFileId } = form.values.results[index];
  const [isExpanded, setIsExpanded] = useState(false);
  const getFieldProps = (name) => form.getFieldProps(`results[${index}].${name}`);
  const isIssue = result === 'Issue';
  const showsDetails = isIssue || isExpanded || Boolean(note || photoFileId);

  return (
    <Panel>
      <StyledText variant="section">{text}</StyledText>
      {/* The button is always present, so that marking an item OK does not move the next one. */}
      <Row gap="sm" align="flex-start">
        <Segments
          label="Result"
          isLabelHidden
          options={RESULT_OPTIONS}
          style={styles.segments}
          {...getFieldProps('result')}
        />
        <IconButton
          label="Add a note or photo"
          icon="create-outline"
          tone="brand"
          disabled={showsDetails}
          onPress={() => setIsExpanded(true)}
          style={styles.noteButton}
        />
      </Row>
      {showsDetails && (
        <>
          <TextField
            label={isIssue ? 'What is the issue?' : 'Note (optional)'}
            multiline
            onFocus={() => setIsExpanded(true)}
            {...getFieldProps('note')}
          />
          <PhotoField label="Photo" isOptional {...getFieldProps('photoFileId')} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ segments: { flex: 1 }, noteButton: { marginTop: GAP.xs } });
