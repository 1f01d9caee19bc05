export { CertificateDetails } from './CertificateDetails';
export { CertificateFormPage } from './CertificateFormPage';
export { CertificateItem, MissingCertificateItem } from './CertificateItem';
export { OwnCertificateSheet } from './OwnCertificateSheet';
