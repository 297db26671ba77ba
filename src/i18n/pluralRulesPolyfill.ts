import BasePluralRules from 'intl-pluralrules/plural-rules';

/**
 * The base class applies the rules to the formatted count. With grouping, "1,003" is not a number,
 * so Arabic and Romanian would get the wrong form from 1000 up.
 */
export class PluralRules extends BasePluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, useGrouping: false });
  }
}

// Hermes has no Intl.PluralRules, and without it i18next silently uses English plural rules.
if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });
