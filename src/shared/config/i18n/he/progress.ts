export const progress = {
  title: 'התקדמות',
} as const;
