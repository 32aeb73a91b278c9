/** Each word in full, then the ways that the agency and riders shorten it. */
const FAMILIES = [
  'Avenue av ave',
  'Boulevard bl blvd',
  'Center ctr centre',
  'Circle cir cr',
  'Court ct',
  'Drive dr',
  'Fort ft',
  'Heights hts hgts',
  'Highway hw hwy',
  'Hospital hosp',
  'Lane ln',
  'Massachusetts massachusets',
  'Mount mt',
  'Northeast ne',
  'Northwest nw',
  'Parkway pkwy pw',
  'Pike pk',
  'Place pl',
  'Plaza plz',
  'Road rd',
  'Southeast se',
  'Southwest sw',
  'Square sq',
  'Station sta stn',
  'Street st saint',
  'Terrace ter terr',
  'Trail tr trl',
  'Turnpike tpk tpke',
  'Way wy',
].map((family) => family.split(' '));

const BY_FORM = new Map(
  FAMILIES.flatMap((family) =>
    family.map((form) => [form.toLowerCase(), family] as const)
  )
);

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';

/** What a rider types, then what else it finds. Not the reverse: N is a street. */
const ONE_WAY = new Map(
  [
    'north n',
    'south s',
    'east e',
    'west w',
    'eye i',
    'mlk ml',
    'martin ml mlk',
    'luther ml mlk',
    'streets st',
    'sts st',
    'nh newhampshire',
    'nj newjersey',
    'ny newyork',
    'pa pennsylvania',
    'ri rhodeisland',
    ...ORDINALS.split(' ').map((word, index) => `${word} ${index + 1}`),
  ].map((forms) => [forms.split(' ')[0], forms.split(' ')])
);

/** Every spelling of a lower-case word, itself included. */
export function spellingsOf(word: string): readonly string[] {
  return BY_FORM.get(word) ?? ONE_WAY.get(word) ?? [word];
}

/** "Southern Av" as a screen reader should say it. */
export function spelledOut(name: string): string {
  return name
    .replace(/^St\b/, 'Saint')
    .replace(
      /[A-Za-z]+/g,
      (word) => BY_FORM.get(word.toLowerCase())?.[0] ?? word
    );
}
