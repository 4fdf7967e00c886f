import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SectionLocation, WordSpan} from '../../../entities/QuestionBank';
import {MarkedText} from '../../../entities/QuestionBank/ui';
import {formatHebrewNumeral} from '../../../shared/lib/hebrewNumerals';
import {AppText, Column, FONTS, useAnnouncement} from '../../../shared/ui';

const HEADING_SCALE = 1.2;

interface SectionHeadingProps {
  location: SectionLocation;
  highlights?: readonly WordSpan[];
  scale: number;
}

export function SectionHeading({location, highlights, scale}: SectionHeadingProps): ReactElement {
  const {t} = useTranslation();
  const {chapter, section} = location;
  useAnnouncement(section.title);
  return (
    <Column>
      <AppText variant="smallMedium" color="textSecondary">
        {t('library.reader.chapterHeading', {
          numeral: formatHebrewNumeral(chapter.number),
          title: chapter.title,
        })}
      </AppText>
      <MarkedText
        role="heading"
        variant="book"
        text={section.title}
        highlights={highlights}
        scale={scale * HEADING_SCALE}
        style={styles.title}
      />
    </Column>
  );
}

const styles = StyleSheet.create({title: {fontFamily: FONTS.serifBold}});
