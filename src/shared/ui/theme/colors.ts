export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'accent' | 'neutral';

export interface ToneColors {
  /** For graphics only: its contrast is too low for text. */
  main: string;
  /** At least 4.5:1 on `tint`, on cards and on the background. */
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  background: string;
  card: string;
  text: string;
  textSecondary: string;
  divider: string;
  /** The border of a control; at least 3:1 on cards. */
  outline: string;
  filled: string;
  onFilled: string;
  brand: string;
  highlight: string;
  scrim: string;
}

export const LIGHT_COLORS: Colors = {
  background: '#F3F4F6',
  card: '#FFFFFF',
  text: '#111827',
  textSecondary: '#565E6C',
  divider: '#E5E7EB',
  outline: '#858D9A',
  filled: '#0051B3',
  onFilled: '#FFFFFF',
  brand: '#0051B3',
  highlight: '#FDE68A',
  scrim: 'rgba(0, 0, 0, 0.5)',
  primary: {main: '#007AFF', text: '#0051B3', tint: '#E3EFFF'},
  success: {main: '#10B981', text: '#047857', tint: '#DFF7EC'},
  warning: {main: '#F59E0B', text: '#92400E', tint: '#FEF3C7'},
  error: {main: '#EF4444', text: '#B91C1C', tint: '#FEE2E2'},
  accent: {main: '#9C27B0', text: '#7B1FA2', tint: '#F5E6F8'},
  neutral: {main: '#9CA3AF', text: '#4B5563', tint: '#E5E7EB'},
};

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#111418',
  card: '#1F2937',
  text: '#FFFFFF',
  textSecondary: '#B6BECB',
  divider: '#374151',
  outline: '#7C8696',
  filled: '#0A66D6',
  highlight: '#5C4710',
  scrim: 'rgba(0, 0, 0, 0.7)',
  primary: {main: '#4DA3FF', text: '#7DBBFF', tint: '#14304F'},
  success: {main: '#10B981', text: '#6EE7B7', tint: '#0E3529'},
  warning: {main: '#F59E0B', text: '#FCD34D', tint: '#3D2E0E'},
  error: {main: '#EF4444', text: '#FCA5A5', tint: '#451A1D'},
  accent: {main: '#BA68C8', text: '#E1B0EA', tint: '#3B2147'},
  neutral: {main: '#9CA3AF', text: '#D1D5DB', tint: '#323B49'},
};

export const WALL_COLORS: Colors = {...DARK_COLORS, background: '#0B0F17', card: '#23272E'};
