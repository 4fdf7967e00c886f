import type {ReactElement} from 'react';
import type {LayoutRectangle} from 'react-native';
import type {WordRange} from '../../../shared/lib/wordRange';
import {Column} from '../../../shared/ui';
import type {Passage} from '../model/bank.types';
import {MarkedText} from './MarkedText';

interface PassageTextProps {
  passage: Passage;
  highlights?: readonly WordRange[];
  scale?: number;
  /** `paragraph` is 1-based, and `layout` is relative to the top of the passage. */
  onParagraphLayout?: (paragraph: number, layout: LayoutRectangle) => void;
}

/** The book's own words, in the serif face that nothing of ours uses. */
export function PassageText({
  passage,
  highlights = [],
  scale,
  onParagraphLayout,
}: PassageTextProps): ReactElement {
  return (
    <Column gap="md" testID="passage">
      {passage.passageText.split('\n').map((text, index) => {
        const isInParagraph = (range: WordRange): boolean => range.paragraph === index + 1;
        return (
          <MarkedText
            key={index}
            variant="book"
            text={text}
            scale={scale}
            boldRanges={passage.boldRanges.filter(isInParagraph)}
            highlights={highlights.filter(isInParagraph)}
            onLayout={
              onParagraphLayout && (event => onParagraphLayout(index + 1, event.nativeEvent.layout))
            }
          />
        );
      })}
    </Column>
  );
}
