import { BarricadeSubject } from './BarricadeSubject';
import { BlastSubject } from './BlastSubject';
import { ConveyorSubject } from './ConveyorSubject';
import { CrackedWallSubject } from './CrackedWallSubject';
import { CrewMeetingSubject } from './CrewMeetingSubject';
import { CrusherSubject } from './CrusherSubject';
import { FirstAidSubject } from './FirstAidSubject';
import { FlotationCellSubject } from './FlotationCellSubject';
import { GasMonitorSubject } from './GasMonitorSubject';
import { GraderSubject } from './GraderSubject';
import { HaulTruckSubject } from './HaulTruckSubject';
import { JumboSubject } from './JumboSubject';
import { LadderSubject } from './LadderSubject';
import { LightningSubject } from './LightningSubject';
import { LightVehicleSubject } from './LightVehicleSubject';
import { LoaderSubject } from './LoaderSubject';
import { LockoutSubject } from './LockoutSubject';
import { MillSubject } from './MillSubject';
import { PermitSubject } from './PermitSubject';
import { PowerLineSubject } from './PowerLineSubject';
import { PumpSubject } from './PumpSubject';
import { RadioOperatorSubject } from './RadioOperatorSubject';
import { ReagentDrumsSubject } from './ReagentDrumsSubject';
import { RefugeChamberSubject } from './RefugeChamberSubject';
import { RockfallSubject } from './RockfallSubject';
import { ShovelSubject } from './ShovelSubject';
import { TagBoardSubject } from './TagBoardSubject';
import { TailingsDamSubject } from './TailingsDamSubject';
import { TankSubject } from './TankSubject';
import { TruckDefectSubject } from './TruckDefectSubject';
import { TruckFireSubject } from './TruckFireSubject';
import { VentilationFanSubject } from './VentilationFanSubject';
import { WindsockSubject } from './WindsockSubject';

/** Subjects stand on y = 0. Every crop shows x from -76 to 76 and y from -100 to 8. */
export const SUBJECTS = {
  haul_truck: HaulTruckSubject,
  truck_fire: TruckFireSubject,
  power_line: PowerLineSubject,
  grader: GraderSubject,
  light_vehicle: LightVehicleSubject,
  shovel: ShovelSubject,
  blast: BlastSubject,
  lightning: LightningSubject,
  loader: LoaderSubject,
  jumbo: JumboSubject,
  gas_monitor: GasMonitorSubject,
  refuge_chamber: RefugeChamberSubject,
  rockfall: RockfallSubject,
  ventilation_fan: VentilationFanSubject,
  tag_board: TagBoardSubject,
  pump: PumpSubject,
  conveyor: ConveyorSubject,
  crusher: CrusherSubject,
  mill: MillSubject,
  tank: TankSubject,
  flotation_cell: FlotationCellSubject,
  reagent_drums: ReagentDrumsSubject,
  tailings_dam: TailingsDamSubject,
  lockout: LockoutSubject,
  first_aid: FirstAidSubject,
  crew_meeting: CrewMeetingSubject,
  radio_operator: RadioOperatorSubject,
  truck_defect: TruckDefectSubject,
  ladder: LadderSubject,
  cracked_wall: CrackedWallSubject,
  windsock: WindsockSubject,
  barricade: BarricadeSubject,
  permit: PermitSubject,
};

export type SubjectName = keyof typeof SUBJECTS;
