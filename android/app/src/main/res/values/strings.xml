<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="he">
    <string name="app_name">סייג</string>
    <!-- Repeats the disclosure screen word for word. SettingsMatcher recognises the service's page by this text. -->
    <string name="service_description">כדי לנעול אפליקציות מאחורי חידון הלכה קצר, סייג משתמש בשירות הנגישות של Android.\n\nמה השירות קורא: את שם החבילה של האפליקציה שעל המסך. אם תפעילו הגנה מפני הסרה, גם טקסט במסכי ההגדרות וההתקנה, כדי לזהות הסרה של סייג או כיבוי של השירות.\n\nמה הוא אינו קורא: הודעות, תמונות, סיסמאות או כל תוכן אחר של אפליקציות. הוא אינו מקליט מסך או שמע.\n\nהכול נשאר במכשיר: אין חשבון ואין חיבור לרשת. שום מידע אינו נאסף, נמכר או משותף.\n\nכלי לשליטה עצמית: סייג נועד לשליטה עצמית ולרווחה דיגיטלית, מתוך בחירה. הוא אינו עזר נגישות לאנשים עם מוגבלות.\n\nאפשר להפסיק בכל עת: כשמכבים את השירות השמירה נעצרת, והספרייה והחידונים ממשיכים לפעול. אם תאשרו גישה לנתוני שימוש והצגה מעל אפליקציות, השמירה תימשך במצב גיבוי.</string>

    <string name="cover_title">האפליקציה הזו בשמירה</string>
    <string name="cover_loading">רק רגע…</string>
    <string name="cover_stalled">הטעינה נמשכת יותר מהרגיל. אפשר לפתוח את סייג ולבדוק מה קרה.</string>
    <string name="cover_launch_blocked">המכשיר לא אפשר לחידון להיפתח. בפרטי האפליקציה של סייג, אשרו הצגה מעל אפליקציות וחלונות קופצים ברקע.</string>
    <string name="cover_multi_window">כדי להמשיך בה, פתחו אותה במסך מלא.</string>
    <string name="cover_home">יציאה למסך הבית</string>
    <string name="cover_open_app">פתיחת סייג</string>
</resources>
