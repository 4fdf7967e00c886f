import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {formatChapterRef, formatSectionRef} from '../../../entities/QuestionBank';
import {GeneratedText, MarkedText} from '../../../entities/QuestionBank/ui';
import {findMatches, type SearchHit, type SearchTerm} from '../../../features/LibrarySearch';
import {useServices} from '../../../shared/store/hooks';
import {AppText, Card, Column, Icon, Row} from '../../../shared/ui';
import {getHitPreview} from '../lib/getHitPreview';

const SNIPPET_SCALE = 0.87;

interface HitCardProps {
  hit: SearchHit;
  query: string;
  terms: readonly SearchTerm[];
}

export const HitCard = memo(({hit, query, terms}: HitCardProps): ReactElement => {
  const navigation = useNavigation();
  const {chapter, section} = hit;
  const {title} = section ?? chapter;
  const preview = getHitPreview(useServices().bank, hit, terms);

  function openHit(): void {
    Keyboard.dismiss();
    if (section) {
      navigation.navigate('Reader', {sectionId: section.id, query});
    } else {
      navigation.navigate('Chapter', {chapterId: chapter.id});
    }
  }

  return (
    <Card onPress={openHit}>
      <Column gap="sm" testID="hit">
        <Row>
          <Column fill>
            <MarkedText variant="label" text={title} highlights={findMatches(terms, title)} />
            <AppText variant="small" color="textSecondary">
              {section ? formatSectionRef({...hit, section}) : formatChapterRef(hit)}
            </AppText>
          </Column>
          <Icon name="chevron-left" />
        </Row>
        {preview?.source === 'passage' && (
          <MarkedText variant="book" scale={SNIPPET_SCALE} {...preview.snippet} />
        )}
        {preview?.source === 'summary' && (
          <GeneratedText kind="summary" scale={SNIPPET_SCALE} {...preview.snippet} />
        )}
      </Column>
    </Card>
  );
});
