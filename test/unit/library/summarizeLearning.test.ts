import {summarizeLearning} from '../../../src/features/LearningProgress';
import {createLibrary} from './createLibrary';

const SECTIONS = {
  'a-1-1': {questionCount: 2},
  'a-1-2': {},
  'a-2-1': {questionCount: 1},
  'b-1-1': {questionCount: 1},
};
const {bank} = createLibrary(SECTIONS);

test('a right answer makes its section learnt', () => {
  expect(summarizeLearning(bank, {'a-1-1-1': true}, []).statusBySection.get('a-1-1')).toBe(
    'learnt',
  );
});

test('a standing mistake keeps its section from counting', () => {
  const learning = summarizeLearning(bank, {'a-1-1-1': false, 'a-1-1-2': true}, ['a-1-1']);
  expect(learning.statusBySection.get('a-1-1')).toBe('missed');
  expect(learning).toMatchObject({totalLearntCount: 0, missedQuestionIds: ['a-1-1-1']});
});

test('counts answered and marked sections once, by chapter and by book', () => {
  const learning = summarizeLearning(bank, {'a-1-1-1': true, 'a-1-1-2': true, 'a-2-1-1': true}, [
    'a-1-2',
  ]);
  expect(Object.fromEntries(learning.learntCounts)).toEqual({a: 3, 'a-1': 2, 'a-2': 1});
});

test('ignores ids that left the bank', () => {
  const learning = summarizeLearning(bank, {'a-1-1-9': true, 'a-2-1-9': false}, ['a-1-9', 'c-1-1']);
  expect(learning).toMatchObject({totalLearntCount: 0, missedQuestionIds: []});
});

test('loads no chapter', () => {
  const library = createLibrary(SECTIONS);
  summarizeLearning(library.bank, {'a-1-1-1': true, 'b-1-1-1': false}, ['a-1-2']);
  expect([...library.readAssetNames]).toEqual(['catalog', 'questionIds']);
});
