import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { PlaybackAction } from '@/modules/voice';

interface TranslationToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function TranslationToggle({ value, onChange }: TranslationToggleProps) {
  const { t } = useTranslation('roleplay');
  return (
    <PlaybackAction
      icon={Languages}
      label={t('prompt.translate')}
      isActive={value}
      onPress={() => onChange(!value)}
    />
  );
}
