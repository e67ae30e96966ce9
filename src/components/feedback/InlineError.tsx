import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Footnote } from '../text/Footnote';
import { useAnnouncement } from './use-announcement';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return <Footnote accessible role="alert" icon={CircleAlert} color="danger" text={message} />;
}
