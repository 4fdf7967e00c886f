import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../shared/store/hooks';
import {AppText, Card, EmptyState, Row, ScrollBody, SPACING} from '../../../shared/ui';

export const SearchIntro = memo(({onSelect}: {onSelect: (query: string) => void}): ReactElement => {
  const {t} = useTranslation();
  const {hasText} = useServices().bank.getCatalog();
  return (
    <ScrollBody>
      <EmptyState
        icon="book-search-outline"
        title={t('library.search.intro.title')}
        body={t(hasText ? 'library.search.intro.withText' : 'library.search.intro.withoutText')}>
        <Row wrap gap="sm" align="stretch">
          {t('library.search.examples', {returnObjects: true}).map(example => (
            <Card key={example} flush onPress={() => onSelect(example)} style={styles.example}>
              <AppText variant="bodyMedium" color="primary" centered>
                {example}
              </AppText>
            </Card>
          ))}
        </Row>
      </EmptyState>
    </ScrollBody>
  );
});

const styles = StyleSheet.create({example: {flexGrow: 1, flexBasis: '40%', padding: SPACING.sm}});
