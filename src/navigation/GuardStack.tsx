import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AboutScreen} from '../screens/About';
import {AppsScreen} from '../screens/Apps';
import {BookScreen} from '../screens/Book';
import {BookmarksScreen} from '../screens/Bookmarks';
import {BudgetScreen} from '../screens/Budget';
import {ChapterScreen} from '../screens/Chapter';
import {DisclosureScreen} from '../screens/Disclosure';
import {GuardedAppDetailScreen} from '../screens/GuardedAppDetail';
import {HomeScreen} from '../screens/Home';
import {LibraryScreen} from '../screens/Library';
import {LogScreen} from '../screens/Log';
import {LooseningQuizScreen} from '../screens/LooseningQuiz';
import {MistakesScreen} from '../screens/Mistakes';
import {PracticeScreen} from '../screens/Practice';
import {ProgressScreen} from '../screens/Progress';
import {ProtectionScreen} from '../screens/Protection';
import {ReaderScreen} from '../screens/Reader';
import {ScheduleEditorScreen} from '../screens/ScheduleEditor';
import {SchedulesScreen} from '../screens/Schedules';
import {SearchScreen} from '../screens/Search';
import {ShemaScreen} from '../screens/Shema';
import {useAppSelector} from '../shared/store/hooks';

const Stack = createNativeStackNavigator<RouteParams>();

export function GuardStack(): ReactElement {
  const disclosureAnswered = useAppSelector(state => state.settings.disclosureAnswered);
  return (
    <Stack.Navigator
      initialRouteName={disclosureAnswered ? 'Home' : 'Disclosure'}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Disclosure" component={DisclosureScreen} />
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Apps" component={AppsScreen} />
      <Stack.Screen name="GuardedAppDetail" component={GuardedAppDetailScreen} />
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      <Stack.Screen name="Budget" component={BudgetScreen} />
      <Stack.Screen name="Shema" component={ShemaScreen} />
      <Stack.Screen name="Protection" component={ProtectionScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="LooseningQuiz" component={LooseningQuizScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Book" component={BookScreen} />
      <Stack.Screen name="Chapter" component={ChapterScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="Mistakes" component={MistakesScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
    </Stack.Navigator>
  );
}
