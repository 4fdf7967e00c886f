import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {WordRange} from '../../../shared/lib/wordRange';
import {AppText, Column, defineStyles, FONTS} from '../../../shared/ui';
import {splitParagraph} from '../lib/splitParagraph';
import type {Passage} from '../model/bank.types';

interface PassageTextProps {
  passage: Passage;
  highlights?: readonly WordRange[];
}

/** The book's own words, in the serif face that nothing of ours uses. */
export function PassageText({passage, highlights = []}: PassageTextProps): ReactElement {
  const styles = useSheet();
  return (
    <Column gap="md" testID="passage">
      {passage.passageText.split('\n').map((paragraph, index) => {
        const isInParagraph = (range: WordRange): boolean => range.paragraph === index + 1;
        const spans = splitParagraph(
          paragraph,
          passage.boldRanges.filter(isInParagraph),
          highlights.filter(isInParagraph),
        );
        return (
          <AppText key={index} variant="book">
            {spans.map(({text, bold, highlighted}, spanIndex) => (
              <Text
                key={spanIndex}
                style={[bold && styles.bold, highlighted && styles.highlighted]}>
                {text}
              </Text>
            ))}
          </AppText>
        );
      })}
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  bold: {fontFamily: FONTS.serifBold},
  highlighted: {backgroundColor: colors.highlight},
}));
