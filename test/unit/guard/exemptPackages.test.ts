import {describe, expect, it} from '@jest/globals';
import {LAUNCHER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver} from '../support/drivers';

describe('exempt packages', () => {
  it.each([
    OWN_PACKAGE,
    LAUNCHER_PACKAGE,
    SETTINGS_PACKAGE,
    'com.android.incallui',
    'com.alert.meserhadash',
    'com.google.android.cellbroadcastreceiver',
  ])('%s gets no wall even when it is stored as guarded', async packageName => {
    const driver = await createGuardingDriver();
    driver.guardApp(packageName, 5);
    driver.phone.openApp(packageName);
    expect(driver.phone.bridge.wall).toBeNull();
  });

  it.each(['launchers', 'dialers'] as const)(
    'a guarded app that joins the %s gets no wall',
    async role => {
      const {phone} = await createGuardingDriver();
      phone.state.systemPackages[role] = ['x'];
      phone.openApp('x');
      expect(phone.bridge.wall).toBeNull();
    },
  );

  it('a guarded app that becomes the launcher gets no native cover', async () => {
    const {phone} = await createGuardingDriver();
    phone.state.systemPackages.launchers = ['x'];
    phone.openApp('x');
    expect(phone.state.nativeConfig.guardedPackages).not.toContain('x');
  });

  it('a former launcher is guarded again', async () => {
    const {phone} = await createGuardingDriver();
    phone.state.systemPackages.launchers = ['x'];
    phone.openApp('x');
    phone.state.systemPackages.launchers = [LAUNCHER_PACKAGE];
    phone.openApp('x');
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('a former launcher is guarded again in the unfocused pane of a split screen', async () => {
    const {phone} = await createGuardingDriver();
    phone.state.systemPackages.launchers = ['x'];
    phone.openApp('x');
    phone.state.systemPackages.launchers = [LAUNCHER_PACKAGE];
    phone.openApp('y', ['x']);
    expect(phone.bridge.wall?.packageName).toBe('x');
  });
});
