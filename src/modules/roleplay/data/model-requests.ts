import type { ModelVerdict, planModelRequests } from '@caplamp/domain/roleplay';
import type { ModelFeedback } from '@caplamp/domain/scoring';
import { onlineManager } from '@tanstack/react-query';

import { readResponseData, type ApiClient } from '@/lib/api';

/** Resolves to null offline and on any failure, because the phone has a fallback for each request. */
async function requestOrNull<Data>(
  sendRequest: () => Promise<{ data?: Data }>,
): Promise<Data | null> {
  return onlineManager.isOnline() ? readResponseData(sendRequest()).catch(() => null) : null;
}

/** Runs the safety check and the intent match in parallel. A keyword verdict sends no request. */
export async function requestModelVerdict(
  apiClient: ApiClient,
  { safetyCheckBody, intentMatchBody }: ReturnType<typeof planModelRequests>,
): Promise<ModelVerdict> {
  const [safetyCheck, intentMatch] = await Promise.all([
    safetyCheckBody &&
      requestOrNull(() => apiClient.POST('/ai/safety-check', { body: safetyCheckBody })),
    intentMatchBody &&
      requestOrNull(() => apiClient.POST('/ai/match-intent', { body: intentMatchBody })),
  ]);
  return { safetyCheck, intentMatch };
}

export function requestFeedback(
  apiClient: ApiClient,
  body: { nodeId: string; transcript: string },
): Promise<ModelFeedback | null> {
  return requestOrNull(() => apiClient.POST('/ai/feedback', { body }));
}
