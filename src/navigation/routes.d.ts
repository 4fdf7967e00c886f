import type {RouteProp} from '@react-navigation/native';
import type {ScheduleHours} from '../entities/Schedule';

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
    Progress: undefined;
  };

  interface ScreenProps<Name extends keyof RouteParams> {
    route: RouteProp<RouteParams, Name>;
  }

  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
