import type {LaunchableApp} from '../src/shared/native/guardBridge';
import {DIALER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE} from '../test/standIns/phoneState';

export type AppLayout = 'feed' | 'video' | 'chat' | 'grid' | 'dialer' | 'none';

export interface SampleApp extends LaunchableApp {
  color: string;
  layout: AppLayout;
}

function createApp(
  packageName: string,
  label: string,
  color: string,
  layout: AppLayout,
  glyph: string,
): SampleApp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" rx="13" fill="${color}"/><path d="${glyph}" fill="#fff"/></svg>`;
  return {packageName, label, color, layout, iconUri: `data:image/svg+xml;base64,${btoa(svg)}`};
}

/** A dozen made-up apps, followed by the three that the launcher docks. */
export const SAMPLE_APPS: SampleApp[] = [
  createApp(
    'example.pixly',
    'Pixly',
    '#D6246E',
    'feed',
    'M10 17h7l3-4h8l3 4h7v18H10zM24 20a6 6 0 100 12 6 6 0 000-12z',
  ),
  createApp('example.loopi', 'Loopi', '#6D28D9', 'video', 'M18 13l18 11-18 11z'),
  createApp('example.pitput', 'פטפוט', '#15803D', 'chat', 'M11 13h26v18H23l-7 6v-6h-5z'),
  createApp('example.mivzakon', 'מבזקון', '#C81E1E', 'feed', 'M27 9L14 27h8l-2 12 14-19h-8z'),
  createApp(
    'example.blocko',
    'Blocko',
    '#C2410C',
    'grid',
    'M12 12h11v11H12zM25 25h11v11H25zM12 25h11v11H12z',
  ),
  createApp('example.streamo', 'Streamo', '#4338CA', 'video', 'M10 13h28v18H10zM18 34h12v3H18z'),
  createApp(
    'example.metzia',
    'מציאה: קניות, קופונים ומבצעים',
    '#A16207',
    'grid',
    'M13 19h22l2 18H11zM18 18a6 7 0 0112 0h-3a3 4 0 00-6 0z',
  ),
  createApp('example.chirpy', 'Chirpy', '#0369A1', 'feed', 'M9 24l29-12-6 25-8-7-5 5v-8z'),
  createApp(
    'example.goal',
    'גול 24',
    '#3F6212',
    'feed',
    'M15 11h18v9a9 9 0 01-7 9v4h5v4H17v-4h5v-4a9 9 0 01-7-9z',
  ),
  createApp(
    'example.tzlilim',
    'צלילים',
    '#0F766E',
    'grid',
    'M12 21h4v8h-4zM19 13h4v23h-4zM26 17h4v15h-4zM33 22h4v6h-4z',
  ),
  createApp(
    'example.igeret',
    'איגרת',
    '#1D4ED8',
    'chat',
    'M10 14h28L24 25zM10 18l14 11 14-11v16H10z',
  ),
  createApp('example.shvilim', 'שבילים', '#A21CAF', 'grid', 'M24 10l11 27-11-6-11 6z'),
  createApp(
    DIALER_PACKAGE,
    'טלפון',
    '#15803D',
    'dialer',
    'M13 12h6l3 7-4 3q3 6 8 8l3-4 7 3v6q-21 3-23-23z',
  ),
  createApp(
    OWN_PACKAGE,
    'סייג',
    '#0051B3',
    'none',
    'M13 18l3-4 3 4v17h-6zM21 15l3-4 3 4v20h-6zM29 18l3-4 3 4v17h-6zM9 21h30v3H9zM9 28h30v3H9z',
  ),
  createApp(
    SETTINGS_PACKAGE,
    'הגדרות',
    '#475569',
    'none',
    'M11 16h26v3H11zM11 29h26v3H11zM16 12h5v11h-5zM27 25h5v11h-5z',
  ),
];
