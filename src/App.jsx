import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { SessionGate } from '@/navigation/SessionGate';
import '@/styles/global.css';

export function App({ adapters, services }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider adapters={adapters} services={services}>
          <ErrorBoundary onError={adapters.splashScreen.hide}>
            <SessionGate />
          </ErrorBoundary>
          <ToastHost />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
