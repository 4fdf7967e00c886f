export const wall = {
  leave: 'יציאה',
  leaveToLauncher: 'יציאה למסך הבית',
  unlock: {
    offer: 'החידון מקנה {{minutes}}',
    reward: 'קיבלתם {{duration}} של שימוש',
    open: 'פתיחת {{app, isolate}}',
    lowBudget: 'במכסה היומית נותר פחות מזה: {{time}}',
    lowBudgetReward: 'קיבלתם את הזמן שנותר במכסה',
  },
  uninstall: {
    title: 'הגנה מפני הסרה',
    offer: 'החידון פותח את המסך לדקה',
    reward: 'מסך ההגדרות פתוח לדקה אחת',
    open: 'מעבר להגדרות',
  },
  budget: {
    title: 'המכסה היומית נגמרה',
    body: 'זה הגבול שקבעתם לעצמכם להיום, ולכן גם חידון לא יפתח עכשיו את {{app, isolate}}.',
  },
} as const;
