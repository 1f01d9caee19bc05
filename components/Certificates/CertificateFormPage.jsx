import { getCertificateStatus } from '../../rules/licences';
import { formatExpiry, getStateChip } from '../../utils/certificates';
import { formatCount } from '../../utils/text';
import {
  DateField,
  Notice,
  Page,
  Panel,
  QueryBoundary,
  SelectField,
  FormSubmit,
  SwitchField,
  TextField,
} from '../common';
import { PhotoField } from '../Photo';

const FIELD_ORDER = ['userId', 'typeId', 'number', 'issuedOn', 'expiresOn', 'imageFileId'];

const toTypeOption = ({ id, name, validityMonths }) => ({
  value: id,
  label: name,
  description: validityMonths ? `Lasts ${formatCount(validityMonths, 'month')}` : 'Doesn’t expire',
});

function DateFields({ form }) {
  const { type, expiresOn, today, values } = form;
  return (
    <>
      <DateField label="Issue date" maxDate={today} {...form.getFieldProps('issuedOn')} />
      {expiresOn !== undefined && (
        <Notice
          tone={getStateChip(getCertificateStatus({ expiresOn }, today)).tone}
          title={formatExpiry(expiresOn, today)}
        />
      )}
      {(type?.allowOverride || values.isExpiryOverridden) && (
        <SwitchField
          label="The document shows another expiry"
          value={values.isExpiryOverridden}
          onChange={form.setExpiryOverridden}
        />
      )}
      {values.isExpiryOverridden && (
        <DateField label="Expiry date" {...form.getFieldProps('expiresOn')} />
      )}
    </>
  );
}

/** `form` is the result of useCertificateForm. `children` are extra fields, shown first. */
export function CertificateFormPage({ form, allowsFile, children }) {
  // Repeated in the footer because the field itself may be scrolled out of view.
  const firstError = FIELD_ORDER.map((path) => form.errors[path]).find(Boolean);
  const footer = (
    <FormSubmit form={form} label="Save certificate" error={form.formError ?? firstError} />
  );

  return (
    <Page title="Add a certificate" footer={form.query.data && footer}>
      <QueryBoundary query={form.query}>
        {() => (
          <>
            <Panel title="Details">
              {children}
              <SelectField
                label="Type"
                options={form.types.map(toTypeOption)}
                emptyMessage="Control hasn’t set up any certificate types."
                {...form.getFieldProps('typeId')}
                onChange={form.selectType}
              />
              <TextField
                label="Number (if it has one)"
                autoCapitalize="characters"
                autoCorrect={false}
                {...form.getFieldProps('number')}
              />
              <DateFields form={form} />
            </Panel>
            <Panel title="Document">
              <PhotoField
                label="Photo of the document"
                allowsFile={allowsFile}
                isOptional={!form.isPhotoRequired}
                onCameraUnavailable={form.markCameraUnavailable}
                {...form.getFieldProps('imageFileId')}
              />
            </Panel>
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
