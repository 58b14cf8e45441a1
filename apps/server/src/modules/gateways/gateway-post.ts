/** One post in the form that the ingest service takes, whichever route it came through. */
import type { AirPoint } from '@drying/domain/vocabulary';
import type { IngestResponse, IngestUnit } from '@drying/protocol/ingest';

export type Measurement =
  /** A null `point` takes the point of the unit's placement. */
  | { kind: 'air'; point: AirPoint | null; temp_f: number; rh: number }
  | { kind: 'moisture'; value: number };

export interface PostedSample {
  /** The unit whose placement decides where the sample belongs. */
  serial: string;
  taken_at: string;
  measurement: Measurement;
}

export type UnitReport = IngestUnit & {
  taken_at: string;
  /** Where the body has the unit, if an unknown serial is to be reported as an error. */
  path?: string;
};

export interface GatewayPost {
  /** The gateway's own report, with its position if it has one. */
  gateway: UnitReport;
  samples: PostedSample[];
  units: UnitReport[];
  /**
   * `relay` is a stream of every sensor in radio range: unknown sensors are skipped, and the rest
   * are stored at intervals. Of a `batch`, every sample is stored.
   */
  kind: 'batch' | 'relay';
  errors: IngestResponse['errors'];
}

/** How far a gateway's clock may run ahead of the server's. */
export const MAX_CLOCK_LEAD_HOURS = 1;

/** A clock that was never set counts from 1970 or 2000. */
export const EARLIEST_PLAUSIBLE_TIME = '2020-01-01T00:00:00.000Z';
