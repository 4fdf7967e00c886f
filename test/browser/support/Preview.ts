import {expect, type Locator, type Page} from '@playwright/test';
import {BANK_PACK_FILE, packBankAssets} from '../../../dev/bankPack';
import {createSampleSnapshot} from '../../../dev/sampleSnapshot';
import {
  createFreshSnapshot,
  createPhone,
  type Snapshot,
  SNAPSHOT_STORAGE_KEY,
} from '../../../dev/snapshot';
import {buildBankAssets} from '../../../scripts/assets/buildBankAssets';
import {refreshAppList} from '../../../src/entities/Device';
import {type Question, QuestionBank} from '../../../src/entities/QuestionBank';
import {AppDriver} from '../../standIns/AppDriver';
import {FakeClock} from '../../standIns/FakeClock';
import {createSeededRandom} from '../../standIns/seededRandom';

export const PIXLY = 'example.pixly';

const ANIMATION_DURATION_MS = 400;

const assetsWithoutText = buildBankAssets({includeText: false});
const readBankAsset = (name: string) => assetsWithoutText.get(name);
export const bank = new QuestionBank(readBankAsset, () => {});

export interface OpenOptions {
  /** 'consented' has consent, the service on and Pixly guarded at 5 minutes. */
  base?: 'fresh' | 'consented' | 'sample';
  /** Local time in Jerusalem; the default is Sunday 10:00. */
  start?: string;
  /** Serves the bank without the book's text, even where it is imported. */
  withoutText?: boolean;
  fontScale?: number;
  /** Brings the phone to the test's starting state before the page loads. */
  prepare?: (driver: AppDriver) => unknown;
}

/** One screen in one state, for the screenshots and the accessibility tests. */
export interface Scene extends OpenOptions {
  navigate?: (preview: Preview) => Promise<unknown>;
}

async function buildSnapshot({base = 'consented', start, prepare}: OpenOptions): Promise<Snapshot> {
  const {wallMs, zone} = FakeClock.createAt(start).state;
  const snapshot =
    base === 'sample'
      ? await createSampleSnapshot(wallMs, zone, readBankAsset)
      : createFreshSnapshot(wallMs, zone);
  const driver = new AppDriver(createPhone(snapshot), readBankAsset, createSeededRandom(1));
  await driver.restartProcess();
  if (base === 'consented') {
    driver.giveConsent();
    driver.phone.setPermission('service', true);
    driver.guardApp(PIXLY, 5);
    await driver.dispatch(refreshAppList());
  }
  await driver.phone.advanceTime(0);
  await prepare?.(driver);
  await driver.phone.advanceTime(0);
  return {...snapshot, clockPaused: true};
}

/** Operates the simulated phone by clicks. Its clock is paused, and moves only by the panel. */
export class Preview {
  readonly main: Locator;
  readonly wall: Locator;
  readonly sampleApp: Locator;
  readonly systemSettings: Locator;

  constructor(readonly page: Page) {
    this.main = page.getByTestId('main');
    this.wall = page.getByTestId('wall');
    this.sampleApp = page.getByTestId('sample-app');
    this.systemSettings = page.getByTestId('system-settings');
  }

  async open(options: OpenOptions = {}) {
    if (options.withoutText) {
      await this.page.route(`**/${BANK_PACK_FILE}`, route =>
        route.fulfill({body: packBankAssets(assetsWithoutText)}),
      );
    }
    await this.page.addInitScript(
      ({key, value}) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      {
        key: SNAPSHOT_STORAGE_KEY,
        value: JSON.stringify(await buildSnapshot(options)),
      },
    );
    await this.page.goto(`/?fontScale=${options.fontScale ?? 1}`);
  }

  async openScene(scene: Scene) {
    await this.open(scene);
    await expect(this.page.getByTestId('display')).not.toBeEmpty();
    await scene.navigate?.(this);
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.page.getByTestId('display').getByRole(role, {name});
  }

  getByText(text: string | RegExp) {
    return this.page.getByTestId('display').getByText(text).filter({visible: true});
  }

  /** Taps the buttons with these names, in order. */
  async tap(...names: Array<string | RegExp>) {
    for (const name of names) {
      await this.getByRole('button', name).click();
    }
  }

  async pressPanelButton(name: string) {
    const panel = this.page.getByRole('complementary');
    const toggle = this.page.getByRole('button', {name: 'Simulator controls'});
    await expect(this.page.getByTestId('display')).toBeVisible();
    const isFolded = await toggle.isVisible();
    if (isFolded) {
      await toggle.click();
    }
    await panel.getByRole('button', {name, exact: true}).click();
    if (isFolded) {
      await toggle.click();
    }
  }

  async pressHome() {
    await this.page.getByRole('navigation').getByRole('button', {name: 'דף הבית'}).click();
  }

  async pressBack() {
    await this.page.getByRole('navigation').getByRole('button', {name: 'הקודם'}).click();
  }

  async launchApp(label: string) {
    await this.pressHome();
    await this.page.getByTestId('launcher').getByRole('button', {name: label}).click();
  }

  /** Finds the question on screen in the bank, by its text and options. */
  async getShownQuestion(): Promise<Question> {
    const text = await this.page.getByTestId('question').filter({visible: true}).textContent();
    const options = await this.page.getByTestId('option').filter({visible: true}).allTextContents();
    return bank
      .getQuestionIds()
      .map(id => bank.getQuestion(id)!)
      .find(
        question =>
          question.text === text && options.every(option => question.options.includes(option)),
      )!;
  }

  async getOption(correct: boolean) {
    const {options, correctIndex} = await this.getShownQuestion();
    return this.page.getByRole('button', {
      name: options[correct ? correctIndex : (correctIndex + 1) % options.length],
      exact: true,
    });
  }

  async answerQuestion(correct: boolean) {
    await (await this.getOption(correct)).click();
  }

  async continueQuiz() {
    await this.page.getByTestId('continue').filter({visible: true}).click();
  }

  async passQuiz() {
    for (let index = 0; index < 3; index += 1) {
      await this.answerQuestion(true);
      await this.continueQuiz();
    }
  }
}
