import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useSettings } from '../hooks/contexts';
import type { ScreenRegistry, StackParams } from '../navigation/routes';
import { backupScreens } from '../screens/backup/screens';
import { clientScreens } from '../screens/clients/screens';
import { entryScreens } from '../screens/entries/screens';
import { importScreens } from '../screens/import/screens';
import { jobScreens } from '../screens/jobs/screens';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { projectScreens } from '../screens/projects/screens';
import { reportScreens } from '../screens/reports/screens';
import { settingsScreens } from '../screens/settings/screens';
import { sharingScreens } from '../screens/sharing/screens';
import { renderScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const SCREENS: ScreenRegistry = {
  ...backupScreens,
  ...clientScreens,
  ...entryScreens,
  ...importScreens,
  ...jobScreens,
  ...projectScreens,
  ...reportScreens,
  ...settingsScreens,
  ...sharingScreens,
};

export function StackNavigator() {
  const { onboarded } = useSettings();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenErrorBoundary}
    >
      {onboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {Object.entries(SCREENS).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
