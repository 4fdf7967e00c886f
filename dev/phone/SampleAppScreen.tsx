import type {ReactElement} from 'react';
import type {AppLayout, SampleApp} from '../sampleApps';

const ITEMS: Record<AppLayout, string[]> = {
  feed: [
    'שקיעה מעל הכנרת, בלי פילטר',
    'עשרה דברים שלא ידעתם על חומוס',
    'החתול הזה למד לפתוח את המקרר',
  ],
  video: ['חייבים לראות עד הסוף', 'עוגת שוקולד בשלושים שניות', 'רק עוד סרטון אחד'],
  chat: ['מי מביא חלות לשבת?', 'אני. כמה צריך?', 'שלוש, וגם משהו לקינוח', 'סגור, נתראה מחר'],
  grid: ['מומלץ היום', 'חדש', 'הכי פופולרי', 'במיוחד בשבילכם', 'לסוף השבוע', 'מהזמן האחרון'],
  dialer: [...'123456789*0#'],
  none: [],
};

export function SampleAppScreen({app}: {app: SampleApp}): ReactElement {
  return (
    <div className="sample-app" data-testid="sample-app">
      <h1 style={{background: app.color}}>
        <img src={app.iconUri} alt="" />
        {app.label}
      </h1>
      <ul className={app.layout} style={{color: app.color}}>
        {ITEMS[app.layout].map(text => (
          <li key={text}>
            <span>{text}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}
