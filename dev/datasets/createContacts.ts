import type { DeviceContact } from '../../domain/contacts/contactIdentity';
import { createRandom, type Random } from '../../domain/random';
import { normalizeSearchText } from '../../domain/search/normalizeSearchText';
import { generatePersonName } from './generateNames';
import { pickSkewedItem } from './generateValues';

type ContactValues = Partial<Omit<DeviceContact, 'id'>>;

const SEED = 12;
const COMPANY_SHARE = 0.7;
const EMAIL_SHARE = 0.75;

const COMPANIES = [
  'Harbor Freightworks',
  'Northwind',
  'Alder & Finch',
  'Lumen Health',
  'Copperleaf Hotels',
  'Tidewater Foods',
  'Brightside Dental',
  'Kestrel Air',
  'Café Aurora',
  'Oakline Legal',
];

/** Two people of the sample, then the kinds of incomplete entries that address books hold. */
const FIXED_CONTACTS: ContactValues[] = [
  { fullName: 'Sam Rivera', company: 'Northwind', phone: '+1 (202) 555-0143' },
  { fullName: 'Priya Nair', company: 'Northwind', email: 'priya@northwind.example' },
  { fullName: 'Whitlock', phone: '+1 202 555 0111' },
  { company: 'Quayside Plumbing', phone: '+1 202 555 0112' },
  { phone: '+1 202 555 0113' },
  { email: 'frontdesk@copperleaf.example' },
  { fullName: 'Wilhelmina '.padEnd(120, 'Featherstonehaugh-Wolff ') },
];

function toSlug(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z]/g, '') || 'mail';
}

function generateContactValues(random: Random, index: number): ContactValues {
  const fullName = generatePersonName(random);
  const company = random() < COMPANY_SHARE ? pickSkewedItem(random, COMPANIES) : null;
  const email = `${toSlug(fullName)}@${toSlug(company ?? '')}.example`;
  // 555-0100 to 555-0199 are reserved for fiction in every area code.
  const phone = `+1 ${301 + Math.floor(index / 100)} 555 0${100 + (index % 100)}`;
  return { fullName, company, phone, email: random() < EMAIL_SHARE ? email : null };
}

/** Returns an invented address book that is the same on every call. */
export function createContacts(contactCount: number): DeviceContact[] {
  const random = createRandom(SEED);
  return Array.from({ length: contactCount }, (_, index) => ({
    id: String(index + 1),
    fullName: null,
    company: null,
    phone: null,
    email: null,
    ...(FIXED_CONTACTS[index] ?? generateContactValues(random, index)),
  }));
}
