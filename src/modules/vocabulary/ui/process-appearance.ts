import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bed from 'lucide-react-native/icons/bed';
import BookA from 'lucide-react-native/icons/book-a';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Bubbles from 'lucide-react-native/icons/bubbles';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Dam from 'lucide-react-native/icons/dam';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Drill from 'lucide-react-native/icons/drill';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Microscope from 'lucide-react-native/icons/microscope';
import Mountain from 'lucide-react-native/icons/mountain';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Tone } from '@/lib/theme';

interface ProcessAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const DEFAULT_APPEARANCE: ProcessAppearance = { icon: BookA, tone: 'accent' };

const PROCESS_APPEARANCES: Record<string, ProcessAppearance> = {
  complex_isolation: { icon: KeyRound, tone: 'danger' },
  confined_spaces: { icon: Cylinder, tone: 'danger' },
  conveyors: { icon: ChevronsRight, tone: 'info' },
  core_logging: { icon: Microscope, tone: 'warning' },
  crushing_and_grinding: { icon: Cog, tone: 'accent' },
  drill_and_blast: { icon: Drill, tone: 'accent' },
  emergencies: { icon: Siren, tone: 'danger' },
  fatigue_management: { icon: Bed, tone: 'warning' },
  first_aid: { icon: BriefcaseMedical, tone: 'success' },
  flotation: { icon: Bubbles, tone: 'info' },
  ground_support: { icon: BrickWall, tone: 'success' },
  incident_reporting: { icon: ClipboardList, tone: 'info' },
  leaching: { icon: FlaskConical, tone: 'success' },
  load_and_haul: { icon: Truck, tone: 'warning' },
  // A padlock would read as a locked set.
  lockout_tagout: { icon: Tag, tone: 'danger' },
  maintenance: { icon: Wrench, tone: 'accent' },
  mine_planning: { icon: DraftingCompass, tone: 'success' },
  protective_equipment: { icon: HardHat, tone: 'warning' },
  radio_procedure: { icon: Radio, tone: 'info' },
  risk_management: { icon: Scale, tone: 'accent' },
  shift_handover: { icon: ArrowLeftRight, tone: 'info' },
  site_basics: { icon: MapPin, tone: 'success' },
  slope_stability: { icon: Mountain, tone: 'warning' },
  tailings: { icon: Dam, tone: 'info' },
  underground_access: { icon: Flashlight, tone: 'success' },
  ventilation: { icon: Wind, tone: 'info' },
};

/** Authors can add a process without an app release. It gets `DEFAULT_APPEARANCE`. */
export function getProcessAppearance(process: string): ProcessAppearance {
  return PROCESS_APPEARANCES[process] ?? DEFAULT_APPEARANCE;
}
