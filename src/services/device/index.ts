export { getConfiguredApiBaseUrl } from './api-base-url';
export { createDeviceServices } from './device-services';
