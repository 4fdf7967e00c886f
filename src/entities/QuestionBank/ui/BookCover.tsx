import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName, RADII, type Tone, useColors} from '../../../shared/ui';

interface CoverDesign {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_COVER: CoverDesign = {icon: 'book-open-variant', tone: 'primary'};

const COVERS: Record<string, CoverDesign> = {
  brachot: {icon: 'fruit-grapes-outline', tone: 'accent'},
  tefila: {icon: 'weather-sunset-up', tone: 'warning'},
  tefilat_nashim: {icon: 'flower-tulip-outline', tone: 'success'},
  shabat: {icon: 'candle', tone: 'primary'},
  kashrut: {icon: 'silverware-fork-knife', tone: 'accent'},
  zmanim: {icon: 'menorah-fire', tone: 'warning'},
  pesach: {icon: 'glass-wine', tone: 'success'},
  moadim: {icon: 'calendar-star', tone: 'primary'},
  yamim: {icon: 'scale-balance', tone: 'accent'},
  sucot: {icon: 'palm-tree', tone: 'warning'},
  shviit: {icon: 'barley', tone: 'success'},
  haamvehaarez: {icon: 'star-david', tone: 'primary'},
  likutim_a: {icon: 'script-text-outline', tone: 'accent'},
  likutim_b: {icon: 'hand-heart-outline', tone: 'warning'},
  mishpacha: {icon: 'home-heart', tone: 'success'},
  giyur: {icon: 'waves', tone: 'primary'},
};

/** Decorative: the book's title is always beside it. */
export function BookCover({bookId, width = 42}: {bookId: string; width?: number}): ReactElement {
  const {icon, tone} = COVERS[bookId] ?? DEFAULT_COVER;
  const {main, tint} = useColors()[tone];
  return (
    <View style={[styles.cover, {width, backgroundColor: tint}]}>
      <View style={[styles.spine, {backgroundColor: main}]} />
      <View style={styles.front}>
        <Icon name={icon} size={Math.round(width * 0.55)} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {flexDirection: 'row', aspectRatio: 3 / 4, overflow: 'hidden', borderRadius: RADII.xs},
  spine: {width: '12%'},
  front: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
