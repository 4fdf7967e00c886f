export const change = {
  outcome: {
    immediate: 'השינוי ייכנס לתוקף מיד.',
    quiz: 'השינוי מקל על השמירה, ולכן דורש חידון.',
    refused: 'המכסה היומית נגמרה, ולכן הקלות יתאפשרו רק בחצות.',
  },
  partialOutcome: {
    quiz: 'החלק המחמיר יחול מיד. ההקלה דורשת חידון.',
    refused: 'החלק המחמיר יחול מיד. המכסה נגמרה, ולכן הקלות יתאפשרו רק בחצות.',
  },
  shortOutcome: {
    immediate: 'אין צורך בחידון',
    quiz: 'נדרש חידון',
    refused: 'המכסה נגמרה, אפשר רק בחצות',
  },
  saveWithQuiz: 'המשך לחידון',
  quizTitle: 'חידון לפני הקלה',
  done: 'סיום',
  loosening: {
    minutesUp: 'הארכת הזמן של {{appLabel, isolate}} מ־{{fromMinutes}} ל־{{toMinutes}} דקות',
    disableApp: 'השהיית השמירה על {{appLabel, isolate}}',
    removeApp: 'הסרת {{appLabel, isolate}} מהשמירה',
    widenSchedule_one: 'צמצום שעות השמירה על {{appLabel, isolate}}',
    widenSchedule_two: 'צמצום שעות השמירה על שתי אפליקציות',
    widenSchedule_other: 'צמצום שעות השמירה על {{count}} אפליקציות',
    budgetUp: 'הגדלת המכסה היומית מ־{{fromMinutes}} ל־{{toMinutes}} דקות',
    budgetOff: 'כיבוי המכסה היומית',
    protectionOff: 'כיבוי ההגנה מפני הסרה',
    consentOff: 'ביטול ההסכמה ועצירת השמירה',
  },
} as const;
