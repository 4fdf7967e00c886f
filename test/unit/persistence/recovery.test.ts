import {describe, expect, it} from '@jest/globals';
import {recoveryAcknowledged} from '../../../src/entities/StorageStatus';
import type {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {createGuardingDriver, getLogCodes} from '../support/drivers';

async function restartWithEntries(entries: Record<string, string>): Promise<AppDriver> {
  const driver = await createGuardingDriver({minutesPerPass: 7});
  Object.assign(driver.phone.storage.entries, entries);
  await driver.restartProcess();
  await flushMicrotasks();
  return driver;
}

describe('a damaged entry', () => {
  it.each([
    '',
    'null',
    '{"version":1,"data":{"x":',
    '{"version":1}',
    '{"version":0,"data":{}}',
    '{"version":1,"data":{"x":{"minutesPerPass":999}}}',
  ])('%j falls back to the last good copy', async text => {
    const {state} = await restartWithEntries({guardedApps: text});
    expect(state).toMatchObject({guardedApps: {x: {minutesPerPass: 7}}, recovery: 'restored'});
  });

  it('is kept under its own key', async () => {
    const {phone} = await restartWithEntries({guardedApps: '{"truncated'});
    expect(phone.storage.entries['guardedApps.damaged']).toBe('{"truncated');
  });

  it('is replaced with the good copy', async () => {
    const {entries} = (await restartWithEntries({guardedApps: '{'})).phone.storage;
    expect(entries.guardedApps).toBe(entries['guardedApps.backup']);
  });

  it('is logged', async () => {
    expect(getLogCodes(await restartWithEntries({guardedApps: '{'}))).toContain('dataDamaged');
  });

  it('resets only its own slice when the backup is damaged too', async () => {
    const {state} = await restartWithEntries({budget: '{', 'budget.backup': '['});
    expect(state).toMatchObject({guardedApps: {x: {minutesPerPass: 7}}, recovery: 'reset'});
  });
});

describe('a missing entry', () => {
  it('is restored from its backup', async () => {
    const driver = await createGuardingDriver();
    delete driver.phone.storage.entries.guardedApps;
    await driver.restartProcess();
    expect(driver.state).toMatchObject({guardedApps: {x: {enabled: true}}, recovery: 'restored'});
  });
});

describe('a damaged journal', () => {
  it('falls back to the last snapshot and sets recovery', async () => {
    const {state} = await restartWithEntries({journal: '{'});
    expect(state).toMatchObject({guardedApps: {x: {minutesPerPass: 7}}, recovery: 'restored'});
  });

  it('is kept under its own key', async () => {
    const {phone} = await restartWithEntries({journal: '{'});
    expect(phone.storage.entries['journal.damaged']).toBe('{');
  });
});

describe('recovery', () => {
  it('is null after an ordinary restart', async () => {
    expect((await restartWithEntries({})).state.recovery).toBeNull();
  });

  it('survives a restart until the user sees it', async () => {
    const driver = await restartWithEntries({guardedApps: '{'});
    await driver.restartProcess();
    expect(driver.state.recovery).toBe('restored');
  });

  it('stays null once acknowledged', async () => {
    const driver = await restartWithEntries({guardedApps: '{'});
    driver.dispatch(recoveryAcknowledged());
    await flushMicrotasks();
    await driver.restartProcess();
    expect(driver.state.recovery).toBeNull();
  });
});
