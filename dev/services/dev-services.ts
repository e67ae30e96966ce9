import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createDeviceServices, getConfiguredApiBaseUrl } from '@/services/device';

import { FakeBrowserTokenStore } from './fake-browser-token-store';

const DEV_SERVER_PORT = 3000;

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the host that serves the bundle. */
function getDevApiBaseUrl(): string {
  const bundlerUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundlerUrl).hostname}:${DEV_SERVER_PORT}`;
}

/** A phone gets the device services; the browser gets fakes for the modules that it cannot run. */
export function createDevServices(): Services {
  const deviceServices = createDeviceServices(getConfiguredApiBaseUrl() || getDevApiBaseUrl());
  if (!isBrowser) return deviceServices;

  return {
    ...deviceServices,
    tokenStore: new FakeBrowserTokenStore(),
  };
}
