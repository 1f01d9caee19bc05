import { formatCount, toOptions } from '../../utils/text';
import { Panel, SelectField, SwitchField } from '../common';

const NO_TYPE_OPTION = { value: null, label: 'Don’t import certificates' };

export function ImportOptions({ staffImport }) {
  const { draft, isBusy, certificateTypes, selectCertificateType, setInvite } = staffImport;
  const { hasCertificates, created } = draft.report;
  if (!hasCertificates && created === 0) return null;
  return (
    <Panel>
      {hasCertificates && (
        <SelectField
          label="Certificate type"
          hint="This file has licence details. Choose their type to import them too."
          options={[NO_TYPE_OPTION, ...toOptions(certificateTypes)]}
          value={draft.certificateTypeId}
          disabled={isBusy}
          onChange={selectCertificateType}
        />
      )}
      {created > 0 && (
        <SwitchField
          label="Send invitations now"
          hint={`To ${formatCount(created, 'new person', 'new people')}. Or send them later from Accounts.`}
          value={draft.invite}
          disabled={isBusy}
          onChange={setInvite}
        />
      )}
    </Panel>
  );
}
