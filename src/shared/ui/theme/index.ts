export type {Colors, Tone} from './colors';
export * from './defineStyles';
export * from './paperTheme';
export * from './shadows';
export * from './spacing';
export * from './typography';
