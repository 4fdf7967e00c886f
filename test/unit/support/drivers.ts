import {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {LAUNCHER_PACKAGE} from '../../standIns/phoneState';

type DriverOptions = Parameters<typeof AppDriver.create>[0] & {minutesPerPass?: number};

/** App x is guarded and saved, and the launcher is in front. */
export async function createGuardingDriver({
  minutesPerPass = 5,
  ...options
}: DriverOptions = {}): Promise<AppDriver> {
  const driver = await AppDriver.create(options);
  driver.guardApp('x', minutesPerPass);
  driver.phone.openApp(LAUNCHER_PACKAGE);
  await flushMicrotasks();
  return driver;
}

export function unlockApp(driver: AppDriver, packageName: string): void {
  driver.phone.openApp(packageName);
  driver.passQuiz();
}

export function getLogCodes(driver: AppDriver): string[] {
  return driver.state.log.map(({code}) => code);
}
