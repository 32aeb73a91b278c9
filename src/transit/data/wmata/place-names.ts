const ACRONYMS = new Set(
  'NW NE SW SE CUA DC ES FDA GMU GW GWU HS ICC MARC MD MGM ML MLK MS MVA NVCC UDC US VA VRE'.split(
    ' '
  )
);
const JOINING_WORDS = new Set(['AND', 'AT', 'FROM', 'OF', 'TO']);

/** Slips in the agency's entrance names, and what the street signs say. */
const ENTRANCE_SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/\bBUSBAY\b/, 'BUS BAY'],
  [/\bCRYSTLA\b/, 'CRYSTAL'],
  [/\bDULLAS\b/, 'DULLES'],
  [/\bE-WEST\b/, 'EAST-WEST'],
  [/\bFALLS-CHURCH\b/, 'FALLS CHURCH'],
  [/\bGARRET\b/, 'GARRETT'],
  [/\bGRANT HYATT\b/, 'GRAND HYATT'],
  [/\bJEFERSON\b/, 'JEFFERSON'],
  [/\bPLAZZA\b/, 'PLAZA'],
  [/\bSTUARD\b/, 'STUART'],
  [/\bTYSONGS\b/, 'TYSONS'],
  [/\bVLLEY\b/, 'VALLEY'],
  [/\bSTs\b/, 'STS'],
  [/& \(/, '('],
  [/\( /, '('],
  [/\/ /, ' / '],
  [/ ?\(ELEVATOR\)| ELEVATOR(?=\))/, ''],
];

function recase(word: string, offset: number): string {
  if (ACRONYMS.has(word)) return word;
  if (/^\d+(ST|ND|RD|TH)$/.test(word)) return word.toLowerCase();
  if (/\d/.test(word)) return word;
  if (offset > 0 && JOINING_WORDS.has(word)) return word.toLowerCase();
  return word
    .toLowerCase()
    .replace(
      /^(mc|[a-z]')([a-z])(?=[a-z])/,
      (_, lead: string, next: string) => lead + next.toUpperCase()
    )
    .replace(/^[a-z]/, (first) => first.toUpperCase());
}

/** Reads `H ST NW + MADISON PL NW` as "H St NW & Madison Pl NW". */
export function tidyPlaceName(sent: string): string {
  const spaced = sent.replace(/\+/g, ' & ').replace(/\s+/g, ' ').trim();
  return /[a-z]/.test(spaced) ? spaced : spaced.replace(/[A-Z\d']+/g, recase);
}

/** For names whose casing is wrong rather than absent: `H St Nw+madison`. */
export function recasePlaceName(sent: string): string {
  return tidyPlaceName(sent.toUpperCase());
}

/** Also drops "(ELEVATOR)", which an entrance carries as a flag. */
export function tidyEntranceName(sent: string): string {
  return tidyPlaceName(
    ENTRANCE_SPELLINGS.reduce(
      (name, [slip, fix]) => name.replace(slip, fix),
      sent
    )
  );
}
