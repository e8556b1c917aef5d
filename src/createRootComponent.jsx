import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { defineLocationTask } from '@/services/location/locationTask';

/** Call at module scope: the system starts the location task without mounting any component. */
export function createRootComponent(adapters) {
  const services = createServices(adapters);
  defineLocationTask(adapters, services);
  adapters.splashScreen.preventAutoHide();

  return function Root() {
    return <App adapters={adapters} services={services} />;
  };
}
