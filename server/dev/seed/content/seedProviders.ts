import type { SeedProvider } from '../seedModel.ts';
import { CALDER_MEDIA_LAB } from './calderMediaLab.ts';
import { DANIEL_REYES } from './danielReyes.ts';
import { EMBER_ROASTERS } from './emberRoasters.ts';
import { FIELDNOTE_OUTDOOR } from './fieldnoteOutdoor.ts';
import { HARBOR_AND_PINE } from './harborAndPine.ts';
import { INSTITUT_DES_LANGUES } from './institutDesLangues.ts';
import { LARKSPUR_MONEY } from './larkspurMoney.ts';
import { NORTHFIELD_SLEEP_LAB } from './northfieldSleepLab.ts';
import { URBAN_MOBILITY_GROUP } from './urbanMobilityGroup.ts';

export const SEED_PROVIDERS: SeedProvider[] = [
  NORTHFIELD_SLEEP_LAB,
  DANIEL_REYES,
  EMBER_ROASTERS,
  LARKSPUR_MONEY,
  URBAN_MOBILITY_GROUP,
  HARBOR_AND_PINE,
  CALDER_MEDIA_LAB,
  INSTITUT_DES_LANGUES,
  FIELDNOTE_OUTDOOR,
];
