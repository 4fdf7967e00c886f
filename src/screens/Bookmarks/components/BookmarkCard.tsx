import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatSectionRef, type SectionLocation} from '../../../entities/QuestionBank';
import {BookCover} from '../../../entities/QuestionBank/ui';
import {BookmarkToggle} from '../../../entities/Reading/ui';
import {Card, Column, ListRow, SPACING, useHasLargeText} from '../../../shared/ui';

export function BookmarkCard({location}: {location: SectionLocation}): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const {book, section} = location;
  return (
    <Card flush style={styles.card}>
      <Column fill>
        <ListRow
          title={section.title}
          caption={formatSectionRef(location)}
          leading={!hasLargeText && <BookCover bookId={book.id} width={33} />}
          trailing={null}
          onPress={() => navigation.navigate('Reader', {sectionId: section.id})}
        />
      </Column>
      <BookmarkToggle sectionId={section.id} title={section.title} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexDirection: 'row', paddingEnd: SPACING.xs}});
