import type {ReactElement} from 'react';
import {findChapter, formatChapterRef} from '../../entities/QuestionBank';
import {useProgressCaption} from '../../features/LearningProgress/ui';
import {PracticeFooter} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {RowGroup, ScrollBody, StackScreen} from '../../shared/ui';
import {SectionRow} from './components/SectionRow';

export function ChapterScreen({route}: ScreenProps<'Chapter'>): ReactElement {
  const {chapterId} = route.params;
  const location = findChapter(useServices().bank.getCatalog(), chapterId);
  if (!location) {
    throw new Error(`The catalog has no chapter "${chapterId}"`);
  }
  const {title, sections} = location.chapter;
  const caption = useProgressCaption(chapterId, sections.length);
  return (
    <StackScreen title={title} subtitle={formatChapterRef(location)}>
      <ScrollBody>
        <RowGroup visibleRowCount={11} title={caption}>
          {sections.map(section => (
            <SectionRow key={section.id} section={section} />
          ))}
        </RowGroup>
      </ScrollBody>
      <PracticeFooter scope={{kind: 'chapter', id: chapterId}} />
    </StackScreen>
  );
}
