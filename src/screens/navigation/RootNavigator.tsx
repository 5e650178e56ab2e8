import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../../hooks/usePalette';
import type { RootStackParams } from '../../types/navigation';
import { DARK_PALETTE } from '../../utils/theme';
import { AnionGapScreen } from '../AnionGapScreen';
import { EditValuesScreen } from '../EditValuesScreen';
import { ExportScreen } from '../export/ExportScreen';
import { PatientFormScreen } from '../patientForm/PatientFormScreen';
import { ResultScreen } from '../result/ResultScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const palette = usePalette();
  const baseTheme = palette === DARK_PALETTE ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="AnionGap" component={AnionGapScreen} />
        <Stack.Screen name="EditValues" component={EditValuesScreen} />
        <Stack.Screen name="PatientForm" component={PatientFormScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
