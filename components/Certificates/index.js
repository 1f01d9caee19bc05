export { CertificateDetails } from './CertificateDetails';
export { CertificateFormPage } from './CertificateFormPage';
export { CertificateItem, MissingCertificateItem } from './CertificateItem';
export { LicenceWarning } from './LicenceWarning';
export { OwnCertificateSheet } from './OwnCertificateSheet';
