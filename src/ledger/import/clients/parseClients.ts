import { decodeFieldError } from '../../../values/fieldError';
import { containsSearchTerms } from '../../../values/foldedText';
import type { Checkpoint } from '../../../values/task';
import { clientSchema, type ClientForm, type ClientValues } from '../../clients/form';
import { createFieldReader, type FieldReader } from '../columns/fieldReader';
import { getCellText, VALUE_SEPARATOR, type SourceRow } from '../formats/sheet';
import { toKeyword } from '../keys';
import { createTotalLabelMatcher, parseRows, type ParsedRows } from '../parseRows';
import { failRow, type RowResult } from '../problems';
import type { ImportTable } from '../readTables';

/** Google Contacts gives the kind of "Phone 1 - Value" in "Phone 1 - Type" or "Phone 1 - Label". */
function listLabelledPhoneColumns(headers: string[]) {
  const keywords = headers.map(toKeyword);
  return keywords.flatMap((keyword, labelIndex) => {
    const [, prefix] = /^(phone\d+)(?:type|label)$/.exec(keyword) ?? [];
    const valueIndex = prefix ? keywords.indexOf(`${prefix}value`) : -1;
    return valueIndex < 0 ? [] : { labelIndex, valueIndex };
  });
}

function splitEmails(text: string): string[] {
  const hasSeveralAddresses = text.indexOf('@') !== text.lastIndexOf('@');
  const addresses = hasSeveralAddresses
    ? text.split(/\s*(?::::|[,;\s])\s*/)
    : text.split(VALUE_SEPARATOR);
  return addresses.map((address) => /\s<(\S+@\S+)>$/.exec(address)?.[1] ?? address).filter(Boolean);
}

/** A "Name" column beside "Last name" can hold the first name or the full one. */
function joinNameParts(firstName: string, lastName: string): string {
  return firstName.endsWith(` ${lastName}`) ? firstName : `${firstName} ${lastName}`.trim();
}

function buildClientForm(row: SourceRow, { readText, listTexts }: FieldReader): ClientForm {
  const personName = joinNameParts(readText(row, 'firstName'), readText(row, 'lastName'));
  const name = readText(row, 'name') || personName;
  const company = readText(row, 'company');
  const phones = listTexts(row, 'phone').flatMap((text) => text.split(VALUE_SEPARATOR));
  const [phone = '', ...otherPhones] = new Set(phones);
  const emails = listTexts(row, 'email').flatMap(splitEmails);
  const email = emails.find((text) => text.includes('@')) ?? emails[0] ?? '';
  const otherEmails = new Set(emails.filter((text) => text !== email));
  const contactName =
    name === personName || containsSearchTerms(name, personName) ? '' : personName;
  // A client has one name, phone and email. The others are kept in the notes.
  const notes = [readText(row, 'notes'), contactName, ...otherPhones, ...otherEmails];
  return {
    name: name || company,
    company: name ? company : '',
    phone,
    email,
    address: readText(row, 'address'),
    notes: notes.filter(Boolean).join('\n'),
  };
}

function validateClient(form: ClientForm): RowResult<ClientValues> {
  const result = clientSchema.safeParse(form);
  if (result.success) return { ok: true, value: result.data };
  const [issue] = result.error.issues;
  const cause = decodeFieldError(issue?.message ?? '') ?? { code: 'required' };
  return failRow(issue?.path[0] as keyof ClientForm, cause);
}

export function parseClients(
  table: ImportTable,
  checkpoint: Checkpoint,
): Promise<ParsedRows<ClientValues>> {
  const fieldReader = createFieldReader(table.mapping);
  const phoneColumns = listLabelledPhoneColumns(table.headers);
  const isTotalLabel = createTotalLabelMatcher(table);
  const footerRow = table.format === 'vcard' ? undefined : table.rows[table.rows.length - 1];

  function removeFaxNumbers(row: SourceRow): SourceRow {
    const cells = row.cells.slice();
    for (const { labelIndex, valueIndex } of phoneColumns) {
      if (/fax|pager/i.test(getCellText(cells[labelIndex]))) cells[valueIndex] = '';
    }
    return { ...row, cells };
  }

  return parseRows(table, checkpoint, (row) => {
    const form = buildClientForm(removeFaxNumbers(row), fieldReader);
    const [firstText = ''] = row === footerRow ? row.cells.map(getCellText).filter(Boolean) : [];
    // "Total" with an email address is a company.
    const isTotalsRow = firstText !== '' && isTotalLabel(firstText) && !form.email.includes('@');
    return isTotalsRow ? { ok: true, value: null } : validateClient(form);
  });
}
