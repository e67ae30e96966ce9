import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createDeviceServices, getConfiguredApiBaseUrl } from '@/services/device';
import { DevicePushGateway } from '@/services/device/device-push-gateway';

const apiBaseUrl = getConfiguredApiBaseUrl();
if (!apiBaseUrl) throw new Error('API_BASE_URL was not set when the app was built');

const services = createDeviceServices(apiBaseUrl, new DevicePushGateway());

registerRootComponent(() => <Root services={services} />);
