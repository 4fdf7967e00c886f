import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {QuestionBank} from '../../entities/QuestionBank';
import type {Random} from '../../shared/lib/random';
import type {Clock, ClockReading, GuardBridge} from '../../shared/native/guardBridge';
import type {Notifier} from '../../shared/native/notifier';
import type {slicesReducer} from './rootReducer';

// Ambient, so that lower layers can name the store's types without importing from `app`.
declare global {
  interface AppServices {
    bridge: GuardBridge;
    notifier: Notifier;
    clock: Clock;
    random: Random;
    bank: QuestionBank;
  }

  type RootState = ReturnType<typeof slicesReducer>;
  type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
  type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

  /**
   * Runs after every command, native event and wake-up. It may return the delay in ms after which
   * it must run again even if nothing happens.
   */
  type GuardTask = (now: ClockReading) => AppThunk<number | void>;
}
