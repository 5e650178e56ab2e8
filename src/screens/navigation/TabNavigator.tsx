import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PatientsStackParams, SettingsStackParams, TabParams } from '../../types/navigation';
import { NewEvaluationScreen } from '../NewEvaluationScreen';
import { PatientDetailScreen } from '../patientDetail/PatientDetailScreen';
import { PatientListScreen } from '../patientList/PatientListScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const PatientsStack = createNativeStackNavigator<PatientsStackParams>();
const SettingsStack = createNativeStackNavigator<SettingsStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

export function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName="NewEvaluationTab"
      backBehavior="initialRoute"
      screenOptions={SCREEN_OPTIONS}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="PatientsTab" component={PatientsNavigator} />
      <Tabs.Screen name="NewEvaluationTab" component={NewEvaluationScreen} />
      <Tabs.Screen name="SettingsTab" component={SettingsNavigator} />
    </Tabs.Navigator>
  );
}

function PatientsNavigator() {
  return (
    <PatientsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <PatientsStack.Screen name="PatientList" component={PatientListScreen} />
      <PatientsStack.Screen name="PatientDetail" component={PatientDetailScreen} />
    </PatientsStack.Navigator>
  );
}

function SettingsNavigator() {
  return (
    <SettingsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SettingsStack.Screen name="Settings" component={SettingsScreen} />
      <SettingsStack.Screen name="About" component={AboutScreen} />
    </SettingsStack.Navigator>
  );
}
