import sharp from 'sharp';

const PLAN_WIDTH = 1600;
const PLAN_HEIGHT = 1100;

// `rect` is [x, y, width, height] and each post is [name, x, y, isCritical], in plan pixels.
const FLOORS = [
  {
    label: 'Ground level',
    zones: [
      {
        name: 'North Stand',
        capacity: 3200,
        rect: [330, 70, 940, 190],
        posts: [
          ['Gate 1', 430, 170, true],
          ['Gate 2', 1170, 170, true],
          ['North concourse', 800, 170],
        ],
      },
      {
        name: 'East Terrace',
        capacity: 1800,
        rect: [1300, 290, 230, 520],
        posts: [
          ['Gate 3', 1415, 400, true],
          ['Away turnstiles', 1415, 550],
          ['East pitchside', 1415, 700],
        ],
      },
      {
        name: 'South Stand',
        capacity: 2600,
        rect: [330, 840, 940, 190],
        posts: [
          ['Gate 4', 1170, 940, true],
          ['Players’ tunnel', 800, 940],
          ['First aid room', 430, 940, true],
        ],
      },
      {
        name: 'Family End',
        capacity: 500,
        rect: [70, 290, 230, 520],
        posts: [
          ['Gate 5', 185, 430],
          ['Accessible platform', 185, 660],
        ],
      },
    ],
  },
  {
    label: 'Upper tier',
    zones: [
      {
        name: 'North Upper',
        capacity: 1400,
        rect: [330, 70, 940, 190],
        posts: [
          ['Stairway A', 480, 170, true],
          ['Stairway B', 1120, 170],
        ],
      },
      {
        name: 'Hospitality',
        capacity: 350,
        rect: [480, 840, 640, 190],
        posts: [
          ['Boxes corridor', 620, 940],
          ['Press gantry', 980, 940],
        ],
      },
    ],
  },
];

function buildZoneSvg({ name, rect: [x, y, width, height] }) {
  return `
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="22" fill="#DFE5F0" stroke="#9AA8C2" stroke-width="3"/>
    <text x="${x + width / 2}" y="${y + height - 28}" text-anchor="middle" font-family="sans-serif" font-size="32" fill="#3B4A68">${name}</text>`;
}

function renderPlan(zones) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PLAN_WIDTH}" height="${PLAN_HEIGHT}">
      <rect width="100%" height="100%" fill="#F8F9FB"/>
      <rect x="330" y="290" width="940" height="520" rx="22" fill="#C9E5CF"/>
      <g fill="none" stroke="#FFFFFF" stroke-width="5">
        <path d="M365 320h870v460h-870zM800 320v460M365 430h130v240h-130M1235 430h-130v240h130"/>
        <circle cx="800" cy="550" r="70"/>
      </g>
      ${zones.map(buildZoneSvg).join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function createVenue({ admin }) {
  const venue = await admin.ok.post('/venues', { name: 'Aldermoor Park' });
  for (const { label, zones } of FLOORS) {
    const plan = await admin.ok.uploadFile(await renderPlan(zones), { kind: 'plan' });
    const floor = await admin.ok.post('/floors', { venueId: venue.id, label, planFileId: plan.id });
    for (const { name, capacity, posts } of zones) {
      const zone = await admin.ok.post('/zones', { floorId: floor.id, name, capacity });
      for (const [postName, x, y, critical = false] of posts) {
        const position = { x: x / PLAN_WIDTH, y: y / PLAN_HEIGHT };
        await admin.ok.post('/posts', { zoneId: zone.id, name: postName, critical, ...position });
      }
    }
  }
}
