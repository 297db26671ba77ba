import { useLocalization } from '../../hooks/contexts';
import { getColumnName } from '../../i18n/importText';
import type { DateQuestion } from '../../ledger/import/entries/dateColumn';
import type { EntryChoices, Interpretation } from '../../ledger/import/entries/parseEntries';
import type { ImportTable } from '../../ledger/import/readTables';
import { ChoiceInput } from '../../ui/fields/ChoiceField';
import { splitDay } from '../../values/day';
import { ENTRY_TYPES } from '../../values/enums';

interface FormatQuestionsProps {
  table: ImportTable;
  interpretation: Interpretation;
  choices: EntryChoices;
  onChange: (changes: EntryChoices) => void;
}

/** Asks for the date order, the decimal marks and the type that the file does not decide. */
export function FormatQuestions({
  table,
  interpretation,
  choices,
  onChange,
}: FormatQuestionsProps) {
  const { t, formatDayAndMonth } = useLocalization();
  const { dateQuestion, decimalQuestions } = interpretation;

  function listDateOptions({ orders, readings }: DateQuestion) {
    return orders.flatMap((order) => {
      const day = readings[order];
      return day ? { value: order, label: `${formatDayAndMonth(day)} ${splitDay(day).year}` } : [];
    });
  }

  return (
    <>
      {dateQuestion && (
        <ChoiceInput
          label={t('importing.dateQuestion', { sample: dateQuestion.sample })}
          hint={t('importing.answerApplies')}
          options={listDateOptions(dateQuestion)}
          value={choices.dateOrder ?? null}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {decimalQuestions.map(({ field, sample }) => (
        <ChoiceInput
          key={field}
          label={t('importing.decimalQuestion', { sample, column: getColumnName(t, table, field) })}
          hint={t('importing.answerApplies')}
          options={[
            { value: sample.includes(',') ? '.' : ',', label: t('importing.thousands') },
            { value: sample.includes(',') ? ',' : '.', label: t('importing.decimals') },
          ]}
          value={choices.decimalMarks?.[field] ?? null}
          onSelect={(mark) =>
            onChange({ decimalMarks: { ...choices.decimalMarks, [field]: mark } })
          }
        />
      ))}
      {interpretation.hasTypeQuestion && (
        <ChoiceInput
          label={t('importing.defaultType')}
          hint={choices.defaultType && t(`entries.typeHint.${choices.defaultType}`)}
          options={ENTRY_TYPES.map((value) => ({ value, label: t(`entryType.${value}`) }))}
          value={choices.defaultType ?? null}
          onSelect={(defaultType) => onChange({ defaultType })}
        />
      )}
    </>
  );
}
