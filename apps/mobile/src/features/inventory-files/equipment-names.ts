/** Recognizes equipment types and technologies by the names that the trade uses. */
import {
  DEHUMIDIFIER_TECHNOLOGIES,
  EQUIPMENT_TYPES,
  type DehumidifierTechnology,
  type EquipmentType,
} from '@drying/domain/vocabulary';
import { normalizeName } from './inventory-columns';

const TYPE_ALIASES: Record<EquipmentType, string> = {
  dehumidifier: 'dehu, dehum, dehumid, dh, dhm, lgr, desiccant',
  air_mover: 'am, fan, blower, axial, centrifugal, carpet dryer',
  air_scrubber:
    'scrubber, hepa, afd, air filtration device, negative air, negative air machine, negative air fan',
  floor_drying_system: 'floor drying, floor dryer, floor mat, floor mat system, floor drying mat',
  cavity_drying_system: 'cavity drying, cavity dryer, wall dryer, injectidry, injection system',
  heater: 'furnace',
  tag_sensor: 'tag, sensor tag, ruuvitag',
  moisture_sensor: 'moisture probe',
  gateway: 'hub',
  other: 'misc, miscellaneous',
};

const TYPES_BY_NAME = new Map(
  EQUIPMENT_TYPES.flatMap((type) =>
    [type, ...TYPE_ALIASES[type].split(',')]
      .map(normalizeName)
      .flatMap((name) => [[name, type] as const, [`${name}s`, type] as const]),
  ),
);

const TECHNOLOGY_PATTERNS: Record<DehumidifierTechnology, RegExp> = {
  lgr: /(?<!\bnon.?)\blgr\b|\blow.?grain/i,
  conventional: /\bconventional\b|\bnon.?lgr\b/i,
  desiccant: /\bdes+ic+ant/i,
};

/** Finds the longest run of final words that names a type. */
function matchFinalWords(words: string[]): { type: EquipmentType; rest: string[] } | undefined {
  for (let start = 0; start < words.length; start += 1) {
    const type = TYPES_BY_NAME.get(words.slice(start).join(''));
    if (type) return { type, rest: words.slice(0, start) };
  }
  return undefined;
}

/**
 * The last words name the type: "HEPA air scrubber" is one, and "Dehumidifier hose" is not.
 * Returns undefined when the words before them name another type, as in "Air scrubber fan".
 */
export function findEquipmentType(text: string): EquipmentType | undefined {
  const words =
    text
      .toLowerCase()
      .replace(/\(.*\)$/, '')
      .match(/[a-z0-9]+/g) ?? [];
  const match = matchFinalWords(words);
  const precedingMatch = match && matchFinalWords(match.rest);
  return precedingMatch && precedingMatch.type !== match.type ? undefined : match?.type;
}

export function findTechnology(text: string): DehumidifierTechnology | undefined {
  return DEHUMIDIFIER_TECHNOLOGIES.find((technology) => TECHNOLOGY_PATTERNS[technology].test(text));
}
