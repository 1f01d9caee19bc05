export { CertificateTypeSheet } from './CertificateTypeSheet';
