import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type MicrophonePermission } from '@/services';

const PERMISSION_QUERY_KEY = ['microphone-permission'];

/** `status` is undefined until it is first read. It is read again on return from system settings. */
export function useMicrophonePermission() {
  const { audioRecorder } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => audioRecorder.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<MicrophonePermission['status']> {
    const nextPermission = await audioRecorder.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, nextPermission);
    return nextPermission.status;
  }

  return { status: permission?.status, canAskAgain: permission?.canAskAgain, requestPermission };
}
