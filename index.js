import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { defineBackgroundSync } from './src/store/sync/defineBackgroundSync';

const services = createDeviceServices();

defineBackgroundSync(services);

registerRootComponent(() => <App services={services} />);
