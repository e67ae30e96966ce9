import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Signpost from 'lucide-react-native/icons/signpost';
import Tag from 'lucide-react-native/icons/tag';

import { SKILL_ICONS } from '@/components';
import type { Lesson } from '@/lib/api';

const DOCUMENT_ICONS = {
  tag: Tag,
  sign: Signpost,
  permit: ClipboardCheck,
  safety_data_sheet: FlaskConical,
  shift_log: NotebookText,
  procedure: ListOrdered,
  report: FileText,
};

export function getLessonIcon({ document, skill }: Lesson): LucideIcon {
  return document ? DOCUMENT_ICONS[document.kind] : SKILL_ICONS[skill];
}
