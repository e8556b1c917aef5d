import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { PasswordPrompt } from '@/components/auth/PasswordPrompt';
import { LocationHost } from '@/components/location/LocationHost';
import { PhotoHost } from '@/components/photos/PhotoHost';
import { useSession } from '@/contexts/SessionContext';
import { useThemeColors } from '@/hooks/useThemeColors';
import { JobDetailScreen } from '@/screens/job/JobDetailScreen';
import { ProgressReportScreen } from '@/screens/job/ProgressReportScreen';

import { billingScreens } from './billingScreens';
import { jobFormScreens } from './jobFormScreens';
import { onSiteScreens } from './onSiteScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const formScreens = [
  { name: 'ProgressReport', component: ProgressReportScreen },
  ...onSiteScreens,
  ...billingScreens,
  ...jobFormScreens,
];

function useNavigationTheme() {
  const { isDark, background, primary } = useThemeColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, primary } };
}

export function SignedInNavigator() {
  const { isExpired } = useSession();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const createAnimationOptions = (animation) => ({ animation: isMotionReduced ? 'fade' : animation });

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, ...createAnimationOptions('default') }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        {/* Swiping back is off in forms, where it would compete with drawing and paging. */}
        <Stack.Group
          screenOptions={{
            ...createAnimationOptions('slide_from_bottom'),
            animationDuration: 280,
            gestureEnabled: false,
          }}
        >
          {formScreens.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isExpired && <PasswordPrompt />}
      <LocationHost />
      <PhotoHost />
    </NavigationContainer>
  );
}
