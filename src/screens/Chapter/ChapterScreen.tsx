import type {ReactElement} from 'react';
import {findChapter, formatChapterRef} from '../../entities/QuestionBank';
import {useProgressCaption} from '../../features/LearningProgress/ui';
import {PracticeFooter} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {RowGroup, ScrollBody, StackScreen, useDeferredRows} from '../../shared/ui';
import {SectionRow} from './components/SectionRow';

const VISIBLE_ROW_COUNT = 11;

export function ChapterScreen({route}: ScreenProps<'Chapter'>): ReactElement {
  const {chapterId} = route.params;
  const location = findChapter(useServices().bank.getCatalog(), chapterId);
  if (!location) {
    throw new Error(`The catalog has no chapter "${chapterId}"`);
  }
  const {title, sections} = location.chapter;
  const caption = useProgressCaption(chapterId, sections.length);
  const rows = useDeferredRows(sections, VISIBLE_ROW_COUNT);
  return (
    <StackScreen title={title} subtitle={formatChapterRef(location)}>
      <ScrollBody>
        <RowGroup title={caption}>
          {rows.map(section => (
            <SectionRow key={section.id} section={section} />
          ))}
        </RowGroup>
      </ScrollBody>
      <PracticeFooter scope={{kind: 'chapter', id: chapterId}} />
    </StackScreen>
  );
}
