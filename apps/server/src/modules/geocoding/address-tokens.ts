/** Reduces address text to keys, so that "12 N. Oak St" and "12 NORTH OAK STREET" compare equal. */
import streetTypes from 'street-types';

export const SEPARATOR = ',';
const UNIT_SIGN = '#';

const DIRECTIONS = {
  NORTH: 'N',
  SOUTH: 'S',
  EAST: 'E',
  WEST: 'W',
  NORTHEAST: 'NE',
  NORTHWEST: 'NW',
  SOUTHEAST: 'SE',
  SOUTHWEST: 'SW',
};
const ORDINALS = 'FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH'.split(' ');
const UNIT_DESIGNATORS = new Set(
  `${UNIT_SIGN} APT APARTMENT BLDG BOX BUILDING FLOOR LOT RM ROOM STE SUITE UNIT`.split(' '),
);

const STREET_SUFFIXES = new Map(
  streetTypes.flatMap(({ suffix, abbrs, standardAbbr }) =>
    [suffix, standardAbbr, ...abbrs].map((name) => [name.trim(), standardAbbr.trim()] as const),
  ),
);
const ABBREVIATIONS = new Map<string, string>([
  ...STREET_SUFFIXES,
  ...Object.entries(DIRECTIONS),
  ...ORDINALS.map((word, index) => [word, String(index + 1)] as const),
  ['SAINT', 'ST'],
]);

/** Upper-case words without accents or punctuation. `SEPARATOR` marks each comma and line break. */
export function splitTokens(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/\b([NS])\.([EW])\b|\b(D)\.(C)\b/g, '$1$2$3$4')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[;\n]/g, SEPARATOR);
  return plainText.match(/[\p{L}\d]+|[,#]/gu) ?? [];
}

function abbreviateToken(token: string): string {
  return ABBREVIATIONS.get(token) ?? token.replace(/^(\d+)(ST|ND|RD|TH)$/, '$1');
}

export function createKey(tokens: string[]): string {
  return tokens.map(abbreviateToken).join(' ');
}

export function createTextKey(text: string): string {
  return createKey(splitTokens(text).filter((token) => token !== SEPARATOR));
}

export function isStreetSuffix(token: string): boolean {
  return STREET_SUFFIXES.has(token);
}

export function isUnitDesignator(token: string): boolean {
  return UNIT_DESIGNATORS.has(token);
}

export function isDirection(token: string): boolean {
  return Object.values(DIRECTIONS).includes(abbreviateToken(token));
}
