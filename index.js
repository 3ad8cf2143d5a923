import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './src/services/createServices';
import { createDevicePlatform } from './src/services/device/devicePlatform';

const services = createServices(createDevicePlatform());

registerRootComponent(() => <App services={services} />);
