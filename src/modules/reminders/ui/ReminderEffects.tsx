import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { useReminderScheduling } from '../data/use-reminder-scheduling';

function openToday(): void {
  if (router.canDismiss()) router.dismissTo('/today');
  else router.navigate('/today');
}

export function ReminderEffects() {
  const { pushGateway } = useServices();
  useReminderScheduling();
  useEffect(() => pushGateway.subscribeToTaps(openToday), [pushGateway]);
  return null;
}
