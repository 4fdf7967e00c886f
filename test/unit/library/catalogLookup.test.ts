import {
  findSection,
  formatSectionRef,
  getAdjacentSections,
} from '../../../src/entities/QuestionBank';
import {createLibrary} from './createLibrary';

const {catalog} = createLibrary({'a-1-1': {}, 'a-1-3': {}, 'a-15-16': {}, 'b-1-1': {}});

function getAdjacentIds(sectionId: string) {
  const {previous, next} = getAdjacentSections(findSection(catalog, sectionId)!);
  return [previous?.id, next?.id];
}

test('adjacent sections skip missing numbers and cross chapters', () => {
  expect(getAdjacentIds('a-1-3')).toEqual(['a-1-1', 'a-15-16']);
});

test('adjacent sections stop at the ends of a book', () => {
  expect(getAdjacentIds('a-15-16')).toEqual(['a-1-3', undefined]);
  expect(getAdjacentIds('b-1-1')).toEqual([undefined, undefined]);
});

test.each(['a-1-2', 'a-2-1', 'c-1-1', 'a', ''])('%j is not a section', sectionId => {
  expect(findSection(catalog, sectionId)).toBeUndefined();
});

test('a reference uses Hebrew numerals', () => {
  expect(formatSectionRef(findSection(catalog, 'a-15-16')!)).toBe('a טו, טז');
});
