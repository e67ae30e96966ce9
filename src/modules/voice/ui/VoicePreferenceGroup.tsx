import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Pointer from 'lucide-react-native/icons/pointer';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { Column, IconDisc, ListGroup, SaveError, SwitchRow } from '@/components';
import type { Tone } from '@/lib/theme';

import { useVoicePreferences, type VoicePreferences } from '../data/use-voice-preferences';

const PREFERENCE_ROWS: { name: keyof VoicePreferences; icon: LucideIcon; tone: Tone }[] = [
  { name: 'tapToTalk', icon: Pointer, tone: 'success' },
  { name: 'autoPlayPrompts', icon: Volume2, tone: 'info' },
  { name: 'radioNoise', icon: RadioTower, tone: 'warning' },
];

export function VoicePreferenceGroup() {
  const { t } = useTranslation('voice');
  const [preferences, savePreferences] = useVoicePreferences();
  const { mutate: changePreferences, error } = useMutation({ mutationFn: savePreferences });

  return (
    <Column gap="sm">
      <ListGroup>
        {PREFERENCE_ROWS.map(({ name, icon, tone }) => (
          <SwitchRow
            key={name}
            title={t(`preferences.${name}.title`)}
            subtitle={t(`preferences.${name}.description`)}
            leading={<IconDisc square icon={icon} tone={tone} size={40} />}
            value={preferences[name]}
            onChange={(value) => changePreferences({ [name]: value })}
          />
        ))}
      </ListGroup>
      <SaveError error={error} />
    </Column>
  );
}
