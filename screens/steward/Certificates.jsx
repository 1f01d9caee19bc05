import {
  CertificateItem,
  MissingCertificateItem,
  OwnCertificateSheet,
} from '../../components/Certificates';
import {
  Button,
  EmptyMessage,
  Page,
  Panel,
  PastRecordsFooter,
  QueryBoundary,
} from '../../components/common';
import { useMyCertificates } from '../../hooks/steward/useMyCertificates';

export function Certificates({ navigation }) {
  const { query, today, licences, past, formerCertificates, selectedCertificate, setSelectedId } =
    useMyCertificates();
  const openForm = (params) => navigation.navigate('AddCertificate', params);

  function renewSelectedCertificate() {
    setSelectedId(null);
    openForm({ typeId: selectedCertificate.typeId });
  }

  const renderCertificate = (certificate) => (
    <CertificateItem
      key={certificate.id}
      certificate={certificate}
      today={today}
      onPress={() => setSelectedId(certificate.id)}
    />
  );

  function renderLicence({ type, certificate }) {
    if (certificate) return renderCertificate(certificate);
    return (
      <MissingCertificateItem
        key={type.id}
        type={type}
        onPress={() => openForm({ typeId: type.id })}
      />
    );
  }

  const renderLists = () => (
    <>
      {licences.length > 0 ? (
        <Panel isList>{licences.map(renderLicence)}</Panel>
      ) : (
        <EmptyMessage
          icon="ribbon-outline"
          title="No certificates yet"
          message="Add your licences and training. Tabard reminds you before they expire."
        />
      )}
      {formerCertificates.length > 0 && (
        <Panel isList title="Other certificates">
          {formerCertificates.map(renderCertificate)}
        </Panel>
      )}
      <PastRecordsFooter past={past} subject="older certificates" />
    </>
  );

  return (
    <Page
      title="Certificates"
      footer={<Button label="Add a certificate" icon="add" size="large" onPress={openForm} />}
    >
      <QueryBoundary query={query}>{renderLists}</QueryBoundary>
      {selectedCertificate && (
        <OwnCertificateSheet
          certificate={selectedCertificate}
          isCurrent={!formerCertificates.includes(selectedCertificate)}
          today={today}
          onRenew={renewSelectedCertificate}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Page>
  );
}
