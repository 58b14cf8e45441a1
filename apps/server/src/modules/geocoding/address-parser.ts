/** Reads a US address from its end: country, ZIP code, state, city. The rest holds the street. */
import {
  createKey,
  isDirection,
  isStreetSuffix,
  isUnitDesignator,
  SEPARATOR,
  splitTokens,
} from './address-tokens';
import type { Gazetteer, Locality } from './gazetteer';

const MAX_NAME_TOKEN_COUNT = 5;
const COUNTRY_NAMES = ['US', 'U S', 'USA', 'U S A', 'UNITED STATES', 'UNITED STATES OF AMERICA'];
const POSTAL_CODE_PATTERN = /^(\d{5})( ?\d{4})?$/;

export interface ParsedAddress {
  /** Null when the text has no known ZIP code, or one that contradicts its city and state. */
  postalCode: string | null;
  /** The ZIP code's centroid, or without one the city's. */
  locality: Locality;
  /** The keys that the house number and the street may have. */
  addressKeys: string[];
}

interface Match<Value> {
  value: Value;
  /** The tokens before the match. */
  rest: string[];
}

/** Finds the longest run of final tokens for which `findValue` returns a value. */
function matchEnd<Value>(
  tokens: string[],
  findValue: (nameTokens: string[], rest: string[]) => Value | undefined,
): Match<Value> | undefined {
  const end = tokens.findLastIndex((token) => token !== SEPARATOR) + 1;
  for (let start = Math.max(0, end - MAX_NAME_TOKEN_COUNT); start < end; start += 1) {
    const rest = tokens.slice(0, start);
    const value = findValue(tokens.slice(start, end), rest);
    if (value !== undefined) return { value, rest };
  }
  return undefined;
}

function removeCountry(tokens: string[]): string[] {
  const findCountry = (nameTokens: string[]): string | undefined =>
    COUNTRY_NAMES.find((name) => name === nameTokens.join(' '));
  return matchEnd(tokens, findCountry)?.rest ?? tokens;
}

function matchPostalCode(tokens: string[]): Match<string> | undefined {
  return matchEnd(tokens, (nameTokens, rest) =>
    isUnitDesignator(rest.at(-1) ?? '')
      ? undefined
      : POSTAL_CODE_PATTERN.exec(nameTokens.join(' '))?.[1],
  );
}

/**
 * Some state codes also end street names. "19 Bristol Ct" has no number, name and suffix before
 * "Bristol", so it does not name the city in Connecticut.
 */
function canPrecedeCity(tokens: string[], stateCode: string): boolean {
  if (!isStreetSuffix(stateCode) && !isDirection(stateCode)) return true;
  return tokens.length === 0 || tokens.at(-1) === SEPARATOR || tokens.slice(2).some(isStreetSuffix);
}

function matchCity(
  tokens: string[],
  stateCode: string,
  gazetteer: Gazetteer,
): Match<Locality> | undefined {
  return matchEnd(tokens, (nameTokens, rest) =>
    canPrecedeCity(rest, stateCode)
      ? gazetteer.findCity(createKey(nameTokens), stateCode)
      : undefined,
  );
}

/**
 * A unit, or a city that the gazetteer lacks, may follow the street without a comma, so each prefix
 * of the line is a candidate. None ends before a suffix or a direction: "Oak St NW" is not "Oak St".
 */
function listAddressKeys(tokens: string[]): string[] {
  const start = tokens.findIndex(
    (token, index) => /^\d/.test(token) && !isUnitDesignator(tokens[index - 1] ?? ''),
  );
  if (start === -1) return [];
  const end = tokens.indexOf(SEPARATOR, start);
  const line = tokens.slice(start, end === -1 ? undefined : end);
  return line.flatMap((_token, index) => {
    const nextToken = line[index + 1] ?? '';
    const isStreetEnd = index > 0 && !isStreetSuffix(nextToken) && !isDirection(nextToken);
    return isStreetEnd ? [createKey(line.slice(0, index + 1))] : [];
  });
}

/** Returns null unless `address` has a known ZIP code, or a known city with its state. */
export function parseAddress(address: string, gazetteer: Gazetteer): ParsedAddress | null {
  const tokens = removeCountry(splitTokens(address));
  const postalCode = matchPostalCode(tokens);
  const postalLocality = postalCode && gazetteer.findPostalCode(postalCode.value);
  const beforePostalCode = postalCode?.rest ?? tokens;
  const state = matchEnd(beforePostalCode, (nameTokens) =>
    gazetteer.findStateCode(nameTokens.join(' ')),
  );
  const city = state && matchCity(state.rest, state.value, gazetteer);

  if (city && city.value.stateCode !== postalLocality?.stateCode) {
    return { postalCode: null, locality: city.value, addressKeys: listAddressKeys(city.rest) };
  }
  if (!postalCode || !postalLocality) return null;

  // Another state's code is a part of the street, as "Ct" is in "19 Cedar Ct 68114".
  const beforeState = state?.value === postalLocality.stateCode ? state.rest : beforePostalCode;
  const postalCity = matchCity(beforeState, postalLocality.stateCode, gazetteer);
  return {
    postalCode: postalCode.value,
    locality: postalLocality,
    addressKeys: listAddressKeys(postalCity?.rest ?? beforeState),
  };
}
