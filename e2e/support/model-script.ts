import { API_URL } from './addresses';

/** The replies of the dev server's fake models. See docs/model-servers.md. */
interface ModelScript {
  transcripts?: string[];
  violatedRuleIds?: string[];
  intent?: string | null;
  feedback?: { score: number; maintain: string[]; correct: string[] };
  delayMs?: number;
  isUnavailable?: boolean;
}

export async function setModelScript(token: string, script: ModelScript): Promise<void> {
  const response = await fetch(`${API_URL}/dev/model-script`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(script),
  });
  if (!response.ok) throw new Error(`PUT /dev/model-script failed: ${await response.text()}`);
}
