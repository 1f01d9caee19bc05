import { ApiError } from '../../http/errors.js';

export const getRelyingPartyId = ({ publicUrl }) => new URL(publicUrl).hostname;

function buildAndroidOrigin(fingerprint) {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** The options that bind a WebAuthn response to this server and its own phone apps. */
export function buildVerificationOptions(settings) {
  const { publicUrl, iosAppId, androidCertFingerprints = [] } = settings;
  const expectedRPID = getRelyingPartyId(settings);
  // iOS reports the relying party's origin without the port that PUBLIC_URL may have.
  const iosOrigins = iosAppId ? [`https://${expectedRPID}`] : [];
  return {
    expectedRPID,
    expectedOrigin: [publicUrl, ...iosOrigins, ...androidCertFingerprints.map(buildAndroidOrigin)],
    requireUserVerification: true,
  };
}

export function getAppleAssociation({ services }) {
  const { iosAppId } = services.settings;
  if (!iosAppId) throw new ApiError('not_found', 'IOS_APP_ID is not set.');
  return { webcredentials: { apps: [iosAppId] } };
}

export function getAndroidAssociation({ services }) {
  const { androidPackage, androidCertFingerprints = [] } = services.settings;
  if (androidCertFingerprints.length === 0) {
    throw new ApiError('not_found', 'ANDROID_CERT_FINGERPRINTS is not set.');
  }
  const relation = [
    'delegate_permission/common.handle_all_urls',
    'delegate_permission/common.get_login_creds',
  ];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation, target }];
}
