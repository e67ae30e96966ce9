import type { WorkSetting } from '@caplamp/domain/common';
import type { ComponentType } from 'react';

import type { SubjectName } from '../subjects';
import { OpenPitDawn } from './OpenPitDawn';
import { OpenPitDusk } from './OpenPitDusk';
import { OpenPitNight } from './OpenPitNight';
import { OpenPitNoon } from './OpenPitNoon';
import { PlantIndoor } from './PlantIndoor';
import { PlantNight } from './PlantNight';
import { PlantSilos } from './PlantSilos';
import { PlantStockpile } from './PlantStockpile';
import { UndergroundArched } from './UndergroundArched';
import { UndergroundDucted } from './UndergroundDucted';
import { UndergroundMeshed } from './UndergroundMeshed';
import { UndergroundPiped } from './UndergroundPiped';

const BACKDROPS: Record<WorkSetting, [ComponentType, ...ComponentType[]]> = {
  open_pit: [OpenPitDawn, OpenPitNoon, OpenPitDusk, OpenPitNight],
  underground: [UndergroundDucted, UndergroundMeshed, UndergroundPiped, UndergroundArched],
  plant: [PlantSilos, PlantStockpile, PlantNight, PlantIndoor],
};

const OUTDOOR_SUBJECTS: SubjectName[] = ['blast', 'lightning', 'power_line', 'tailings_dam'];

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1_000_003;

function hashSeed(seed: string): number {
  return [...seed].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** Mirroring doubles the number of distinct backdrops for each `setting`. */
export function selectBackdrop(setting: WorkSetting, subject: SubjectName, seed: string) {
  const variants = BACKDROPS[setting];
  const hash = hashSeed(seed);
  const variant = variants[hash % variants.length] ?? variants[0];
  return {
    Backdrop: variant === PlantIndoor && OUTDOOR_SUBJECTS.includes(subject) ? PlantSilos : variant,
    isMirrored: Math.floor(hash / variants.length) % 2 === 1,
  };
}
