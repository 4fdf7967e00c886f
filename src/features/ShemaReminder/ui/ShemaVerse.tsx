import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {AppText} from '../../../shared/ui';

const FADE_DURATION_MS = 900;

/** Fades in on mount; Reanimated skips the fade when the system asks for reduced motion. */
export function ShemaVerse(): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, {duration: FADE_DURATION_MS}));
  }, [opacity]);
  return (
    <Animated.View style={{opacity}}>
      <AppText variant="verse" centered limitScale>
        {t('shema.verse')}
      </AppText>
    </Animated.View>
  );
}
