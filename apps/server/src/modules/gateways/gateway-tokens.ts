/** A gateway's bearer token and its rate limit. Only the token's hash is stored. */
import { createHash, randomBytes } from 'node:crypto';
import { INGEST_BURST_POST_COUNT, INGEST_POSTS_PER_MINUTE } from '@drying/protocol/ingest';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { PREPARED } from '../../database/dialect-pool';
import { HttpError } from '../../http/http-error';
import { runMemberTransaction, type Member } from '../accounts/authentication';

const TOKEN_BYTE_COUNT = 16;
const POST_INTERVAL_SECONDS = 60 / INGEST_POSTS_PER_MINUTE;
const BURST_SECONDS = INGEST_BURST_POST_COUNT * POST_INTERVAL_SECONDS;

export interface Gateway {
  companyId: string;
  id: string;
  serial: string;
}

/** The token is random, so a fast unsalted hash is enough. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Replaces the gateway's previous token. */
export function issueGatewayToken(
  context: ServerContext,
  member: Member,
  gatewayId: string,
): Promise<string> {
  return runMemberTransaction(context, member, async (transaction) => {
    const unit = await transaction.getRow('equipment', gatewayId);
    if (!unit) throw new HttpError('not_found', `equipment ${gatewayId} does not exist`);
    if (unit.type !== 'gateway' || unit.retired_at !== null) {
      throw new HttpError(
        'invalid_request',
        `equipment ${gatewayId} must be a gateway that is not retired`,
      );
    }
    // Hexadecimal has no look-alike characters, and an admin may have to type the token.
    const token = `gw_${randomBytes(TOKEN_BYTE_COUNT).toString('hex')}`;
    await sql`
      INSERT INTO gateway_tokens (company_id, gateway_id, token_hash, bucket_full_at)
      VALUES (${member.companyId}, ${gatewayId}, ${hashToken(token)}, ${transaction.now})
      ON CONFLICT (company_id, gateway_id) DO UPDATE SET token_hash = excluded.token_hash
    `.execute(transaction.database);
    await transaction.update('equipment', [
      { id: gatewayId, gateway_token_issued_at: transaction.now },
    ]);
    return token;
  });
}

/** Finds the token's gateway and counts one post against its rate limit, a token bucket. */
export async function authenticateGateway(
  { database, clock }: ServerContext,
  token: string | undefined,
): Promise<Gateway> {
  const now = clock.now().toISOString();
  const { rows } = await sql<Gateway & { isAdmitted: boolean }>`
    ${PREPARED}
    WITH gateway AS (
      SELECT t.company_id, e.id, e.serial FROM gateway_tokens t
      JOIN equipment e ON e.company_id = t.company_id AND e.id = t.gateway_id
      WHERE t.token_hash = ${hashToken(token ?? '')} AND e.retired_at IS NULL
    ), admitted AS (
      UPDATE gateway_tokens t
      SET bucket_full_at = greatest(bucket_full_at, ${now}) + make_interval(secs => ${POST_INTERVAL_SECONDS})
      FROM gateway g WHERE t.company_id = g.company_id AND t.gateway_id = g.id
        AND bucket_full_at <= ${now}::timestamptz + make_interval(secs => ${BURST_SECONDS - POST_INTERVAL_SECONDS})
      -- A crash may forget the last counts, so this commit need not wait for the disk.
      RETURNING set_config('synchronous_commit', 'off', true)
    )
    SELECT company_id AS "companyId", id, serial, EXISTS (SELECT FROM admitted) AS "isAdmitted"
    FROM gateway
  `.execute(database);

  const [gateway] = rows;
  if (!gateway) {
    throw new HttpError(
      'unauthorized',
      'the Authorization header must hold "Bearer" and the current token of a gateway that is not retired',
    );
  }
  if (!gateway.isAdmitted) {
    throw new HttpError(
      'rate_limited',
      `a gateway may post ${INGEST_POSTS_PER_MINUTE} times a minute after a burst of ${INGEST_BURST_POST_COUNT} posts`,
      { 'retry-after': String(POST_INTERVAL_SECONDS) },
    );
  }
  return gateway;
}
