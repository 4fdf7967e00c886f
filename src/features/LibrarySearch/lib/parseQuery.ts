import {IGNORED_RANGES, tokenizeText} from '../../../shared/lib/normalizeText';

// The query is normalised but the text is not: normalising the text takes far longer than
// scanning it, so each pattern skips the characters that `normalizeText` would remove.

const MAX_QUERY_LENGTH = 200;
const MIN_WORD_LENGTH = 2;
/** A shorter word is the start of too many unrelated ones. */
const MIN_PARTIAL_LENGTH = 3;

const WORD_RANGES = 'א-תa-zA-Z0-9';
const IGNORED_RUN = `[${IGNORED_RANGES}]*`;
const WORD_START = `(?:^|[^${WORD_RANGES}${IGNORED_RANGES}])${IGNORED_RUN}`;
const WORD_END = `(?![א-ת]|${IGNORED_RUN}[${WORD_RANGES}])`;
/** The particles in the orders that Hebrew allows, as in "וכשב" or "שמה". */
const PARTICLES = 'ו?(?:ש|כש|לכש|מש)?(?:ה|ב|ל|כ|מ|כב|מה|מל)?'.replace(
  /[א-ת]/g,
  letter => `(?:${letter}${IGNORED_RUN})`,
);
/** Letters that cannot all be particles: a quick way to reject the end of a longer word. */
const NON_PARTICLES = '[אגדזחטינסעפצקרת][והבלמשכ]*';

const FINAL_FORMS: Record<string, string> = {כ: 'ך', מ: 'ם', נ: 'ן', פ: 'ף', צ: 'ץ'};
const LETTERS_RAREST_FIRST = 'טגזסצקפחדנעכאשברמתלהיו';

export interface SearchTerm {
  /** Matches the word, alone or behind particles. */
  wholeWord: RegExp;
  /** Also matches longer words that start with it. Equals `wholeWord` for a short word. */
  partialWord: RegExp;
}

function getLetterPattern(letter: string, isLast: boolean): string {
  const otherForm = (isLast && FINAL_FORMS[letter]) || letter.toUpperCase();
  return otherForm === letter ? letter : `[${letter}${otherForm}]`;
}

/** The engine skips fastest to a single rare character, so a character class comes last. */
function findRarestIndex(letterPatterns: readonly string[]): number {
  const frequencyRanks = letterPatterns.map(pattern =>
    pattern.length === 1 ? LETTERS_RAREST_FIRST.indexOf(pattern) : Infinity,
  );
  return frequencyRanks.indexOf(Math.min(...frequencyRanks));
}

/**
 * The pattern consumes `word` from its rarest letter on, and checks the start of the word in
 * lookbehinds, the cheapest cases first. `tokenizeText` leaves no metacharacter in `word`.
 */
function compileWord(word: string, ending: string): RegExp {
  const letterPatterns = [...word].map((letter, index, letters) =>
    getLetterPattern(letter, index === letters.length - 1),
  );
  const plain = letterPatterns.join('');
  const marked = letterPatterns.join(IGNORED_RUN);
  // The tail runs at every candidate, where an alternation fails faster than IGNORED_RUN.
  const tail = letterPatterns
    .slice(findRarestIndex(letterPatterns))
    .reduce((pattern, letter) => `${pattern}(?:${letter}|[${IGNORED_RANGES}]+${letter})`);
  const start = `(?<!${NON_PARTICLES}${plain})(?<= ${plain}|${WORD_START}${PARTICLES}${marked})`;
  return new RegExp(tail + ending + start);
}

/**
 * Returns a term for each distinct word of `query`, longest first, since that one rules out the
 * most texts. Returns none unless some word has MIN_WORD_LENGTH letters.
 */
export function parseQuery(query: string): SearchTerm[] {
  const words = [...new Set(tokenizeText(query.slice(0, MAX_QUERY_LENGTH)))];
  if (words.every(word => word.length < MIN_WORD_LENGTH)) {
    return [];
  }
  const unfinishedWord = words.length > 1 ? words.at(-1) : undefined;
  return words
    .sort((first, second) => second.length - first.length)
    .map(word => {
      const wholeWord = compileWord(word, WORD_END);
      const allowsPartial = word.length >= MIN_PARTIAL_LENGTH || word === unfinishedWord;
      return {wholeWord, partialWord: allowsPartial ? compileWord(word, '') : wholeWord};
    });
}
