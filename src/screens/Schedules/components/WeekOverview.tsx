import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {GuardedApp} from '../../../entities/GuardedApp';
import {getGuardedIntervals, type Schedule} from '../../../entities/Schedule';
import {WeekChart} from '../../../entities/Schedule/ui';
import {Card, ChoiceChip, Section, SPACING} from '../../../shared/ui';

interface WeekOverviewProps {
  apps: GuardedApp[];
  schedules: Schedule[];
}

/** The week of one app at a time, starting with the first that has a window. */
export function WeekOverview({apps, schedules}: WeekOverviewProps): ReactElement {
  const {t} = useTranslation();
  const [chosenPackage, setChosenPackage] = useState<string>();
  const scheduledPackages = new Set(schedules.flatMap(({packageNames}) => packageNames));
  const hasWindow = ({packageName}: GuardedApp): boolean => scheduledPackages.has(packageName);
  const orderedApps = [...apps.filter(hasWindow), ...apps.filter(app => !hasWindow(app))];
  const selectedApp = apps.find(({packageName}) => packageName === chosenPackage) ?? orderedApps[0];
  const selectedPackage = selectedApp?.packageName ?? '';
  return (
    <Section title={t('schedules.week')}>
      <Card flush>
        <FlatList
          horizontal
          initialNumToRender={5}
          data={orderedApps}
          keyExtractor={({packageName}) => packageName}
          renderItem={({item}) => (
            <ChoiceChip
              label={item.label}
              selected={item.packageName === selectedPackage}
              onPress={() => setChosenPackage(item.packageName)}
              style={styles.chip}
            />
          )}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        />
        <WeekChart intervals={getGuardedIntervals(schedules, selectedPackage)} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
  chip: {paddingHorizontal: SPACING.md},
});
