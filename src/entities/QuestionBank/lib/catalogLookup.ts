import type {Catalog, CatalogBook, CatalogChapter, CatalogSection} from '../model/bank.types';
import {getParentId} from './getParentId';

export interface ChapterLocation {
  book: CatalogBook;
  chapter: CatalogChapter;
}

export interface SectionLocation extends ChapterLocation {
  section: CatalogSection;
}

export function findBook(catalog: Catalog, bookId: string): CatalogBook | undefined {
  return catalog.books.find(({id}) => id === bookId);
}

export function findChapter(catalog: Catalog, chapterId: string): ChapterLocation | undefined {
  const book = findBook(catalog, getParentId(chapterId));
  const chapter = book?.chapters.find(({id}) => id === chapterId);
  return book && chapter && {book, chapter};
}

export function findSection(catalog: Catalog, sectionId: string): SectionLocation | undefined {
  const parent = findChapter(catalog, getParentId(sectionId));
  const section = parent?.chapter.sections.find(({id}) => id === sectionId);
  return parent && section && {...parent, section};
}

/** Crosses chapters, and stops at the ends of the book. */
export function getAdjacentSections({book, section}: SectionLocation): {
  previous?: CatalogSection;
  next?: CatalogSection;
} {
  const sections = book.chapters.flatMap(chapter => chapter.sections);
  const index = sections.findIndex(({id}) => id === section.id);
  return {previous: sections[index - 1], next: sections[index + 1]};
}

export function countSections(book: CatalogBook): number {
  return book.chapters.reduce((sum, {sections}) => sum + sections.length, 0);
}
