import fc from 'fast-check';
import {parseQuery} from '../../../src/features/LibrarySearch';
import {normalizeText} from '../../../src/shared/lib/normalizeText';

function matchesWholeWords(query: string, text: string) {
  const terms = parseQuery(query);
  return terms.length > 0 && terms.every(({wholeWord}) => wholeWord.test(text));
}

test.each([...'והבלמשכ', 'וה', 'שב', 'ומה', 'וכשב', 'לכשה'])(
  'finds a word behind %s',
  particles => {
    expect(matchesWholeWords('גינה', `ראינו ${particles}גינה`)).toBe(true);
  },
);

test.each(['נגינה', 'מנגינה', 'בהגינה', 'נְגינה'])('does not find a word inside %s', text => {
  expect(matchesWholeWords('גינה', text)).toBe(false);
});

test.each([
  ['שבת', 'הַשַּׁבָּת'],
  ['שַׁבָּת', 'שבת'],
  ['ק"ש', 'ק״ש'],
  ['ק״ש', 'בק"ש'],
  ['ק”ש', 'ק"ש'],
  ['צ׳יפס', "צ'יפס"],
  ['עץ', "ב'עץ'"],
  ['לחמ', 'לחם'],
  ['קיימא', 'בר-קיימא'],
  ['קיימא', 'בר־קיימא'],
  ['(לחם*', 'לחם.'],
  ['iq', 'מבחן IQ'],
  ['\u200fלחם', 'סוף\nלחם'],
])('%s matches %j', (query, text) => {
  expect(matchesWholeWords(query, text)).toBe(true);
});

test('the text may hold every character that normalizeText removes', () => {
  const ignoredCharacters = Array.from({length: 0x3000}, (_, code) =>
    String.fromCharCode(code),
  ).filter(character => normalizeText(`ג${character}ד`) === 'גד');
  expect(ignoredCharacters.length).toBeGreaterThan(0);
  expect(ignoredCharacters.filter(character => !matchesWholeWords('גד', `ג${character}ד`))).toEqual(
    [],
  );
});

test('a word with niqqud does not end at its last vowel mark', () => {
  expect(matchesWholeWords('גד', 'גָּדֵר')).toBe(false);
});

test('a dot is not a wildcard', () => {
  expect(matchesWholeWords('גי.ה', 'גינה')).toBe(false);
});

test('three letters also match the start of a word', () => {
  expect(parseQuery('גינ')[0].partialWord.test('בגינות')).toBe(true);
});

test('two letters alone match only a whole word', () => {
  expect(parseQuery('גי')[0].partialWord.test('גינה')).toBe(false);
});

test('the last of several words may be unfinished at any length', () => {
  expect(parseQuery('גינה י').every(({partialWord}) => partialWord.test('גינה יפה'))).toBe(true);
});

test.each(['', '  ', '(', '*', '\\', '"', 'א'])('%j has no terms', query => {
  expect(parseQuery(query)).toEqual([]);
});

test('any query compiles, and matches its own normalised text', () => {
  const character = fc.oneof(
    fc.constantFrom(...'אבםןְּ"׳ ()[]{}*+?.^$|\\'),
    fc.string({unit: 'binary', maxLength: 1}),
  );
  fc.assert(
    fc.property(fc.string({unit: character, maxLength: 30}), query => {
      const text = normalizeText(query);
      expect(parseQuery(query).every(({wholeWord}) => wholeWord.test(text))).toBe(true);
    }),
    {numRuns: 2000, seed: 1},
  );
});
