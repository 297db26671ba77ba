const MONDAY = 1;

/** From CLDR 48. Hermes has no Intl.Locale to ask. Sunday is 0; other regions start on Monday. */
const WEEK_STARTS = [
  { weekday: 5, regions: 'MV' },
  { weekday: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    weekday: 0,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

/** Returns the first day of the week (0 for Sunday) in the first region of `languageTags`. */
export function getFirstWeekday(languageTags: readonly string[]): number {
  const region = /-([A-Z]{2})\b/.exec(languageTags.join(' '))?.[1];
  if (!region) return MONDAY;
  return WEEK_STARTS.find(({ regions }) => regions.includes(region))?.weekday ?? MONDAY;
}
