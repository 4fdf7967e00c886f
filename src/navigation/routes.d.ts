import type {RouteProp} from '@react-navigation/native';
import type {ScheduleHours} from '../entities/Schedule';
import type {PracticeScope} from '../features/Practice';

declare global {
  type RouteParams = {
    /** `readOnly` shows the text with no Agree and Decline. */
    Disclosure: {readOnly: boolean} | undefined;
    Home: undefined;
    Apps: undefined;
    GuardedAppDetail: {packageName: string};
    Schedules: undefined;
    /** Without `scheduleId` it adds a window, starting from `hours` and `packageName`. */
    ScheduleEditor: {scheduleId?: string; hours?: ScheduleHours; packageName?: string};
    Budget: undefined;
    Shema: undefined;
    Protection: undefined;
    About: undefined;
    Log: undefined;
    LooseningQuiz: undefined;
    Library: undefined;
    Book: {bookId: string};
    Chapter: {chapterId: string};
    /** Opens at the evidence of `questionId`, at the words of `query`, or at `paragraph`. */
    Reader: {sectionId: string; questionId?: string; query?: string; paragraph?: number};
    Search: undefined;
    Bookmarks: undefined;
    Mistakes: undefined;
    Practice: {scope: PracticeScope};
    Progress: undefined;
  };

  interface ScreenProps<Name extends keyof RouteParams> {
    route: RouteProp<RouteParams, Name>;
  }

  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
