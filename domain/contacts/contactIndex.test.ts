import { buildContactIndex, hasMatch } from './contactIndex';

const index = buildContactIndex([
  { name: 'Zoë Adler', phone: '+1 202 555 0143', email: 'zoe@studio.example', contactRef: '7' },
]);

const OTHER_CONTACT = { name: 'Eli Stone', phone: null, email: null, contactRef: '8' };
const SAME_ID = { contactRef: '7' };
const SAME_NAME = { name: 'zoe adler' };
const SAME_PHONE = { phone: '+1 (202) 555-0143' };
const SAME_EMAIL = { email: 'Zoe@Studio.example' };

it.each([
  { ...SAME_ID, ...SAME_NAME },
  { ...SAME_ID, ...SAME_PHONE },
  { ...SAME_ID, ...SAME_EMAIL },
  { ...SAME_NAME, ...SAME_PHONE },
  { ...SAME_NAME, ...SAME_EMAIL },
])('matches a contact that shares %j', (sharedValues) => {
  expect(hasMatch(index, { ...OTHER_CONTACT, ...sharedValues })).toBe(true);
});

it.each([SAME_ID, SAME_NAME, { ...SAME_PHONE, ...SAME_EMAIL }])(
  'does not match a contact that shares only %j',
  (sharedValues) => {
    expect(hasMatch(index, { ...OTHER_CONTACT, ...sharedValues })).toBe(false);
  },
);
