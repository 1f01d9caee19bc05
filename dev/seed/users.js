const EMAIL_DOMAIN = 'aldermoor.example';

export const TEST_LOGINS = {
  admin: `control@${EMAIL_DOMAIN}`,
  captain: `captain@${EMAIL_DOMAIN}`,
  steward: `steward@${EMAIL_DOMAIN}`,
};

const CAPTAIN_NAMES = ['Carys Morgan', 'Dev Sandhu', 'Moira Keane', 'Tom Adeyemi'];
const FIRST_NAMES = `Asha Ben Chloe Dylan Efua Farid Grace Huw Imogen Jamal Katarzyna Łukasz Megan
  Niamh Owen Priya Rhys Siân Tariq Una Victor Wanda Yusuf Zoë Callum Bethan Marcus Leah`.split(
  /\s+/,
);
const SURNAMES = `Patel Hughes Barker Llewellyn Mensah Rahimi Whitfield Pritchard Clarke Osei
  Wiśniewska Nowak Thornton O’Connell Price Nair Griffiths Glyndŵr Hussain Doyle Okonkwo Fletcher
  Ashworth-Bell`.split(/\s+/);
const STEWARD_COUNT = 56;

function buildUser(name, role, index) {
  const tabardNumber = (role === 'captain' ? 1 : 101) + index;
  return {
    name,
    role,
    email: index === 0 ? TEST_LOGINS[role] : `${role}${index + 1}@${EMAIL_DOMAIN}`,
    // Ofcom reserves 07700 900xxx for fiction.
    phone: `07700 900${String(tabardNumber).padStart(3, '0')}`,
    tabardNumber: String(tabardNumber),
  };
}

export async function createUsers({ admin }) {
  const stewardNames = Array.from(
    { length: STEWARD_COUNT },
    (unused, index) =>
      `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
  );
  const users = [
    ...CAPTAIN_NAMES.map((name, index) => buildUser(name, 'captain', index)),
    ...stewardNames.map((name, index) => buildUser(name, 'steward', index)),
  ];
  for (const user of users) await admin.ok.post('/users', user);
}
