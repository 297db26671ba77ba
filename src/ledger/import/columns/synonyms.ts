import type { ImportField } from './fields';

const ADDRESS_PARTS = [
  'address',
  'street|street address|street 1|address 1|address line 1',
  'street 2|address 2|address line 2|apt/suite|extended address',
  'street 3|address 3|address line 3',
  'address line 4|po box',
  'city|town|town/city|suburb',
  'state|province|region|county|state/province|province/state',
  'postal code|postcode|zip|zip code|postal code/zip code|zip/postal code',
  'country|country/region',
];

function buildAddressGroup(prefix: string): string {
  const group = ADDRESS_PARTS.map((part) => part.replace(/^|\|/g, `$&${prefix} `)).join(' + ');
  // Zoho's header for the postal code. Without the prefix, "code" would be a customer code.
  return group.replace('billing zip|', 'billing zip|billing code|');
}

/**
 * English headers by field, best first. "," separates alternatives, "+" separates columns that
 * are joined, and "|" separates spellings of one column. Case, spaces and punctuation are ignored,
 * and "#" equals "number".
 */
export const HEADER_SYNONYMS: Record<ImportField, string> = {
  name: `display name, client name, customer name, customer full name, full name, name, client,
    customer, contact name, contact`,
  firstName: `first name|given name|forename|first + middle name|additional name,
    contact first name`,
  lastName: 'last name|family name|surname|last + suffix|name suffix, contact last name',
  company: `company, company name, organization, organisation, organization name,
    organisation name, organization 1 name, business name, business`,
  phone: `phone, phone number, phone numbers, phone no, telephone, telephone number, tel, tel no,
    main phone, main phone numbers, primary phone, client phone, customer phone, contact phone,
    contact number, mobile, mobile phone, mobile number, mobile no, mobile phone numbers, cell,
    cell phone, business phone, work phone, work phone numbers, work number, home phone,
    home phone numbers, home number, landline, company main phone, billing phone, other phone,
    business phone 2, home phone 2, phone 1, phone 2, phone 1 value, phone 2 value, phone 3 value,
    phone 4 value, phone 5 value, phone 6 value, phone 7 value`,
  email: `email, email address, emails, email id, mail, main email, primary email, client email,
    customer email, contact email, work email, home email, email 1, email 2, email 2 address,
    email 3 address, email 1 value, email 2 value, email 3 value, email 4 value`,
  address: [
    'address 1 formatted, full address',
    ...['billing', '', 'client', 'mailing', 'po', 'address 1'].map(buildAddressGroup),
    'address 2 formatted',
    ...['home', 'business', 'service', 'sa', 'shipping', 'ship-to', 'other'].map(buildAddressGroup),
  ].join(),
  notes: `notes|note + comments|comment|remarks|memo + public notes|client public notes +
    private notes|client private notes`,

  date: `date, transaction date, trans date, txn date, entry date, expense date, invoice date,
    payment date, bill date, date issued, issue date, issued date, purchase date, booking date,
    posting date, posted date, post date, completed date, value date, date paid, date/time, day`,
  // A line's own amount precedes "total", which invoice exports repeat on every line.
  amount: `line total, item total, line amount, amount, amount (one column), transaction amount,
    total, total amount, expense amount, invoice amount, payment amount, gross, gross amount, value,
    sum, cost, amount paid`,
  debit: `debit, debits, debit amount, paid out, withdrawal, withdrawals, withdrawal amount,
    withdrawal amt, spent, outflow, out, expense, expenses`,
  credit: `credit, credits, credit amount, paid in, deposit, deposits, deposit amount, deposit amt,
    received, inflow, in, income`,
  type: 'type, entry type, transaction type, account group, kind, dr/cr, cr/dr, debit/credit',
  description: `description, transaction line description, transaction description,
    expense description, item description|item desc, item name, memo/description, details,
    transaction details, narrative, narration, particulars, item, memo, notes, note, notes/memo,
    public notes, expense public notes, invoice public notes, private notes, expense private notes,
    payment private notes, payee, merchant, vendor, vendor name, expense vendor, supplier,
    counter party, name`,
  category: `category, expense category, category name, subcategory, parent category,
    expense account, account name`,
  reference: `reference, reference number, ref, ref no, payment number, invoice number, invoice no,
    invoice invoice number, receipt number, receipt no, bill number, transaction reference,
    expense transaction reference, payment transaction reference, check number, cheque number, num`,
  job: 'job, job title, job name',
  client: `client, client name, customer, customer name, customer full name, expense client,
    contact name, first name + last name`,
  project: 'project, project name, expense project',
  quantity: 'quantity, qty, units',
  hours: 'hours, hrs',
  unitCost: 'unit cost, unit price, unit amount, item price, hourly rate, rate, price',
  tax: 'sales tax amount, item tax amount, tax amount',
  currency: 'currency, currency code, expense currency, payment currency, invoice currency',
  status: 'invoice status, payment status, status, state',
};

/** Headers that have the meaning above only with, or only without, a second header. */
export const HEADER_CONDITIONS: { header: string; requires?: string; unless?: string }[] = [
  // Wave
  { header: 'account name', requires: 'account group' },
  { header: 'sales tax amount', requires: 'amount (one column)' },
  { header: 'debit amount (two column approach)', unless: 'amount (one column)' },
  { header: 'credit amount (two column approach)', unless: 'amount (one column)' },
  { header: 'shipping address', unless: 'ship-to contact' },
  // Zoho and Xero invoice lines. The amounts of other files include their tax.
  { header: 'item tax amount', requires: 'item total' },
  { header: 'tax amount', requires: 'line amount' },
];
