import { useCertificateRemoval } from '../../hooks/certificates/useMyCertificates';
import { Button, ConfirmSheet, Sheet } from '../common';
import { CertificateDetails } from './CertificateDetails';

export function OwnCertificateSheet({ certificate, today, onClose }) {
  const removal = useCertificateRemoval(certificate);
  return (
    <Sheet title={certificate.typeName} onClose={onClose}>
      <CertificateDetails certificate={certificate} today={today} />
      {certificate.review === 'unchecked' && (
        <Button
          label="Remove"
          icon="trash-outline"
          tone="danger"
          onPress={() => removal.setIsConfirming(true)}
        />
      )}
      {removal.isConfirming && (
        <ConfirmSheet
          title="Remove this certificate?"
          message="Do this if you entered it wrongly. You can then add it again."
          confirmLabel="Yes, remove it"
          tone="danger"
          isBusy={removal.isRunning}
          error={removal.error?.message}
          onConfirm={removal.runTask}
          onCancel={() => removal.setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
