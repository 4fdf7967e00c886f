import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';

const MAX_ENTRIES = 100;
const MAX_DETAIL_LENGTH = 300;

const logEntrySchema = z.object({
  wallMs: z.number(),
  code: z.enum([
    'invalidQuestion',
    'guardFailed',
    'renderFailed',
    'writeFailed',
    'dataDamaged',
    'appListFailed',
    'fallbackRefused',
    'consentNeeded',
  ]),
  detail: z.string(),
});

export const logSchema = z.array(logEntrySchema);

export type LogEntry = z.infer<typeof logEntrySchema>;

/** The on-device log, oldest first. It never holds text from another app's screen. */
export const logSlice = createSlice({
  name: 'log',
  initialState: [] as LogEntry[],
  reducers: {
    entryLogged: (entries, {payload}: PayloadAction<LogEntry>) =>
      [...entries, payload].slice(-MAX_ENTRIES),
  },
});

/** Appends an entry, unless it repeats the previous one. */
export function logError(code: LogEntry['code'], cause: unknown = ''): AppThunk {
  return (dispatch, getState, {clock}) => {
    const detail = String(cause).slice(0, MAX_DETAIL_LENGTH);
    const previous = getState().log.at(-1);
    if (previous?.code !== code || previous.detail !== detail) {
      dispatch(logSlice.actions.entryLogged({wallMs: clock.readClock().wallMs, code, detail}));
    }
  };
}
