import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openAndroidSettings } from './system-settings';

const INTENT_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

it('sends the intent of the settings screen', () => {
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  openAndroidSettings(INTENT_ACTION);

  expect(Linking.sendIntent).toHaveBeenLastCalledWith(INTENT_ACTION);
});

it("opens the app's settings when the phone lacks that screen", async () => {
  jest.spyOn(Linking, 'sendIntent').mockRejectedValue(new Error('Activity not found'));

  openAndroidSettings(INTENT_ACTION);

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
});
