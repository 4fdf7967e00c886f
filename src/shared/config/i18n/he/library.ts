export const library = {
  title: 'ספרייה',
} as const;
