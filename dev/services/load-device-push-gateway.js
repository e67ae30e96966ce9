/** Loaded on demand, because importing expo-notifications in a browser logs a warning. */
export function loadDevicePushGateway() {
  const { DevicePushGateway } = require('../../src/services/device/device-push-gateway');
  return new DevicePushGateway();
}
