import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render } from '@testing-library/react-native';

import { App } from '@/App';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesProvider } from '@/contexts/ServicesContext';

import { createTestServices } from './services';
import { createFakeDeviceAdapters } from '../dev/fakes/device';

// A screen's first render loads its modules, which can outlast the default of one second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const Stack = createNativeStackNavigator();

const ROUTE_NAMES = [
  'Tabs',
  'JobDetail',
  'ProgressReport',
  'EditFields',
  'PhotoViewer',
  'Signature',
  'Document',
  'JobForm',
];

const BlankScreen = () => null;

function createEnvironment(options) {
  const adapters = { ...createFakeDeviceAdapters(options), ...options.adapters };
  return createTestServices({ ...options, adapters });
}

async function renderAndFlush(element) {
  render(element);
  await act(async () => {});
}

/** Renders the whole app on real SQLite and the fake API. Takes the options of createTestServices, plus `locale`. */
export async function renderApp(options = {}) {
  const environment = options.environment ?? (await createEnvironment(options));
  await renderAndFlush(<App adapters={environment.adapters} services={environment.services} />);
  return environment;
}

/**
 * Renders `Screen` as the route "Subject" with `params`, above a blank "Tabs" route. The app's other routes are
 * blank unless `screens` maps their names to components. `navigation.getCurrentRoute()` tells where a press led.
 * To render again on the same data, unmount and pass the result as `environment`.
 */
export async function renderScreen(Screen, { params, screens, ...options } = {}) {
  const environment = options.environment ?? (await createEnvironment(options));
  const navigation = createNavigationContainerRef();
  const blankScreens = Object.fromEntries(ROUTE_NAMES.map((name) => [name, BlankScreen]));
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };

  await renderAndFlush(
    <ServicesProvider adapters={environment.adapters} services={environment.services}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries({ ...blankScreens, ...screens, Subject: Screen }).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </ServicesProvider>,
  );
  return Object.assign(environment, { navigation });
}
