import {QuestionBank} from '../../../src/entities/QuestionBank';
import {searchLibrary, type SearchResults} from '../../../src/features/LibrarySearch';
import {createLibrary} from './createLibrary';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function collectUpdates(bank: QuestionBank, query: string) {
  const updates: SearchResults[] = [];
  searchLibrary(bank, query, results => updates.push(results));
  jest.runAllTimers();
  return updates;
}

function findIds(sections: Parameters<typeof createLibrary>[0], query: string) {
  const {hits} = collectUpdates(createLibrary(sections).bank, query).at(-1)!;
  return hits.map(({chapter, section}) => (section ?? chapter).id);
}

/** Loading a chapter's text takes longer than a time slice. */
function createSlowLibrary() {
  const library = createLibrary({
    'a-1-1': {text: 'גינה'},
    'a-2-1': {text: 'גינה'},
    'a-3-1': {text: 'גינה'},
  });
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const readSlowly = (name: string) => {
    nowMs += name.startsWith('text-') ? 20 : 0;
    return library.readBankAsset(name);
  };
  return {...library, bank: new QuestionBank(readSlowly, () => {})};
}

test('ranks headings before passages, and passages before summaries', () => {
  const sections = {
    'a-1-1': {summary: 'גינה'},
    'a-1-2': {text: 'גינה'},
    'b-1-1': {title: 'גינה'},
    'b-1-2': {},
  };
  expect(findIds(sections, 'גינה')).toEqual(['b-1-1', 'a-1-2', 'a-1-1']);
});

test('ranks a whole word before the start of a longer one', () => {
  expect(findIds({'a-1-1': {text: 'גדרות'}, 'a-1-2': {text: 'גדרות וגדר'}}, 'גדר')).toEqual([
    'a-1-2',
    'a-1-1',
  ]);
});

test('ranks nearby words before scattered ones', () => {
  const sections = {'a-1-1': {text: `גינה ${'מילה '.repeat(40)}גדר`}, 'a-1-2': {text: 'גדר הגינה'}};
  expect(findIds(sections, 'גינה גדר')).toEqual(['a-1-2', 'a-1-1']);
});

test.each(['גינה גדר', 'גדר גינה'])('%s needs both words, in any order', query => {
  const sections = {
    'a-1-1': {text: 'גדר'},
    'a-1-2': {text: 'גדר סביב הגינה'},
    'a-1-3': {text: 'גינה'},
  };
  expect(findIds(sections, query)).toEqual(['a-1-2']);
});

test('the words may be split between a heading and its passage', () => {
  expect(findIds({'a-1-1': {title: 'גינה', text: 'גדר'}}, 'גדר גינה')).toEqual(['a-1-1']);
});

test('lists a section once when several of its fields match', () => {
  expect(findIds({'a-1-1': {title: 'גינה', text: 'גינה', summary: 'גינה'}}, 'גינה')).toEqual([
    'a-1-1',
  ]);
});

test('finds a chapter by its own heading', () => {
  expect(findIds({'garden-1-1': {}, 'house-1-1': {}}, 'garden')).toEqual(['garden-1']);
});

test('a query with no words completes with no hits', () => {
  expect(collectUpdates(createLibrary({'a-1-1': {}}).bank, '(*')).toMatchObject([
    {hits: [], isComplete: true},
  ]);
});

test('reports the first hits before it completes', () => {
  const updates = collectUpdates(createSlowLibrary().bank, 'גינה');
  expect(updates.map(({hits, isComplete}) => [hits.length, isComplete])).toEqual([
    [1, false],
    [3, true],
  ]);
});

test('a cancelled search loads no further chapter', () => {
  const {bank, readAssetNames} = createSlowLibrary();
  const cancelSearch = searchLibrary(bank, 'גינה', () => cancelSearch());
  jest.runAllTimers();
  expect([...readAssetNames]).toEqual(['catalog', 'text-a-1']);
});
