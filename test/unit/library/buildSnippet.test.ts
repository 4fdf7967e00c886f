import {splitParagraph} from '../../../src/entities/QuestionBank/lib/splitParagraph';
import {buildSnippet, parseQuery} from '../../../src/features/LibrarySearch';

const FILLER = Array(30).fill('x').join(' ');

/** Returns the snippet with each highlight in brackets. */
function formatSnippet(query: string, body: string) {
  const {text, highlights} = buildSnippet(parseQuery(query), body);
  return splitParagraph(text, [], highlights)
    .map(span => (span.highlighted ? `[${span.text}]` : span.text))
    .join('');
}

test('highlights the word as written, with its particles and niqqud', () => {
  expect(formatSnippet('גדר', 'ליד הַגָּדֵר ישבנו')).toBe('ליד [הַגָּדֵר] ישבנו');
});

test('joins adjacent matches into one highlight', () => {
  expect(formatSnippet('red gate', 'a red gate opens')).toBe('a [red gate] opens');
});

test('marks both cuts of a long paragraph', () => {
  expect(formatSnippet('gate', `${FILLER} gate ${FILLER}`)).toMatch(/^…(x ){5}\[gate\]( x){12}…$/);
});

test('prefers the paragraph that has the most query words together', () => {
  expect(formatSnippet('red gate', 'one gate\nthe gate is red')).toBe('the [gate] is [red]');
});

test('highlights longer words only where the whole word is absent', () => {
  expect(formatSnippet('gate', 'gates and gate')).toBe('gates and [gate]');
  expect(formatSnippet('gate', 'two gates')).toBe('two [gates]');
});

test('quotes the opening words when only the heading matched', () => {
  expect(formatSnippet('gate', 'first paragraph\nsecond paragraph')).toBe('first paragraph');
});
