import { useTranslation } from 'react-i18next';
import { INFLOW_TYPES, SIGN_MODES, type SignRules } from '../../ledger/import/entries/classifier';
import type { Interpretation } from '../../ledger/import/entries/parseEntries';
import { COST_TYPES, ENTRY_TYPES, type EntryType } from '../../values/enums';
import { OptionInput } from './OptionInput';

interface SignRuleInputsProps {
  interpretation: Interpretation;
  onChange: (changes: Partial<SignRules>) => void;
}

/** Says how signs and missing types were read, and lets the user change that. */
export function SignRuleInputs({ interpretation, onChange }: SignRuleInputsProps) {
  const { t } = useTranslation();
  const { appliedRules: rules, hasTypeQuestion } = interpretation;

  function toTypeOption<Value extends EntryType | 'refund'>(value: Value) {
    const type: EntryType | 'refund' = value;
    return { value, label: type === 'refund' ? t('entries.refund') : t(`entryType.${type}`) };
  }

  return (
    <>
      {rules.signMode && (
        <OptionInput
          label={t('importing.signLabel')}
          options={SIGN_MODES.map((value) => ({ value, label: t(`importing.signMode.${value}`) }))}
          value={rules.signMode}
          onSelect={(signMode) => onChange({ signMode })}
        />
      )}
      {rules.defaultType && !hasTypeQuestion && (
        <OptionInput
          label={t('importing.defaultType')}
          options={ENTRY_TYPES.map(toTypeOption)}
          value={rules.defaultType}
          onSelect={(defaultType) => onChange({ defaultType })}
        />
      )}
      {rules.outflowType && (
        <OptionInput
          label={t('importing.fields.debit')}
          options={COST_TYPES.map(toTypeOption)}
          value={rules.outflowType}
          onSelect={(outflowType) => onChange({ outflowType })}
        />
      )}
      {rules.inflowType && (
        <OptionInput
          label={t('importing.fields.credit')}
          options={INFLOW_TYPES.map(toTypeOption)}
          value={rules.inflowType}
          onSelect={(inflowType) => onChange({ inflowType })}
        />
      )}
    </>
  );
}
