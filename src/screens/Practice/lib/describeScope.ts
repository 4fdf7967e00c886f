import {
  type Catalog,
  findBook,
  findChapter,
  findSection,
  formatChapterRef,
  formatSectionRef,
} from '../../../entities/QuestionBank';
import type {PracticeScope} from '../../../features/Practice';
import {i18n} from '../../../shared/config/i18n';

export function describeScope(scope: PracticeScope, catalog: Catalog): string | undefined {
  switch (scope.kind) {
    case 'all':
      return i18n.t('library.practice.allBooks');
    case 'mistakes':
      return i18n.t('library.mistakes.title');
    case 'book':
      return findBook(catalog, scope.id)?.title;
    case 'chapter': {
      const location = findChapter(catalog, scope.id);
      return location && formatChapterRef(location);
    }
    case 'section': {
      const location = findSection(catalog, scope.id);
      return location && formatSectionRef(location);
    }
  }
}
