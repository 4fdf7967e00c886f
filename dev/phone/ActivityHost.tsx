import {type ComponentType, memo, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** react-native-web resolves start and end from this prop, which React Native's types lack. */
const RTL_PROPS = {dir: 'rtl'};

interface ActivityHostProps {
  Root: ComponentType;
  visible: boolean;
  testId: string;
}

/** Like an Activity, it mounts its root when first shown and keeps it while in the background. */
export const ActivityHost = memo(({Root, visible, testId}: ActivityHostProps): ReactElement => {
  const [wasShown, setWasShown] = useState(visible);
  if (visible && !wasShown) {
    setWasShown(true);
  }
  return (
    <div className="activity" hidden={!visible} data-testid={testId}>
      <View {...RTL_PROPS} style={StyleSheet.absoluteFill}>
        {wasShown && <Root />}
      </View>
    </div>
  );
});
