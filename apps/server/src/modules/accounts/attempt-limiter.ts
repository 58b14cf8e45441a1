/** Limits guesses of passwords and codes. The counts are in PostgreSQL, shared by all instances. */
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../../http/http-error';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_TARGET = 10;
const MAX_ATTEMPTS_PER_ADDRESS = 100;

export interface Attempt {
  kind: 'password' | 'invite_code' | 'sign_in_code' | 'sign_in_code_request' | 'registration';
  /** The email address or the code that is tried. */
  target: string;
  ipAddress: string;
}

function createLimiter(pool: pg.Pool, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: WINDOW_MINUTES * 60,
  });
}

async function consumeAttempt(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new HttpError(
      'rate_limited',
      `the limit is ${limiter.points} attempts in ${WINDOW_MINUTES} minutes; retry in ${retryAfterSeconds} seconds`,
      { 'retry-after': String(retryAfterSeconds) },
    );
  }
}

function getTargetKey({ kind, target }: Omit<Attempt, 'ipAddress'>): string {
  return `${kind}:${target}`;
}

export class AttemptLimiter {
  private readonly targetLimiter: RateLimiterPostgres;
  private readonly addressLimiter: RateLimiterPostgres;

  constructor(pool: pg.Pool) {
    this.targetLimiter = createLimiter(pool, 'target', MAX_ATTEMPTS_PER_TARGET);
    this.addressLimiter = createLimiter(pool, 'address', MAX_ATTEMPTS_PER_ADDRESS);
  }

  /** Throws `rate_limited` when the attempt is past either limit. */
  async countAttempt(attempt: Attempt): Promise<void> {
    await consumeAttempt(this.addressLimiter, attempt.ipAddress);
    await consumeAttempt(this.targetLimiter, getTargetKey(attempt));
  }

  /** Counts first and refunds a success, so that parallel guesses cannot pass the limit. */
  async limitFailures<Result>(attempt: Attempt, run: () => Promise<Result>): Promise<Result> {
    await this.countAttempt(attempt);
    const result = await run();
    await this.addressLimiter.reward(attempt.ipAddress);
    await this.clearAttempts(attempt);
    return result;
  }

  async clearAttempts(attempt: Omit<Attempt, 'ipAddress'>): Promise<void> {
    await this.targetLimiter.delete(getTargetKey(attempt));
  }
}
