export const about = {
  title: 'אודות סייג',
  rowCaption: 'גרסה, רישיונות ויומן תקלות',
  version: 'גרסה {{version}}',
  description:
    'סייג הוא גדר שאדם מציב לעצמו. האפליקציה חינמית, בלי פרסומות, בלי חשבון ובלי חיבור לרשת.',
  licences: 'רישיונות',
  fonts: 'גופנים ברישיון {{licence, isolate}}',
  icons: 'סמלים ברישיון {{licence, isolate}}',
  libraries: 'קוד ברישיון {{licence, isolate}}',
  book: {
    title: 'הספר',
    credit:
      '״פניני הלכה״ מאת הרב אליעזר מלמד, בהוצאת מכון הר ברכה. הטקסט מובא ברישיון \u2066CC\u00a0BY\u00a04.0\u2069:',
    changes:
      'הערות השוליים והתמונות הוסרו. השאלות והתקצירים נוספו בבינה מלאכותית. המחבר והמוציא לאור לא בדקו את האפליקציה ולא נתנו לה הסכמה.',
  },
  log: {
    title: 'יומן תקלות',
    caption: 'נשמר במכשיר בלבד',
    empty: {
      title: 'היומן ריק',
      body: 'לא נרשמו תקלות. אם תהיה תקלה, היא תירשם כאן ולא תישלח לשום מקום.',
    },
    codes: {
      invalidQuestion: 'שאלה פגומה הושמטה',
      guardFailed: 'תקלה בשמירה',
      renderFailed: 'תקלה בהצגת מסך',
      writeFailed: 'כתיבת הנתונים נכשלה',
      dataDamaged: 'נמצאו נתונים פגומים',
      appListFailed: 'רשימת האפליקציות לא נטענה',
      fallbackRefused: 'המכשיר מנע את הפעלת הגיבוי',
      consentNeeded: 'השירות הופעל בלי הסכמה',
    },
  },
} as const;
