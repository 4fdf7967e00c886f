<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="he">
    <string name="app_name">סייג</string>
    <!-- Must state the same facts as the disclosure screen. SettingsMatcher recognises the service's page by this text. -->
    <string name="service_description">סייג הוא כלי לשליטה עצמית ולאיזון דיגיטלי שמפעילים מרצון, ואינו עזר נגישות לאנשים עם מוגבלות.\n\nהשירות קורא את שם החבילה של האפליקציה שעל המסך, כדי להציג חידון לפני אפליקציות שבחרתם. אם הפעלתם הגנה מפני הסרה, הוא קורא גם את הטקסט במסכי ההגדרות וההתקנה, רק כדי לזהות מסך שמסיר את האפליקציה או מכבה את השירות.\n\nהשירות אינו קורא הודעות, תמונות, סיסמאות או תוכן אחר של אפליקציות, ואינו מקליט מסך או שמע. המידע נשאר במכשיר, אינו נמכר ואינו משותף. בלי הסכמתכם בתוך האפליקציה השירות אינו פועל, ואפשר לכבות אותו בכל עת.</string>

    <string name="cover_title">האפליקציה הזו שמורה</string>
    <string name="cover_loading">רק רגע…</string>
    <string name="cover_stalled">הטעינה נמשכת יותר מהרגיל. אפשר לפתוח את סייג ולבדוק מה קרה.</string>
    <string name="cover_launch_blocked">המכשיר לא איפשר לחידון להיפתח. בפרטי האפליקציה של סייג, אשרו הצגה מעל אפליקציות אחרות וחלונות קופצים ברקע.</string>
    <string name="cover_multi_window">כדי להמשיך בה, פתחו אותה במסך מלא.</string>
    <string name="cover_home">למסך הבית</string>
    <string name="cover_open_app">פתיחת סייג</string>
</resources>
