import { registerRootComponent } from 'expo';
import { App } from './App';
import { SystemUiContext } from './src/hooks/useSystemUi';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { systemUi } from './src/services/device/systemUi';
import { defineBackgroundSync } from './src/store/sync/defineBackgroundSync';

const services = createDeviceServices();

defineBackgroundSync(services);

registerRootComponent(() => (
  <SystemUiContext value={systemUi}>
    <App services={services} />
  </SystemUiContext>
));
