import { FakeAudioPlayer } from '@dev/services/fake-audio-player';
import { FakeAudioRecorder } from '@dev/services/fake-audio-recorder';
import { createFakeServices } from '@dev/services/fake-services';
import { FakeApiServer, TEST_ACCOUNT } from '@dev/testing/fake-api-server';
import { advanceTimers } from '@dev/testing/render-app';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import { LearnerContext } from '@/lib/learner';
import { UserStorage } from '@/lib/storage';
import type { MicrophonePermission } from '@/services';

/** Renders `element` as the screen `/` of a signed-in learner. `/other` is an empty screen. */
export async function renderVoiceScreen(
  element: ReactElement,
  permissionStatus?: MicrophonePermission['status'],
) {
  const server = new FakeApiServer();
  const audioPlayer = new FakeAudioPlayer();
  const audioRecorder = new FakeAudioRecorder(permissionStatus);
  const services = createFakeServices({ audioPlayer, audioRecorder, fetch: server.fetch });
  const { storage: store, clock } = services;
  const storage = await UserStorage.open({ store, clock, userId: TEST_ACCOUNT.id });

  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  const routes = { _layout: () => <Stack />, index: () => element, other: () => null };
  renderRouter(routes, {
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <LearnerContext value={{ account: TEST_ACCOUNT, storage }}>{children}</LearnerContext>
      </AppProviders>
    ),
  });
  await advanceTimers();
  return { server, audioPlayer, audioRecorder };
}

/** Runs `causeChange`, then the renders and queries that follow from it. */
export async function applyChange(causeChange: () => void): Promise<void> {
  act(causeChange);
  await advanceTimers();
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(name), 'valueChange', value);
  await advanceTimers();
}
