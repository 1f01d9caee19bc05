import { EmptyMessage, Notice, Page, Panel } from '../../components/common';
import { PreCheckFormPage } from '../../components/PreCheck';
import { ShiftBoundary } from '../../components/Shift';
import { usePreCheck } from '../../hooks/steward/usePreCheck';
import { formatTimeRelativeTo } from '../../rules/time';
import { joinParts } from '../../utils/text';

export function PreCheck({ route }) {
  const { query, now, shift, template, draftKey, isFormOpen, setIsRepeating } = usePreCheck(
    route.params.shiftId,
  );
  const pageProps = { title: 'Pre-check', subtitle: joinParts(shift?.postName, shift?.zoneName) };

  if (isFormOpen) {
    return (
      <PreCheckFormPage
        {...pageProps}
        // Remounting gives an untouched form the new items. A started one reloads its draft.
        key={JSON.stringify([draftKey, template.items])}
        shift={shift}
        template={template}
        draftKey={draftKey}
        onSubmitted={() => setIsRepeating(false)}
      />
    );
  }

  function renderStatus() {
    if (!template) {
      return (
        <EmptyMessage
          icon="clipboard-outline"
          title="This post has no checklist"
          message="If you see something wrong, report it from the Report tab."
        />
      );
    }
    return (
      <Panel>
        <EmptyMessage
          icon="checkmark-circle-outline"
          tone="good"
          title={`Pre-check done, ${formatTimeRelativeTo(shift.preCheckedAt, now)}`}
          message="Check again whenever you need to, such as before the crowd leaves."
          action={{ label: 'Check again', tone: 'brand', onPress: () => setIsRepeating(true) }}
        />
        {shift.isPreCheckPending && (
          <Notice
            tone="caution"
            icon="radio-outline"
            message="Control has not got this yet. If you found something urgent, use your radio."
          />
        )}
      </Panel>
    );
  }

  return (
    <Page {...pageProps}>
      <ShiftBoundary query={query} shift={shift}>
        {renderStatus}
      </ShiftBoundary>
    </Page>
  );
}
