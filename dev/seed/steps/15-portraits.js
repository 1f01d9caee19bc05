import sharp from 'sharp';
import { TEST_LOGINS } from '../users.js';

const BACKGROUND_COLOURS = [
  '#C9D8EE',
  '#D5E6DC',
  '#EADFCB',
  '#DDD5EA',
  '#D3DADF',
  '#EBD5D2',
  '#CBE3E8',
];
const SKIN_COLOURS = ['#C68E62', '#F3CDB0', '#8D5B3C', '#E5B591', '#66412B'];
const HAIR_COLOURS = ['#221B18', '#5A3A22', '#34261F', '#9B9B9F'];
const SHORT_HAIR_PATH = 'M58 88c-6-40 20-54 42-54s48 14 42 54c-6-18-16-28-42-28s-36 10-42 28z';
// Drawn behind the head: long hair, a bun, and nothing.
const BACK_HAIR_PATHS = ['M52 150V88a48 52 0 0 1 96 0v62z', 'M82 34a18 18 0 1 1 36 0v8H82z', ''];

function drawPortrait(index) {
  const pickOption = (options) => options[index % options.length];
  const skinColour = pickOption(SKIN_COLOURS);
  const hairColour = pickOption(HAIR_COLOURS);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="${pickOption(BACKGROUND_COLOURS)}"/>
    <path d="${pickOption(BACK_HAIR_PATHS)}" fill="${hairColour}"/>
    <path d="M24 200c0-38 30-52 76-52s76 14 76 52z" fill="#14284B"/>
    <path d="M50 200v-42l28-9 22 40 22-40 28 9v42z" fill="#E3F135"/>
    <path d="M85 124h30v26a15 13 0 0 1-30 0z" fill="${skinColour}"/>
    <ellipse cx="100" cy="92" rx="40" ry="46" fill="${skinColour}"/>
    <path d="${SHORT_HAIR_PATH}" fill="${hairColour}"/>
    <g fill="#1E1715"><circle cx="85" cy="93" r="4"/><circle cx="115" cy="93" r="4"/></g>
    <path d="M87 114q13 11 26 0" fill="none" stroke="#3A2019" stroke-width="3" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

// The test captain has no portrait, so that taking a first one can be tried.
const hasPortrait = ({ email }, index) =>
  email === TEST_LOGINS.steward || (email !== TEST_LOGINS.captain && index % 8 !== 5);

export async function seedOrganisation({ admin, users }) {
  for (const [index, user] of users.filter(hasPortrait).entries()) {
    const file = await admin.ok.uploadFile(await drawPortrait(index));
    await admin.ok.post(`/users/${user.id}/portrait`, { photoFileId: file.id });
  }
}
