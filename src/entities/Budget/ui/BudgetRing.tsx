import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {formatCountdown, MINUTE_MS} from '../../../shared/lib/time';
import {AppText, type Tone, useColors} from '../../../shared/ui';
import {type Budget, getBudgetRemainingMs} from '../model/budgetSlice';

const SIZE = 100;
const STROKE_WIDTH = 8;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

function getRingTone(remainingShare: number): Tone {
  if (remainingShare > 0.4) {
    return 'success';
  }
  return remainingShare > 0.15 ? 'warning' : 'error';
}

/** Shows the time left of an enabled budget. */
export function BudgetRing({budget}: {budget: Budget}): ReactElement {
  const {t} = useTranslation();
  const remainingMs = getBudgetRemainingMs(budget);
  const remainingShare = remainingMs / (budget.capMinutes * MINUTE_MS);
  const tone = getRingTone(remainingShare);
  const {main, tint} = useColors()[tone];
  return (
    <View accessible style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...CIRCLE} stroke={tint} />
        {remainingMs > 0 && (
          <Circle
            {...CIRCLE}
            stroke={main}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * remainingShare, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
          />
        )}
      </Svg>
      <AppText variant="title" color={tone} limitScale>
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText variant="caption" color="textSecondary" limitScale>
        {t(remainingMs > 0 ? 'budget.remaining' : 'budget.spent')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
});
