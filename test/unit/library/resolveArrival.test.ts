import {resolveArrival} from '../../../src/screens/Reader/lib/resolveArrival';
import {createLibrary} from './createLibrary';

const {bank} = createLibrary({
  'a-1-1': {text: 'first garden\none two gate four', summary: 'a fence', questionCount: 1},
});

function resolveParams(params: Partial<RouteParams['Reader']>) {
  return resolveArrival(bank, 'garden', {sectionId: 'a-1-1', ...params});
}

test('a question highlights its evidence', () => {
  expect(resolveParams({questionId: 'a-1-1-1'}).passageHighlights).toEqual([
    bank.getQuestion('a-1-1-1')!.evidence,
  ]);
});

test('a question that left the bank opens at the top', () => {
  expect(resolveParams({questionId: 'a-1-1-9'})).toEqual({});
});

test.each([
  ['the passage', 'gate', {paragraph: 2, share: 0}],
  ['the summary', 'fence', 'summary'],
  ['the heading', 'garden', undefined],
])('a search hit in %s scrolls there', (_field, query, expectedTarget) => {
  expect(resolveParams({query}).target).toEqual(expectedTarget);
});

test('a stored position scrolls to the top of its paragraph', () => {
  expect(resolveParams({paragraph: 2}).target).toEqual({paragraph: 2, share: 0});
});
