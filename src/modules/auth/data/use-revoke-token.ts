import { useMutation } from '@tanstack/react-query';

import { createApiClient } from '@/lib/api';
import { useServices } from '@/services';

/** Nothing waits for the request. If it fails, the token is off the phone and expires later. */
export function useRevokeToken(): (token: string) => void {
  const { apiBaseUrl, fetch } = useServices();
  return useMutation({
    mutationFn: (token: string) =>
      createApiClient({ baseUrl: apiBaseUrl, fetch, token }).POST('/auth/signout'),
  }).mutate;
}
