import {findOnPath} from './findOnPath';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const executable = process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findOnPath).find(Boolean);
  if (!executable) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executable;
}
