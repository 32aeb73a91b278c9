/** Each word in full, then the ways that the agency and riders shorten it. */
const FAMILIES = [
  'Avenue av ave',
  'Boulevard bl blvd',
  'Center ctr centre',
  'Circle cir',
  'Court ct',
  'Drive dr',
  'Fort ft',
  'Heights hts hgts',
  'Highway hwy',
  'Hospital hosp',
  'Lane ln',
  'Mount mt',
  'Northeast ne',
  'Northwest nw',
  'Parkway pkwy',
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
  'Turnpike tpk tpke',
  'Way wy',
].map((family) => family.split(' '));

const BY_FORM = new Map(
  FAMILIES.flatMap((family) =>
    family.map((form) => [form.toLowerCase(), family] as const)
  )
);

/** A lone letter is also a street, so these work in one direction only. */
const ONE_WAY = new Map([
  ['north', ['north', 'n']],
  ['south', ['south', 's']],
  ['east', ['east', 'e']],
  ['west', ['west', 'w']],
  ['eye', ['eye', 'i']],
  ['mlk', ['mlk', 'ml']],
  ['martin', ['martin', 'ml', 'mlk']],
  ['luther', ['luther', 'ml', 'mlk']],
  ['first', ['first', '1']],
]);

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
