import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../components/theme/metrics';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AccuracyScreen } from '../screens/accuracy/AccuracyScreen';
import { AnalysisResultsScreen } from '../screens/analysisResults/AnalysisResultsScreen';
import { BuildSheetScreen } from '../screens/buildSheet/BuildSheetScreen';
import { GeometryEditorScreen } from '../screens/geometryEditor/GeometryEditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { ParametricFormScreen } from '../screens/parametricForm/ParametricFormScreen';
import { ProjectListScreen } from '../screens/projectList/ProjectListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TemplatePickerScreen } from '../screens/templatePicker/TemplatePickerScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { TuneScreen } from '../screens/tune/TuneScreen';
import type { RouteParams } from '../screens/routes';
import { useOpenedFiles } from './useOpenedFiles';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  useOpenedFiles();
  const transition = useReducedMotion()
    ? ({ animation: 'fade', animationDuration: DURATIONS_MS.reducedMotion } as const)
    : {};
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, ...transition }}
    >
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
      <Stack.Screen name="ParametricForm" component={ParametricFormScreen} />
      <Stack.Screen name="GeometryEditor" component={GeometryEditorScreen} />
      <Stack.Screen name="AnalysisResults" component={AnalysisResultsScreen} />
      <Stack.Screen name="Tune" component={TuneScreen} />
      <Stack.Screen name="BuildSheet" component={BuildSheetScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Tools" component={ToolsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Accuracy" component={AccuracyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
