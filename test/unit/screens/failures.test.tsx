import {afterEach, beforeEach, describe, expect, it, jest} from '@jest/globals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {composeApp} from '../../../src/app/composeApp';
import {QuestionBank} from '../../../src/entities/QuestionBank';
import {i18n} from '../../../src/shared/config/i18n';
import {SECOND_MS} from '../../../src/shared/lib/time';
import type {FakePhone} from '../../standIns/FakePhone';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {LAUNCHER_PACKAGE} from '../../standIns/phoneState';
import {readSampleBankAsset} from '../../standIns/sampleBank';
import {createSeededRandom} from '../../standIns/seededRandom';
import {createGuardingDriver} from '../support/drivers';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{default: object}>('react-native-safe-area-context/jest/mock').default,
);

const SAMPLE_QUESTION = /כמה הם/;

async function startApp(phone: FakePhone) {
  const app = composeApp({
    ...phone.spawnProcess(),
    random: createSeededRandom(1),
    readBankAsset: readSampleBankAsset,
  });
  await flushMicrotasks();
  return app;
}

async function renderMainRoot(phone: FakePhone): Promise<void> {
  const {MainRoot} = await startApp(phone);
  render(<MainRoot />);
  await act(flushMicrotasks);
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', {name}));
  await act(flushMicrotasks);
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a render error in the wall', () => {
  let phone: FakePhone;
  let getQuestion: jest.Spied<QuestionBank['getQuestion']>;
  let logToConsole: jest.Spied<typeof console.error>;

  beforeEach(async () => {
    ({phone} = await createGuardingDriver());
    phone.openApp('x');
    const {WallRoot} = await startApp(phone);
    // React prints every error that a boundary catches.
    logToConsole = jest.spyOn(console, 'error').mockImplementation(() => {});
    getQuestion = jest.spyOn(QuestionBank.prototype, 'getQuestion').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    render(<WallRoot />);
    await act(flushMicrotasks);
  });

  afterEach(() => {
    getQuestion.mockRestore();
    logToConsole.mockRestore();
  });

  it('leaves the app covered by an error screen', () => {
    expect(screen.queryByText(i18n.t('common.renderError.title'))).not.toBeNull();
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('offers Home', async () => {
    await pressButton(i18n.t('wall.leaveToLauncher'));
    expect(phone.state.frontPackage).toBe(LAUNCHER_PACKAGE);
  });

  it('offers a retry that shows the question', async () => {
    getQuestion.mockRestore();
    await pressButton(i18n.t('common.retry'));
    expect(screen.queryByText(SAMPLE_QUESTION)).not.toBeNull();
  });

  it('is saved to the log', () => {
    expect(phone.storage.entries.log).toContain('Simulated render failure');
  });
});

describe('a failed read', () => {
  it('shows its own screen', async () => {
    const {phone} = await createGuardingDriver();
    phone.storage.failReads = true;
    await renderMainRoot(phone);
    expect(screen.queryByText(i18n.t('storage.unreadable.title'))).not.toBeNull();
  });

  it('opens Home with the stored consent after a retry', async () => {
    const {phone} = await createGuardingDriver();
    phone.storage.failReads = true;
    await renderMainRoot(phone);
    phone.storage.failReads = false;
    await pressButton(i18n.t('common.retry'));
    expect(screen.queryByText(i18n.t('home.status.on.title'))).not.toBeNull();
  });
});

describe('data of a newer format', () => {
  it('asks for an update', async () => {
    const {phone} = await createGuardingDriver();
    phone.storage.entries.settings = '{"version":2}';
    await renderMainRoot(phone);
    expect(screen.queryByText(i18n.t('storage.newerFormat.title'))).not.toBeNull();
  });
});

describe('Home', () => {
  it('shows a failed write until its retry succeeds', async () => {
    const {phone} = await createGuardingDriver();
    await renderMainRoot(phone);
    phone.storage.failWrites = true;
    await act(async () => phone.uninstallApp('x'));
    expect(screen.queryByText(i18n.t('storage.writeFailed'))).not.toBeNull();
    phone.storage.failWrites = false;
    await act(() => phone.advanceTime(5 * SECOND_MS));
    expect(screen.queryByText(i18n.t('storage.writeFailed'))).toBeNull();
  });

  it('reports restored data until the user acknowledges it', async () => {
    const {phone} = await createGuardingDriver();
    phone.storage.entries.settings = '{';
    await renderMainRoot(phone);
    expect(screen.queryByText(i18n.t('storage.restored'))).not.toBeNull();
    await pressButton(i18n.t('common.understood'));
    expect(screen.queryByText(i18n.t('storage.restored'))).toBeNull();
  });
});
