export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.08)';
