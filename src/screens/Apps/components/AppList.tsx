import {memo, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Divider} from 'react-native-paper';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {defineStyles, ScrollBody} from '../../../shared/ui';
import {EmptyAppList} from './EmptyAppList';
import {PickerRow} from './PickerRow';

interface AppListProps {
  apps: LaunchableApp[];
  onChange: (app: LaunchableApp, guarded: boolean) => void;
}

export const AppList = memo(({apps, onChange}: AppListProps): ReactElement => {
  const styles = useSheet();
  if (apps.length === 0) {
    return (
      <ScrollBody>
        <EmptyAppList />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      data={apps}
      keyExtractor={({packageName}) => packageName}
      renderItem={({item}) => <PickerRow app={item} onChange={onChange} />}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
    />
  );
});

const useSheet = defineStyles(colors => ({list: {backgroundColor: colors.card}}));
