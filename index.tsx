import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createDeviceServices, getConfiguredApiBaseUrl } from '@/services/device';

const apiBaseUrl = getConfiguredApiBaseUrl();
if (!apiBaseUrl) throw new Error('API_BASE_URL was not set when the app was built');

const services = createDeviceServices(apiBaseUrl);

registerRootComponent(() => <Root services={services} />);
