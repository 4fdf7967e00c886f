import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findSection, formatSectionRef} from '../../entities/QuestionBank';
import {BookmarkToggle} from '../../entities/Reading/ui';
import {useServices} from '../../shared/store/hooks';
import {IconAction, StackScreen} from '../../shared/ui';
import {SectionPage} from './components/SectionPage';
import {SectionPager} from './components/SectionPager';
import {TextSizeBar} from './components/TextSizeBar';

export function ReaderScreen({route}: ScreenProps<'Reader'>): ReactElement {
  const {sectionId} = route.params;
  const {t} = useTranslation();
  const [isSizeBarOpen, setSizeBarOpen] = useState(false);
  const location = findSection(useServices().bank.getCatalog(), sectionId);
  if (!location) {
    throw new Error(`The catalog has no section "${sectionId}"`);
  }
  const actions = (
    <>
      <IconAction
        icon="format-size"
        color={isSizeBarOpen ? 'primary' : 'text'}
        label={t('library.reader.textSize')}
        aria-expanded={isSizeBarOpen}
        onPress={() => setSizeBarOpen(!isSizeBarOpen)}
      />
      <BookmarkToggle sectionId={sectionId} title={location.section.title} />
    </>
  );
  return (
    <StackScreen title={formatSectionRef(location)} actions={actions}>
      {isSizeBarOpen && <TextSizeBar />}
      <SectionPage key={sectionId} location={location} params={route.params} />
      <SectionPager location={location} />
    </StackScreen>
  );
}
