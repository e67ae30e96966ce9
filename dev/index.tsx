import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { createDevServices } from './services/dev-services';

const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
