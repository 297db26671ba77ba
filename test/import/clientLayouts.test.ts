import { expect, test } from 'vitest';
import { readClients } from './support';

const ANNA = {
  name: 'Anna Rossi',
  phone: '555-0101',
  email: 'anna@example.com',
  address: '4 Quay Road, Cork, T12',
};

test.each([
  [
    'Google Contacts (old layout)',
    'Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Address 1 - Formatted,Address 1 - Street',
    'Anna Rossi,Anna,Rossi,* Home,anna@example.com,Home Fax,555-0199,Mobile,555-0101,"4 Quay Road, Cork, T12",4 Quay Road',
  ],
  [
    'Google Contacts (new layout)',
    'First Name,Middle Name,Last Name,Labels,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Street,Address 1 - City,Address 1 - Postal Code',
    'Anna,,Rossi,* myContacts,anna@example.com ::: a@example.org,Mobile,555-0101 ::: 555-0102,4 Quay Road,Cork,T12',
  ],
  [
    'Outlook',
    'Title,First Name,Last Name,Business Street,Business City,Home Street,Home City,Home Postal Code,Business Fax,Business Phone,Mobile Phone,E-mail Address,E-mail Display Name',
    'Ms.,Anna,Rossi,,,4 Quay Road,Cork,T12,555-0199,,555-0101,anna@example.com,Anna (anna@example.com)',
  ],
  [
    'Wave',
    'customer_name,email,contact_first_name,phone,fax,address_line_1,city,postal_code/zip_code,shipping_address',
    'Anna Rossi,anna@example.com,Anna,555-0101,555-0199,4 Quay Road,Cork,T12,False',
  ],
  [
    'Zoho',
    'Display Name,Salutation,First Name,Last Name,Phone,Billing Address,Billing City,Billing Code,Shipping City,EmailID,MobilePhone,Customer ID',
    'Anna Rossi,Ms.,Anna,Rossi,,4 Quay Road,Cork,T12,Dublin,anna@example.com,555-0101,9001',
  ],
  [
    'FreshBooks',
    'Organization,First Name,Last Name,Email,Phone,Street,City,Province/State,Postal Code',
    'Rossi Ltd,Anna,Rossi,anna@example.com,555-0101,4 Quay Road,Cork,,T12',
  ],
  [
    'Invoice Ninja 4',
    'Invoice Ninja v4,,,,,,\nCLIENTS,,,,,,\nName,Billing Street,Billing City,Billing Postal Code,Phone,Email,Phone',
    'Anna Rossi,4 Quay Road,Cork,T12,,anna@example.com,555-0101',
  ],
  [
    'Invoice Ninja 5',
    'Name,Number,Client Phone,Street,Apt/Suite,City,Postal Code,Contact First Name,Contact Phone,Contact Email',
    'Anna Rossi,0001,555-0101,4 Quay Road,,Cork,T12,Anna,,anna@example.com',
  ],
  [
    'Xero',
    '*ContactName,AccountNumber,EmailAddress,POAddressLine1,POCity,POPostalCode,SACity,PhoneNumber',
    'Anna Rossi,R1,anna@example.com,4 Quay Road,Cork,T12,Dublin,555-0101',
  ],
  [
    'QuickBooks',
    'Customer Contact List\n,Customer,Customer #,Phone Numbers,Email,Billing Address',
    ',Anna Rossi,7,555-0101,anna@example.com,"4 Quay Road, Cork, T12"',
  ],
  [
    'Jobber',
    'J-ID,Display Name,Main Phone #s,E-mails,Service Street 1,Service City,Service Zip code',
    '1,Anna Rossi,555-0101,"anna@example.com, a@example.org",4 Quay Road,Cork,T12',
  ],
])('reads the clients layout of %s', async (_product, header, row) => {
  expect(await readClients([header, row])).toMatchObject({ records: [ANNA], problems: [] });
});

test('does not read the shipping_address flag of Wave as an address', async () => {
  const { records } = await readClients([
    'customer_name,address_line_1,shipping_address,ship-to_contact',
    'Anna,,False,',
  ]);
  expect(records).toMatchObject([{ address: null }]);
});

test('reads headers in the interface language', async () => {
  const { records } = await readClients(
    ['Cognome;Nome;Cellulare;Città;Indirizzo;CAP', 'Rossi;Anna;333 1234;Milano;Via Roma 1;20100'],
    { language: 'it' },
  );
  expect(records).toMatchObject([
    { name: 'Anna Rossi', phone: '333 1234', address: 'Via Roma 1, 20100, Milano' },
  ]);
});

test('does not repeat a last name that the full name has', async () => {
  const { records } = await readClients(['Name,Last name', 'Anna Rossi,Rossi']);
  expect(records).toMatchObject([{ name: 'Anna Rossi' }]);
});

test('keeps a contact person and further numbers in the notes', async () => {
  const { records } = await readClients([
    'Name,First name,Last name,Phone,Mobile,Notes',
    'Quay Dental,Anna,Rossi,111,222,Side door',
  ]);
  expect(records).toMatchObject([{ phone: '111', notes: 'Side door\nAnna Rossi\n222' }]);
});

test('applies the rules of the client form', async () => {
  const { problems } = await readClients([
    'Name,Email',
    ',a@example.com',
    'Anna,anna',
    `${'x'.repeat(121)},`,
  ]);
  expect(problems).toEqual([
    [2, 'name', 'required'],
    [3, 'email', 'invalidEmail'],
    [4, 'name', 'tooLong'],
  ]);
});

test.each([
  ['Total: 1,', ['Anna']],
  ['Total,fuel@example.com', ['Anna', 'Total']],
  ['Total Plumbing,', ['Anna', 'Total Plumbing']],
])('reads the last row %j as %j', async (lastRow, expectedNames) => {
  const { records } = await readClients(['Name,Email', 'Anna,', lastRow]);
  expect(records.map((client) => client.name)).toEqual(expectedNames);
});
