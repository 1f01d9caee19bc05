import { useCertificateRemoval } from '../../hooks/steward/useMyCertificates';
import { getCertificateState } from '../../utils/certificates';
import { Button, ConfirmFooter, Sheet } from '../common';
import { CertificateDetails } from './CertificateDetails';

/** `isCurrent` means that `certificate` is the user's best one of its type. */
export function OwnCertificateSheet({ certificate, isCurrent, today, onRenew, onClose }) {
  const removal = useCertificateRemoval(certificate);
  const needsRenewal = isCurrent && getCertificateState(certificate, today) !== 'valid';
  const canRemove = certificate.review === 'unchecked';

  function renderFooter() {
    if (!needsRenewal && !canRemove) return null;
    if (canRemove && removal.isConfirming) {
      return (
        <ConfirmFooter
          message="Remove this certificate? Do this if you entered it wrongly, then add it again."
          confirmLabel="Yes, remove it"
          cancelLabel="Keep it"
          isBusy={removal.isRunning}
          error={removal.error?.message}
          onConfirm={removal.runTask}
          onCancel={() => removal.setIsConfirming(false)}
        />
      );
    }
    return (
      <>
        {needsRenewal && <Button label="Add a new one" icon="add" onPress={onRenew} />}
        {canRemove && (
          <Button
            label="Remove"
            icon="trash-outline"
            tone="danger"
            onPress={() => removal.setIsConfirming(true)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet title={certificate.typeName} footer={renderFooter()} onClose={onClose}>
      <CertificateDetails certificate={certificate} today={today} />
    </Sheet>
  );
}
