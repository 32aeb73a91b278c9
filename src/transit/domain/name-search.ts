import { spellingsOf } from './street-words';

const JOINERS = new Set(['and', 'at', 'the', 'stop', 'route']);
/** Riders add these, and the agency's names may or may not have them. */
const EXTRAS = new Set(['bus', 'id', 'metro', 'metrobus', 'number', 'station']);
const ORDINAL = '(?:st|nd|rd|th)';
/** From this length, a typed word may span the gaps in a name: "lenfant". */
const SPANS_GAPS_FROM = 3;

const plain = (typed: string): string =>
  typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Letters and digits alone, in lower case. */
export function squash(typed: string): string {
  return plain(typed).replace(/[^a-z0-9]/g, '');
}

export interface SearchWord {
  readonly word: string;
  /** False for a word that a name may lack and still be what was meant. */
  readonly isNeeded: boolean;
  /** Matches a name that has this word, in any of its spellings. */
  readonly whole: RegExp;
  /** Also matches a name with a word that only begins so. */
  readonly begun: RegExp;
}

function searchWord(word: string, isNeeded: boolean): SearchWord {
  const pattern = (form: string): string =>
    /^\d+$/.test(form)
      ? `${form}${ORDINAL}?`
      : [...form].join(form.length < SPANS_GAPS_FROM ? "'?" : '\\W*');
  const whole = `\\b(?:${spellingsOf(word).map(pattern).join('|')})\\b`;
  return {
    word,
    isNeeded,
    whole: new RegExp(whole, 'i'),
    begun: new RegExp(`${whole}|\\b${pattern(word)}`, 'i'),
  };
}

/** What a rider typed, free of case, punctuation, "and" and the "th" of 14th. */
export function searchWords(typed: string): SearchWord[] {
  const words = plain(typed)
    .replace(/['‘’`]/g, '')
    .replace(/\b([ns])\.\s?([ew])\b/g, '$1$2')
    .replace(/(\d)(?:st?|nd?|rd?|th?)\b/g, '$1')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
  const meaningful = words.filter((word) => !JOINERS.has(word));
  const kept = meaningful.length > 0 ? meaningful : words;
  const hasOnlyExtras = kept.every((word) => EXTRAS.has(word));
  return kept.map((word) =>
    searchWord(word, hasOnlyExtras || !EXTRAS.has(word))
  );
}
