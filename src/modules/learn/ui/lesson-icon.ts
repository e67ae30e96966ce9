import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ban from 'lucide-react-native/icons/ban';
import Bomb from 'lucide-react-native/icons/bomb';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Dam from 'lucide-react-native/icons/dam';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ear from 'lucide-react-native/icons/ear';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hand from 'lucide-react-native/icons/hand';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mountain from 'lucide-react-native/icons/mountain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Split from 'lucide-react-native/icons/split';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';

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

const TOPIC_ICONS_BY_LESSON_ID: Record<string, LucideIcon> = {
  'grammar-can-cannot': DoorOpen,
  'grammar-fact-or-inference': ScanSearch,
  'grammar-have-isolated': ListChecks,
  'grammar-if-unless-until': Split,
  'grammar-it-is-not-safe': ShieldX,
  'grammar-must-not': Ban,
  'grammar-passive-plant-status': Wrench,
  'grammar-reported-speech': MessagesSquare,
  'grammar-safety-commands': Hand,
  'grammar-what-could-have-happened': Undo2,
  'listening-between-the-lines': Ear,
  'listening-can-or-cant': AudioLines,
  'listening-emergency-calls': Siren,
  'listening-fifteen-or-fifty': Hash,
  'listening-first-day-at-the-plant': HardHat,
  'listening-ground-toolbox-talk': Pickaxe,
  'listening-phonetic-alphabet': SpellCheck,
  'listening-spoken-handover': ArrowLeftRight,
  'listening-storm-in-the-pit': CloudLightning,
  'listening-tailings-briefing': Dam,
  'reading-fire-underground': Flame,
  'reading-lock-removal-procedure': KeyRound,
  'reading-pre-start-check': Truck,
  'reading-slope-response-plan': Mountain,
  'writing-core-logging-note': Layers,
  'writing-escalate-a-concern': Megaphone,
  'writing-hazard-card': TriangleAlert,
  'writing-incident-findings': FileSearch,
  'writing-isolation-handover': KeyRound,
  'writing-misfire-handover': Bomb,
  'writing-near-miss-report': ClipboardList,
  'writing-note-for-next-shift': NotebookText,
  'writing-out-of-service-tag': Tag,
  'writing-truck-fault-report': Truck,
};

/** A lesson without a topic icon gets the icon of its document, or else of its skill. */
export function getLessonIcon({ id, document, skill }: Lesson): LucideIcon {
  const defaultIcon = document ? DOCUMENT_ICONS[document.kind] : SKILL_ICONS[skill];
  return TOPIC_ICONS_BY_LESSON_ID[id] ?? defaultIcon;
}
