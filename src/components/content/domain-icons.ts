import type { PlacementSkill, ScenarioDomain, Skill, WorkSetting } from '@caplamp/domain/common';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Factory from 'lucide-react-native/icons/factory';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import Mountain from 'lucide-react-native/icons/mountain';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Radio from 'lucide-react-native/icons/radio';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';

export const WORK_SETTING_ICONS: Record<WorkSetting, LucideIcon> = {
  open_pit: Mountain,
  underground: Pickaxe,
  plant: Factory,
};

export const SCENARIO_DOMAIN_ICONS: Record<ScenarioDomain, LucideIcon> = {
  radio: Radio,
  incident_report: ClipboardList,
  shift_coordination: Users,
  handover: ArrowLeftRight,
  // A padlock would read as a locked scenario.
  loto: Tag,
  other: HardHat,
};

export const SKILL_ICONS: Record<Skill | PlacementSkill, LucideIcon> = {
  speaking: Mic,
  grammar: Puzzle,
  reading: BookOpen,
  listening: Headphones,
  writing: PenLine,
  vocabulary: BookA,
};
