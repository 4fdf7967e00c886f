import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AboutScreen} from '../screens/About';
import {AppsScreen} from '../screens/Apps';
import {BudgetScreen} from '../screens/Budget';
import {DisclosureScreen} from '../screens/Disclosure';
import {GuardedAppDetailScreen} from '../screens/GuardedAppDetail';
import {HomeScreen} from '../screens/Home';
import {LogScreen} from '../screens/Log';
import {LooseningQuizScreen} from '../screens/LooseningQuiz';
import {ProtectionScreen} from '../screens/Protection';
import {ScheduleEditorScreen} from '../screens/ScheduleEditor';
import {SchedulesScreen} from '../screens/Schedules';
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
    </Stack.Navigator>
  );
}
