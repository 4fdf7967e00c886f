import {createRuntime, type Runtime} from '../../src/app/createRuntime';
import {appAdded} from '../../src/entities/GuardedApp';
import type {RuleEdit} from '../../src/entities/PendingChange';
import type {BankAssetReader} from '../../src/entities/QuestionBank';
import {type QuizTarget, selectQuiz} from '../../src/entities/Quiz';
import {consentGiven} from '../../src/entities/Settings';
import {getWallQuizTarget} from '../../src/entities/Wall';
import {type ChangeOutcome, LOOSEN_TARGET, requestChange} from '../../src/features/Loosening';
import {answerQuestion, continueGatingQuiz, openGatingQuiz} from '../../src/features/StudyQuiz';
import type {Random} from '../../src/shared/lib/random';
import type {LaunchableApp} from '../../src/shared/native/guardBridge';
import {FakeClock} from './FakeClock';
import {FakePhone} from './FakePhone';
import {FakeStorage} from './FakeStorage';
import {flushMicrotasks} from './flushMicrotasks';
import {createPhoneState, OWN_PACKAGE} from './phoneState';
import {readSampleBankAsset} from './sampleBank';
import {createSeededRandom} from './seededRandom';

interface DriverOptions {
  start?: string;
  zone?: string;
  seed?: number;
  readBankAsset?: BankAssetReader;
}

export function createTestApp(packageName: string): LaunchableApp {
  return {packageName, label: packageName, iconUri: ''};
}

/** Operates the real store, guard and persistence on a FakePhone, as the screens would. */
export class AppDriver {
  runtime!: Runtime;

  constructor(
    readonly phone: FakePhone,
    private readonly readBankAsset: BankAssetReader,
    private readonly random: Random,
  ) {}

  /** Starts with consent, every permission, the launcher in front, and apps x, y and z. */
  static async create({
    start,
    zone,
    seed = 1,
    readBankAsset = readSampleBankAsset,
  }: DriverOptions = {}): Promise<AppDriver> {
    const state = createPhoneState(['x', 'y', 'z'].map(createTestApp));
    Object.assign(state.permissions, {service: true, usage: true, overlay: true});
    const phone = new FakePhone(state, FakeClock.createAt(start, zone), new FakeStorage());
    const driver = new AppDriver(phone, readBankAsset, createSeededRandom(seed));
    await driver.restartProcess();
    driver.giveConsent();
    await flushMicrotasks();
    return driver;
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.runtime.store.dispatch;
  }

  async restartProcess(): Promise<void> {
    this.runtime = createRuntime({
      ...this.phone.spawnProcess(),
      random: this.random,
      readBankAsset: this.readBankAsset,
    });
    await this.runtime.start();
  }

  giveConsent(): void {
    this.dispatch(consentGiven(this.phone.clock.readClock()));
  }

  requestEdits(...edits: RuleEdit[]): ChangeOutcome {
    this.phone.openApp(OWN_PACKAGE);
    return this.dispatch(requestChange(edits));
  }

  guardApp(packageName: string, minutesPerPass: number): void {
    this.requestEdits(
      appAdded({
        packageName,
        label: packageName,
        minutesPerPass,
        addedAt: this.phone.clock.state.wallMs,
      }),
    );
  }

  /** Answers the open gating quiz's question and continues. Starts the retry if it is on offer. */
  answerQuestion(correct: boolean): void {
    const target = this.getOpenQuizTarget();
    this.dispatch(openGatingQuiz(target));
    const quiz = selectQuiz(this.state, target);
    const item = quiz?.items[quiz.currentIndex];
    const question = item && this.runtime.services.bank.getQuestion(item.questionId);
    if (!question || this.state.cooldown) {
      throw new Error('No question is on screen');
    }
    const wrongIndex = (question.correctIndex + 1) % question.options.length;
    this.dispatch(answerQuestion(target, correct ? question.correctIndex : wrongIndex));
    this.dispatch(continueGatingQuiz(target));
  }

  passQuiz(): void {
    const target = this.getOpenQuizTarget();
    do {
      this.answerQuestion(true);
    } while (selectQuiz(this.state, target));
  }

  private getOpenQuizTarget(): QuizTarget {
    const target = this.state.pendingChange
      ? LOOSEN_TARGET
      : getWallQuizTarget(this.phone.bridge.wall);
    if (!target) {
      throw new Error('No gating quiz is open');
    }
    return target;
  }
}
