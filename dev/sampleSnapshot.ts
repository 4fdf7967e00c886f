import {budgetEdited} from '../src/entities/Budget';
import {refreshAppList} from '../src/entities/Device';
import type {BankAssetReader} from '../src/entities/QuestionBank';
import {COOLDOWN_MS} from '../src/entities/Quiz';
import {SCHEDULE_PRESETS, scheduleSaved} from '../src/entities/Schedule';
import {DAY_MS, MINUTE_MS} from '../src/shared/lib/time';
import {AppDriver} from '../test/standIns/AppDriver';
import {LAUNCHER_PACKAGE, OWN_PACKAGE} from '../test/standIns/phoneState';
import {createSeededRandom} from '../test/standIns/seededRandom';
import {createFreshSnapshot, createPhone, type Snapshot} from './snapshot';

const VISITS_BY_DAY = [8, 7, 8, 6, 7, 5, 3, 6, 5, 7, 4, 2, 5, 4];

async function visitApp(driver: AppDriver, visitIndex: number): Promise<void> {
  const {phone} = driver;
  if (visitIndex % 2 === 0) {
    phone.openApp('example.loopi');
    phone.openApp(LAUNCHER_PACKAGE);
  }
  phone.openApp('example.pixly');
  if (visitIndex === 3) {
    driver.answerQuestion(false);
    await phone.advanceTime(COOLDOWN_MS);
  }
  driver.passQuiz();
  await phone.advanceTime(visitIndex === 1 ? 100_000 : 5 * MINUTE_MS);
  // A wall that a dark screen interrupts does not count as an exit.
  phone.setScreenOn(false);
  phone.openApp(OWN_PACKAGE);
  phone.setScreenOn(true);
}

/** Plays two weeks of use through the real guard, ending about twenty minutes after `wallMs`. */
export async function createSampleSnapshot(
  wallMs: number,
  zone: string,
  readBankAsset: BankAssetReader,
): Promise<Snapshot> {
  const startMs = wallMs - (VISITS_BY_DAY.length - 1) * DAY_MS;
  const snapshot = createFreshSnapshot(startMs, zone);
  Object.assign(snapshot.phone.permissions, {service: true, usage: true, overlay: true});
  const driver = new AppDriver(createPhone(snapshot), readBankAsset, createSeededRandom(1));
  await driver.restartProcess();
  driver.giveConsent();
  driver.guardApp('example.pixly', 5);
  driver.guardApp('example.loopi', 2);
  driver.guardApp('example.mivzakon', 10);
  await driver.dispatch(refreshAppList());
  driver.requestEdits(
    budgetEdited({enabled: true, capMinutes: 45}),
    ...Object.entries(SCHEDULE_PRESETS).map(([id, hours]) =>
      scheduleSaved({id, ...hours, packageNames: ['example.mivzakon']}),
    ),
  );
  driver.passQuiz();

  for (const [day, visitCount] of VISITS_BY_DAY.entries()) {
    await driver.phone.advanceTime(startMs + day * DAY_MS - snapshot.clock.wallMs);
    for (let visitIndex = visitCount; visitIndex > 0; visitIndex -= 1) {
      await visitApp(driver, visitIndex);
    }
  }
  await driver.phone.advanceTime(0);
  return snapshot;
}
