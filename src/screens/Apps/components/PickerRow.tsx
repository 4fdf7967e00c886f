import {memo, type ReactElement} from 'react';
import {AppIcon} from '../../../entities/Device/ui';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {useAppSelector} from '../../../shared/store/hooks';
import {CheckboxRow} from '../../../shared/ui';

interface PickerRowProps {
  app: LaunchableApp;
  onChange: (app: LaunchableApp, guarded: boolean) => void;
}

export const PickerRow = memo(({app, onChange}: PickerRowProps): ReactElement => {
  const isGuarded = useAppSelector(state => app.packageName in state.guardedApps);
  return (
    <CheckboxRow
      leading={<AppIcon packageName={app.packageName} />}
      title={app.label}
      value={isGuarded}
      onChange={guarded => onChange(app, guarded)}
    />
  );
});
