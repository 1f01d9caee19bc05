import { Button, Notice, Page } from '../../components/common';
import { ImportInstructions, ImportReport } from '../../components/StaffImport';
import { useStaffImport } from '../../hooks/control/useStaffImport';
import { formatCount } from '../../utils/text';

export function StaffImport({ navigation }) {
  const staffImport = useStaffImport();
  const { draft, error, isBusy, saveImport } = staffImport;

  if (!draft) {
    return (
      <Page title="Import staff">
        <ImportInstructions staffImport={staffImport} />
      </Page>
    );
  }

  function getButtonProps() {
    const changeCount = draft.report.created + draft.report.updated;
    if (draft.isSaved) return { label: 'Done', onPress: () => navigation.popTo('Accounts') };
    if (changeCount === 0) return { label: 'Nothing to import', disabled: true };
    return { label: `Import ${formatCount(changeCount, 'person', 'people')}`, onPress: saveImport };
  }

  const footer = (
    <>
      <Notice tone="danger" message={error?.message} />
      <Button size="large" isBusy={isBusy} disabled={isBusy} {...getButtonProps()} />
    </>
  );
  return (
    <Page
      title="Import staff"
      subtitle={draft.isSaved ? null : 'A preview. Nothing has been saved yet.'}
      scrolls={false}
      footer={footer}
    >
      <ImportReport staffImport={staffImport} />
    </Page>
  );
}
