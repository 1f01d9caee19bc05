import { useState } from 'react';
import { Button, Panel, Segments, StyledText, TextField } from '../common';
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
      <Segments
        label="Result"
        isLabelHidden
        options={RESULT_OPTIONS}
        {...getFieldProps('result')}
      />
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
      {result === 'OK' && !showsDetails && (
        <Button
          label="Add a note or photo"
          tone="brand"
          size="small"
          isPlain
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}
