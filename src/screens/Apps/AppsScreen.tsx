import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {isBudgetSpent} from '../../entities/Budget';
import {UNDO_TIMEOUT_MS} from '../../features/Loosening';
import {useAppSelector} from '../../shared/store/hooks';
import {
  ActionButton,
  AppText,
  Column,
  ScreenFooter,
  SearchField,
  SPACING,
  StackScreen,
  TOUCH_TARGET_SIZE,
} from '../../shared/ui';
import {AppList} from './components/AppList';
import {useAppSearch} from './hooks/useAppSearch';
import {useAppToggle} from './hooks/useAppToggle';

/** Ends early enough that a tap during the snackbar's fade is still in time. */
const SNACKBAR_DURATION_MS = UNDO_TIMEOUT_MS - 2000;

export function AppsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const apps = useAppSearch(query);
  const isSpent = useAppSelector(state => isBudgetSpent(state.budget));
  const {lastAddedApp, setGuarded, dismissUndo} = useAppToggle();
  return (
    <StackScreen title={t('apps.title')}>
      <Column gap="sm" style={styles.search}>
        <SearchField label={t('apps.search')} value={query} onChange={setQuery} />
        <AppText variant="caption" color="textSecondary" limitScale>
          {t(isSpent ? 'apps.hintBudgetSpent' : 'apps.hint')}
        </AppText>
      </Column>
      <AppList apps={apps} onChange={setGuarded} />
      {lastAddedApp && (
        <Snackbar
          key={lastAddedApp.packageName}
          visible
          duration={SNACKBAR_DURATION_MS}
          onDismiss={dismissUndo}
          wrapperStyle={styles.snackbar}
          action={{
            label: t('apps.undo'),
            contentStyle: styles.undo,
            onPress: () => setGuarded(lastAddedApp, false),
          }}>
          {t('apps.added', {app: lastAddedApp.label})}
        </Snackbar>
      )}
      <ScreenFooter>
        <ActionButton label={t('apps.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  // In the layout flow, so that it hides neither the last row nor the footer.
  snackbar: {position: 'relative', paddingBottom: 0},
  undo: {minHeight: TOUCH_TARGET_SIZE},
});
