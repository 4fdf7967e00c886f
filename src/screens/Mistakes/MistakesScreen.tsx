import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoticeFooter, QuestionLinkCard} from '../../entities/QuestionBank/ui';
import {useLearning} from '../../features/LearningProgress/ui';
import {PracticeButton} from '../../features/Practice/ui';
import {useServices} from '../../shared/store/hooks';
import {AppText, CardList, EmptyState, ScrollBody, StackScreen} from '../../shared/ui';

export function MistakesScreen(): ReactElement {
  const {t} = useTranslation();
  const {bank} = useServices();
  const {missedQuestionIds} = useLearning();
  const count = missedQuestionIds.length;

  if (count === 0) {
    return (
      <StackScreen title={t('library.mistakes.title')}>
        <ScrollBody>
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            {...t('library.mistakes.empty', {returnObjects: true})}>
            <PracticeButton scope={{kind: 'all'}} />
          </EmptyState>
        </ScrollBody>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('library.mistakes.title')}>
      <CardList
        data={missedQuestionIds}
        keyExtractor={id => id}
        renderItem={({item}) => {
          const question = bank.getQuestion(item);
          return question ? <QuestionLinkCard question={question} /> : null;
        }}
        ListHeaderComponent={
          <>
            <AppText variant="label">{t('library.mistakes.caption', {count})}</AppText>
            <AppText variant="small" color="textSecondary">
              {t('library.mistakes.hint')}
            </AppText>
          </>
        }
      />
      <NoticeFooter>
        <PracticeButton scope={{kind: 'mistakes'}} />
      </NoticeFooter>
    </StackScreen>
  );
}
