import type { CostType, EntryType } from '../../../values/enums';
import type { Sign } from './numberText';
import { isCostType, isEntryType, type TypeLabel } from './typeNames';

export const SIGN_MODES = ['refund', 'moneyOut', 'ignored'] as const;
export const INFLOW_TYPES = ['payment', 'income', 'refund'] as const;

export interface SignRules {
  /** What a negative amount means. */
  signMode: (typeof SIGN_MODES)[number];
  /** The type of a row that has neither a type nor a direction. */
  defaultType: EntryType;
  /** The type of money out on a row without a type. */
  outflowType: CostType;
  /** The type of money in on a row without a type; 'refund' is a refund of `outflowType`. */
  inflowType: (typeof INFLOW_TYPES)[number];
}

interface Classification {
  type: EntryType;
  isRefund: boolean;
}

/** Decides each row's type and whether it is a refund, and records the rules that it applies. */
export function createClassifier(rules: SignRules) {
  const appliedRules: Partial<SignRules> = {};

  function applyRule<Name extends keyof SignRules>(name: Name): SignRules[Name] {
    appliedRules[name] = rules[name];
    return rules[name];
  }

  function classifyUntypedRow(direction: 'debit' | 'credit'): Classification {
    if (direction === 'debit') return { type: applyRule('outflowType'), isRefund: false };
    const inflowType = applyRule('inflowType');
    if (inflowType === 'refund') return { type: applyRule('outflowType'), isRefund: true };
    return { type: inflowType, isRefund: false };
  }

  function classifyBySign(label: TypeLabel, isNegative: boolean): Classification {
    if (rules.signMode !== 'moneyOut') {
      const type = isEntryType(label) ? label : applyRule('defaultType');
      return { type, isRefund: isNegative && applyRule('signMode') === 'refund' };
    }
    applyRule('signMode');
    if (isEntryType(label)) return { type: label, isRefund: isCostType(label) !== isNegative };
    return classifyUntypedRow(isNegative ? 'debit' : 'credit');
  }

  function classifyRow(label: TypeLabel, { direction, isNegative }: Sign): Classification {
    if (label === 'creditNote') return { type: 'income', isRefund: true };
    if (label === 'supplierCredit') return { type: 'expense', isRefund: true };
    if (direction) {
      // Income is a debit on a client's account and a credit in a cash book; neither is a refund.
      const refundDirection = isCostType(label) ? 'credit' : 'debit';
      const { type, isRefund } = isEntryType(label)
        ? { type: label, isRefund: label !== 'income' && direction === refundDirection }
        : classifyUntypedRow(direction);
      return { type, isRefund: isRefund !== isNegative };
    }
    if (label === 'debit' || label === 'credit') return classifyUntypedRow(label);
    return classifyBySign(label, isNegative);
  }

  return { classifyRow, appliedRules };
}

export type Classifier = ReturnType<typeof createClassifier>;
