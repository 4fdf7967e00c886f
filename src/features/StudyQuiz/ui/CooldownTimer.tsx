import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {Easing, useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {type Cooldown, COOLDOWN_MS, getCooldownRemainingMs} from '../../../entities/Quiz';
import {SECOND_MS} from '../../../shared/lib/time';
import {
  ActionButton,
  AppText,
  Column,
  defineStyles,
  RADII,
  useAnnouncement,
  useClockValue,
} from '../../../shared/ui';

const BAR_TIMING = {duration: SECOND_MS, easing: Easing.linear};

/** The countdown, with the retry button disabled under it until it ends. */
export function CooldownTimer({
  cooldown,
  onRetry,
}: {
  cooldown: Cooldown;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const seconds = useClockValue(now =>
    Math.ceil(getCooldownRemainingMs(cooldown, now) / SECOND_MS),
  );
  const percent = (100 * seconds * SECOND_MS) / COOLDOWN_MS;
  const barStyle = useAnimatedStyle(() => ({width: withTiming(`${percent}%`, BAR_TIMING)}));
  useAnnouncement(seconds === 0 ? t('quiz.cooldown.ready') : undefined);
  return (
    <>
      <Column gap="xs">
        <AppText variant="smallMedium" color="primary" centered limitScale style={styles.countdown}>
          {seconds > 0 ? t('quiz.cooldown.wait', {count: seconds}) : t('quiz.cooldown.ready')}
        </AppText>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, barStyle]} />
        </View>
      </Column>
      <ActionButton
        label={t('common.retry')}
        icon="refresh"
        disabled={seconds > 0}
        onPress={onRetry}
      />
    </>
  );
}

const useSheet = defineStyles(colors => ({
  countdown: {fontVariant: ['tabular-nums']},
  track: {borderRadius: RADII.pill, backgroundColor: colors.neutral.tint},
  bar: {height: 4, borderRadius: RADII.pill, backgroundColor: colors.primary.main},
}));
