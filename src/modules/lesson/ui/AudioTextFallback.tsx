import Captions from 'lucide-react-native/icons/captions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useAnnouncement } from '@/components';

import { TranscriptCard } from './TranscriptCard';

/** Shows the text of a listening exercise on request, for a learner who cannot hear it. */
export function AudioTextFallback({ audioText }: { audioText: string }) {
  const { t } = useTranslation('lesson', { keyPrefix: 'listening' });
  const [isTextVisible, setIsTextVisible] = useState(false);
  useAnnouncement(isTextVisible ? audioText : null);

  if (isTextVisible) return <TranscriptCard title={t('audioText')} text={audioText} />;
  return (
    <Button
      variant="text"
      icon={Captions}
      label={t('showText')}
      onPress={() => setIsTextVisible(true)}
    />
  );
}
