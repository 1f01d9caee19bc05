import { createExportFixture } from './exportFixture.js';
import { toEventInstant } from './fixtures.js';

export const EXPIRED_ISSUE_DATE = '2022-01-10';
/** The certificate's last valid day is EVENT_DATE. */
export const LAST_DAY_ISSUE_DATE = '2024-07-10';
export const VALID_ISSUE_DATE = '2027-01-10';

/**
 * Extends createExportFixture. The steward is booked on Gate 4, which requires no licence, and
 * holds a certificate issued on `issuedOn` of the type that the critical Gate 5 requires.
 */
export async function createLicensedPostFixture(server, issuedOn) {
  const fixture = await createExportFixture(server);
  const { admin, steward, otherPost } = fixture;
  const type = await admin.ok.post('/certificate-types', { name: 'SIA', validityMonths: 36 });
  await admin.ok.patch(`/posts/${otherPost.id}`, { requiredTypeIds: [type.id], critical: true });
  const addCertificate = (fields) =>
    steward.ok.postFieldWrite('/certificates', { typeId: type.id, ...fields });
  const certificate = await addCertificate({ number: '111', issuedOn });
  let shift = await fixture.saveShift();

  // Each function below first sets the clock to the London `time`.

  const recordAction = (action, time, body) => fixture.recordAttendance(shift, action, time, body);

  async function moveSteward(post, time, dayOffset) {
    server.setTime(toEventInstant(time, dayOffset));
    shift = await fixture.saveShift({ ...shift, postId: post.id });
  }

  function renewCertificate(time, fields) {
    server.setTime(toEventInstant(time));
    return addCertificate({ number: '222', issuedOn: VALID_ISSUE_DATE, ...fields });
  }

  function rejectCertificate(time) {
    server.setTime(toEventInstant(time));
    const review = { review: 'rejected', note: 'Not on the register' };
    return admin.ok.post(`/certificates/${certificate.id}/review`, review);
  }

  function requireLicence(post, time) {
    server.setTime(toEventInstant(time));
    return admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [type.id] });
  }

  return {
    ...fixture,
    recordAction,
    moveSteward,
    renewCertificate,
    rejectCertificate,
    requireLicence,
  };
}
