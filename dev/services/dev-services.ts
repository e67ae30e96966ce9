import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createDeviceServices, getConfiguredApiBaseUrl } from '@/services/device';

import { createBrowserAudioRecorder } from './browser-audio-recorder';
import { FakeBrowserAudioPlayer } from './fake-browser-audio-player';
import { FakeBrowserTokenStore } from './fake-browser-token-store';
import { FakePushGateway } from './fake-push-gateway';
import { loadDevicePushGateway } from './load-device-push-gateway';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the host that serves the bundle. */
function getDevApiBaseUrl(): string {
  const bundlerUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundlerUrl).hostname}:${Constants.expoConfig?.extra?.serverPort}`;
}

/**
 * To preview a reminder notice, set `fake-notification-mode` in localStorage to `denied`, `inexact`
 * or `failing`.
 */
function createBrowserPushGateway(): FakePushGateway {
  const mode = localStorage.getItem('fake-notification-mode');
  const pushGateway = new FakePushGateway(mode === 'denied' ? 'denied' : 'granted');
  pushGateway.restrictsExactAlarms = mode === 'inexact';
  pushGateway.rejectsSchedule = mode === 'failing';
  return pushGateway;
}

/** A phone gets the device services; the browser gets fakes for the modules that it cannot run. */
export function createDevServices(): Services {
  const apiBaseUrl = getConfiguredApiBaseUrl() || getDevApiBaseUrl();
  const pushGateway = isBrowser ? createBrowserPushGateway() : loadDevicePushGateway();
  const deviceServices = createDeviceServices(apiBaseUrl, pushGateway);
  if (!isBrowser) return deviceServices;

  return {
    ...deviceServices,
    audioPlayer: new FakeBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    tokenStore: new FakeBrowserTokenStore(),
  };
}
