import Captions from 'lucide-react-native/icons/captions';

import { Card, CardTitle, Text } from '@/components';

export function TranscriptCard({ title, text }: { title: string; text: string }) {
  return (
    <Card>
      <CardTitle icon={Captions} tone="info" title={title} />
      <Text accessibilityLanguage="en">“{text}”</Text>
    </Card>
  );
}
