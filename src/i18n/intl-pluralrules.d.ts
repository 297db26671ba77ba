declare module 'intl-pluralrules/plural-rules' {
  const PluralRules: new (
    locales?: string | string[],
    options?: Intl.PluralRulesOptions & Pick<Intl.NumberFormatOptions, 'useGrouping'>,
  ) => Intl.PluralRules;
  export default PluralRules;
}
