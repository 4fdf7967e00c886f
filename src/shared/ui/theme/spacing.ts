export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32} as const;

export const RADII = {xs: 4, sm: 8, md: 12, lg: 16, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 48;

/** Keeps lines readable on a tablet or in landscape. */
export const CONTENT_COLUMN = {width: '100%', maxWidth: 600, alignSelf: 'center'} as const;
