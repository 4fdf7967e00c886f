import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {refreshAppList} from '../../entities/Device';
import {ShemaVerse} from '../../features/ShemaReminder/ui';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {ScreenFrame, SPACING, useIsTallWindow} from '../../shared/ui';
import {BudgetWall} from './components/BudgetWall';
import {UninstallWall} from './components/UninstallWall';
import {UnlockWall} from './components/UnlockWall';

export function QuizWallScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isTall = useIsTallWindow();
  const wall = useAppSelector(state => state.wall.current);
  const app = useAppSelector(state => wall && state.guardedApps[wall.packageName]);
  const isIconMissing = useAppSelector(
    state => app && !state.device.launchableApps[app.packageName],
  );
  useEffect(() => {
    if (isIconMissing) {
      dispatch(refreshAppList());
    }
  }, [isIconMissing, dispatch]);

  return (
    <ScreenFrame>
      <View style={isTall ? styles.spaciousVerse : styles.verse}>
        <ShemaVerse />
      </View>
      {wall?.reason === 'unlock' && app && <UnlockWall app={app} />}
      {wall?.reason === 'budget' && app && <BudgetWall app={app} />}
      {wall?.reason === 'uninstall' && <UninstallWall />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  verse: {paddingVertical: SPACING.sm},
  spaciousVerse: {paddingVertical: SPACING.xl},
});
