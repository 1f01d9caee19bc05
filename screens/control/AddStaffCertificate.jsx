import { CertificateFormPage } from '../../components/Certificates';
import { SelectField } from '../../components/common';
import { useCertificateForm, useHolderOptions } from '../../hooks/steward/useCertificateForm';

export function AddStaffCertificate({ route }) {
  const form = useCertificateForm({ ...route.params, requiresPhoto: false });
  const holderOptions = useHolderOptions();
  return (
    <CertificateFormPage form={form} allowsFile>
      <SelectField label="Person" options={holderOptions} {...form.getFieldProps('userId')} />
    </CertificateFormPage>
  );
}
