import { getPromptText, type Prompt } from '../logic/conversation-items';
import { useRadioPreferences } from './use-radio-preferences';

export function usePromptAudio(prompt: Prompt) {
  const { squelch } = useRadioPreferences().preferences;
  return {
    text: getPromptText(prompt, 'en'),
    audioUrl: prompt.field ? null : prompt.node.promptAudioUrl,
    isRadio: squelch && prompt.node.medium === 'radio',
  };
}
