export const wall = {
  leave: 'יציאה',
  leaveToLauncher: 'יציאה למסך הבית',
  unlock: {
    offer: 'החידון פותח {{minutes}}',
    reward: 'קיבלתם {{duration}} של שימוש',
    open: 'פתיחת {{app, isolate}}',
    lowBudget: 'במכסה היומית נותרו רק {{time}} דקות',
  },
  uninstall: {
    title: 'הגנה מפני הסרה',
    offer: 'החידון פותח את המסך לדקה',
    reward: 'מסך ההגדרות פתוח לדקה אחת',
    open: 'המשך להגדרות',
  },
  budget: {
    title: 'המכסה היומית נגמרה',
    body: 'זה הגבול שקבעתם לעצמכם להיום. אפשר לחזור אל {{app, isolate}} מחר.',
  },
} as const;
