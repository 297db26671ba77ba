import type { Localization } from '../../i18n/localization';
import { joinDetails } from '../../i18n/textDirection';
import type { SearchHit } from '../../ledger/search/searchLedger';
import type { IconName } from '../../ui/AppIcon';
import { foldText, removePhoneSeparators } from '../../values/foldedText';
import { ENTRY_ICONS } from '../shared/EntryRow';

interface HitDescription {
  icon: IconName;
  title: string;
  /** Whether `title` is a searched field of the hit, rather than the name of its job or its type. */
  isTitleSearched: boolean;
  /** The other searched fields to display. */
  fields: string[];
  /** Identifies the hit. It is not searched, so it is not highlighted. */
  context?: string;
}

export function describeHit(
  { t, formatDay, isolateLtr }: Localization,
  hit: SearchHit,
  terms: readonly string[],
): HitDescription {
  function containsTerm(field: string | null): field is string {
    const foldedField = foldText(field ?? '');
    return terms.some((term) => foldedField.includes(term));
  }

  switch (hit.kind) {
    case 'client': {
      const fields = [hit.email, hit.address].filter(containsTerm);
      if (hit.company) fields.unshift(hit.company);
      if (hit.phone && [hit.phone, removePhoneSeparators(hit.phone)].some(containsTerm)) {
        fields.push(isolateLtr(hit.phone));
      }
      return { icon: 'account-outline', title: hit.name, isTitleSearched: true, fields };
    }
    case 'project':
      return {
        icon: 'folder-outline',
        title: hit.name,
        isTitleSearched: true,
        fields: [],
        context: hit.clientName,
      };
    case 'job':
      return {
        icon: 'briefcase-outline',
        title: hit.jobTitle,
        isTitleSearched: true,
        fields: [hit.clientName, ...[hit.description, hit.siteAddress].filter(containsTerm)],
        context: joinDetails([t(`jobStatus.${hit.status}`), formatDay(hit.date)]),
      };
    case 'entry': {
      const typeName = t(`entryType.${hit.type}`);
      const [title, ...otherFields] = [hit.description, hit.category, hit.reference].filter(
        (field) => field !== null,
      );
      return {
        icon: ENTRY_ICONS[hit.type],
        title: title ?? typeName,
        isTitleSearched: title !== undefined,
        fields: otherFields.filter(containsTerm),
        context: joinDetails([
          formatDay(hit.date),
          title !== undefined && typeName,
          hit.jobTitle,
          hit.clientName,
        ]),
      };
    }
    case 'note':
      return {
        icon: 'note-text-outline',
        title: hit.jobTitle,
        isTitleSearched: false,
        fields: [hit.body],
        context: hit.clientName,
      };
    case 'photo':
      return {
        icon: 'image-outline',
        title: hit.jobTitle,
        isTitleSearched: false,
        fields: [hit.caption, hit.referenceLabel].filter((field) => field !== null),
        context: hit.clientName,
      };
  }
}
