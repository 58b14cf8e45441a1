import type { Row } from '@drying/protocol/tables';
import type { Database } from './database';

export interface ClosedJobPage {
  jobs: Row<'jobs'>[];
  /** How many closed jobs match the search. */
  totalCount: number;
}

const SEARCHED_TEXT = `name || ' ' || address || ' ' || customer_name || ' ' || claim_number`;
const MAX_SEARCH_WORD_COUNT = 20;
const MAX_SEARCH_WORD_LENGTH = 200;

/** LIKE ignores the case of ASCII letters only, so each letter becomes a GLOB set of both cases. */
function createWordPattern(word: string): string {
  const sets = [...word.slice(0, MAX_SEARCH_WORD_LENGTH)].map((character) => {
    const [lowerCase, upperCase] = [character.toLowerCase(), character.toUpperCase()];
    const needsSet = lowerCase !== upperCase || '*?['.includes(character);
    return needsSet ? `[${lowerCase}${upperCase}]` : character;
  });
  return `*${sets.join('')}*`;
}

/** Returns the `limit` most recently closed jobs that contain every word of `search`. */
export async function searchClosedJobs(
  database: Database,
  search: string,
  limit: number,
): Promise<ClosedJobPage> {
  const words = search.match(/\S+/g) ?? [];
  const patterns = words.slice(0, MAX_SEARCH_WORD_COUNT).map(createWordPattern);
  const condition = [
    'completed_at IS NOT NULL',
    ...patterns.map(() => `${SEARCHED_TEXT} GLOB ?`),
  ].join(' AND ');

  const jobs = await database.findRows('jobs', `${condition} ORDER BY completed_at DESC LIMIT ?`, [
    ...patterns,
    limit,
  ]);
  if (jobs.length < limit) return { jobs, totalCount: jobs.length };
  const [total] = await database.query<{ count: number }>(
    `SELECT count(*) AS count FROM jobs WHERE deleted_at IS NULL AND ${condition}`,
    patterns,
  );
  return { jobs, totalCount: total?.count ?? jobs.length };
}
