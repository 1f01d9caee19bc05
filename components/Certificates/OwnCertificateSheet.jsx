import { useCertificateRemoval } from '../../hooks/steward/useMyCertificates';
import { Button, ConfirmFooter, Sheet } from '../common';
import { CertificateDetails } from './CertificateDetails';

export function OwnCertificateSheet({ certificate, today, onClose }) {
  const removal = useCertificateRemoval(certificate);
  const footer = removal.isConfirming ? (
    <ConfirmFooter
      message="Remove this certificate? Do this if you entered it wrongly, then add it again."
      confirmLabel="Yes, remove it"
      cancelLabel="Keep it"
      isBusy={removal.isRunning}
      error={removal.error?.message}
      onConfirm={removal.runTask}
      onCancel={() => removal.setIsConfirming(false)}
    />
  ) : (
    <Button
      label="Remove"
      icon="trash-outline"
      tone="danger"
      onPress={() => removal.setIsConfirming(true)}
    />
  );
  return (
    <Sheet
      title={certificate.typeName}
      footer={certificate.review === 'unchecked' && footer}
      onClose={onClose}
    >
      <CertificateDetails certificate={certificate} today={today} />
    </Sheet>
  );
}
