import { useRef } from 'react';
import { Column, Heading, Notice, Page, Segments, StyledText } from '../../components/common';
import { FileCheckPanel, SealCheckPanel } from '../../components/ExportCheck';
import { useExportCheck } from '../../hooks/control/useExportCheck';

const MODE_OPTIONS = [
  { value: 'file', label: 'A file' },
  { value: 'seal', label: 'A seal' },
];

export function ExportCheck() {
  const { mode, selectMode, fileTask, sealForm, submitSeal, result } = useExportCheck();
  const scrollRef = useRef(null);
  const scrollToResult = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  return (
    <Page title="Check an export" scrollRef={scrollRef}>
      <Segments
        label="What to check"
        isLabelHidden
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'file' ? (
        <FileCheckPanel task={fileTask} />
      ) : (
        <SealCheckPanel form={sealForm} onSubmit={submitSeal} />
      )}
      {result && (
        <Column onLayout={scrollToResult}>
          <Heading title="Result" subtitle={result.subject} />
          {result.findings.map((finding) => (
            <Notice key={finding.title} {...finding} />
          ))}
        </Column>
      )}
      <StyledText variant="support" color="second">
        A check shows whether anything has changed since it was sealed. It can’t show that an entry
        was true when it was made.
      </StyledText>
    </Page>
  );
}
