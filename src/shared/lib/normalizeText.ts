/** Niqqud, cantillation, every kind of geresh and quote mark, and bidi control characters. */
export const IGNORED_RANGES =
  '\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\'"`׳״‘’“”„\u200e\u200f\u202a-\u202e\u2066-\u2069';
const IGNORED_CHARACTERS = new RegExp(`[${IGNORED_RANGES}]`, 'g');
const SEPARATORS = /[\s!-/:-@[-_{-~\u05be\u05c0\u05c3\u2010-\u2027]+/g;
const FINAL_LETTERS = /[ךםןףץ]/g;

/** Each final letter precedes its regular form in Unicode. */
function convertFinalLetter(letter: string): string {
  return String.fromCharCode(letter.charCodeAt(0) + 1);
}

/** Reduces `text` to lower-case words separated by single spaces, for matching. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(FINAL_LETTERS, convertFinalLetter)
    .replace(SEPARATORS, ' ')
    .trim();
}

export function tokenizeText(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Removes outer whitespace, and the invisible bidi controls that pasted text can carry. */
export function trimInput(text: string): string {
  return text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
}
