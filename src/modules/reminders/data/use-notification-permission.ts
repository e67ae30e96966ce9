import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** Checked again when the learner returns to the app, possibly from the system settings. */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    staleTime: 0,
  }).data;
}

/** Asks for the permission. The result is the push token, or null when it is denied. */
export function usePushRegistration() {
  const { t } = useTranslation('reminders');
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.register(t('title')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }),
  });
}
