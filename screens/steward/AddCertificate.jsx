import { CertificateFormPage } from '../../components/Certificates';
import { useCertificateForm } from '../../hooks/steward/useCertificateForm';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';

export function AddCertificate({ route }) {
  const userId = useCurrentUser().id;
  const form = useCertificateForm({ userId, typeId: route.params?.typeId, requiresPhoto: true });
  return <CertificateFormPage form={form} />;
}
