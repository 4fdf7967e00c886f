import {
  bookmarkToggled,
  learntMarkToggled,
  MAX_STORED_SECTION_IDS,
  READER_FONT_SIZE_RANGE,
  readerFontSizeSet,
  readingPositionSet,
  readingSlice,
} from '../../../src/entities/Reading';
import {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';

const {reducer, getInitialState} = readingSlice;

test('the reading state survives a restart, with ids that are not in the bank', async () => {
  const driver = await AppDriver.create();
  const position = {sectionId: 'removed-1-1', paragraph: 3};
  driver.dispatch(readingPositionSet(position));
  driver.dispatch(bookmarkToggled('removed-1-2'));
  driver.dispatch(learntMarkToggled('removed-1-3'));
  driver.dispatch(readerFontSizeSet(22));
  await flushMicrotasks();
  await driver.restartProcess();
  expect(driver.state.reading).toEqual({
    position,
    bookmarkedIds: ['removed-1-2'],
    markedLearntIds: ['removed-1-3'],
    fontSize: 22,
  });
});

test('a second toggle removes only that bookmark', () => {
  const actions = ['a-1-1', 'a-1-2', 'a-1-1'].map(id => bookmarkToggled(id));
  expect(actions.reduce(reducer, getInitialState()).bookmarkedIds).toEqual(['a-1-2']);
});

test('a full list drops its oldest id', () => {
  const bookmarkedIds = Array.from({length: MAX_STORED_SECTION_IDS}, (_, index) => `a-1-${index}`);
  const state = reducer({...getInitialState(), bookmarkedIds}, bookmarkToggled('b-1-1'));
  expect(state.bookmarkedIds).toEqual([...bookmarkedIds.slice(1), 'b-1-1']);
});

test('the font size is clamped to its range', () => {
  expect(reducer(undefined, readerFontSizeSet(99)).fontSize).toBe(READER_FONT_SIZE_RANGE.max);
});

test('an equal position leaves the state untouched, so nothing is written', () => {
  const state = reducer(undefined, readingPositionSet({sectionId: 'a-1-1', paragraph: 2}));
  expect(reducer(state, readingPositionSet({sectionId: 'a-1-1', paragraph: 2}))).toBe(state);
});
