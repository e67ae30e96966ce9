import * as Haptics from 'expo-haptics';

import { triggerHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));

it.each(['success', 'warning', 'error'])('plays the %s notification feedback', (effect) => {
  triggerHaptic(effect);

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(effect);
});

it('plays a medium impact', () => {
  triggerHaptic('impact');

  expect(Haptics.impactAsync).toHaveBeenLastCalledWith(Haptics.ImpactFeedbackStyle.Medium);
});

it('handles the rejection of a device without a vibrator', async () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  jest.spyOn(rejection, 'catch');
  Haptics.selectionAsync.mockReturnValueOnce(rejection);

  triggerHaptic('selection');

  await expect(rejection.catch.mock.results[0].value).resolves.toBeUndefined();
});
