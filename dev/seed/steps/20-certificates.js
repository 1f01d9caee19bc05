import sharp from 'sharp';
import { addDaysToDate, addMonthsToDate, DAY_MS, getLondonDate } from '../../../rules/time.js';
import { TEST_LOGINS } from '../users.js';

const SIA_POST_NAMES = ['Gate 1', 'Gate 3', 'Away turnstiles'];

function renderDocument(user, type, number) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
      <rect width="100%" height="100%" fill="#F8F9FB"/>
      <rect width="100%" height="140" fill="#1B4FA8"/>
      <text x="48" y="88" font-size="48" fill="#FFFFFF">${type.name}</text>
      <text x="48" y="270" font-size="56" fill="#14284B">${user.name}</text>
      <text x="48" y="350" font-size="44" fill="#3B4A68">${number}</text>
      <text x="48" y="480" font-size="32" fill="#9AA8C2">SPECIMEN</text>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Without `remainingDays`, the certificate is a year old. Unchecked certificates get a photo. */
async function addCertificate(seed, user, type, { number, remainingDays, isUnchecked }) {
  const today = getLondonDate(Date.now());
  const issuedOn =
    remainingDays === undefined
      ? addMonthsToDate(today, -12)
      : addMonthsToDate(addDaysToDate(today, remainingDays), -type.validityMonths);
  const agent = await seed.getAgent(user.id);
  const hasPhoto = isUnchecked || user.email === TEST_LOGINS.steward;
  const image = hasPhoto
    ? await agent.ok.uploadFile(await renderDocument(user, type, number))
    : null;

  const certificate = { typeId: type.id, number, issuedOn, imageFileId: image?.id };
  const { id } = await agent.ok.postFieldWrite('/certificates', certificate);
  if (!isUnchecked) await seed.admin.ok.post(`/certificates/${id}/review`, { review: 'checked' });
}

function getSiaRemainingDays(tabardNumber) {
  if (tabardNumber % 13 === 0) return -3;
  if (tabardNumber % 11 === 0) return 8;
  return 200 + tabardNumber * 3;
}

/** Varies the certificates by tabard number. The test logins, numbers 1 and 101, are valid. */
async function addUserCertificates(seed, user, { levelTwoType, siaType, firstAidType }) {
  const tabardNumber = Number(user.tabardNumber);
  const serial = user.tabardNumber.padStart(4, '0');
  if (tabardNumber % 23 !== 0) {
    await addCertificate(seed, user, levelTwoType, { number: `SS2-${serial}` });
  }
  await addCertificate(seed, user, siaType, {
    number: `0000 0000 0000 ${serial}`,
    remainingDays: getSiaRemainingDays(tabardNumber),
    isUnchecked: tabardNumber % 12 === 0,
  });
  if (tabardNumber % 5 === 1) {
    const remainingDays = tabardNumber % 10 === 6 ? 400 : 100;
    await addCertificate(seed, user, firstAidType, { number: `FAW-${serial}`, remainingDays });
  }
}

export async function seedOrganisation(seed) {
  const { admin, users, posts } = seed;
  seed.setTime(Date.now() - 14 * DAY_MS);
  const { items } = await admin.ok.get('/certificate-types');
  const findType = (text) => items.find((type) => type.name.includes(text));
  const types = {
    levelTwoType: findType('Level 2'),
    siaType: findType('SIA'),
    firstAidType: findType('First Aid'),
  };

  await admin.ok.patch(`/certificate-types/${types.levelTwoType.id}`, { requiredForRole: true });
  for (const post of posts.filter(({ name }) => SIA_POST_NAMES.includes(name))) {
    await admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [types.siaType.id] });
  }
  const staff = users.filter((user) => user.role !== 'admin');
  await Promise.all(staff.map((user) => addUserCertificates(seed, user, types)));
}
