import type { AirReading } from '../air-readings';
import type { BillingRecords } from '../equipment-days';
import type { MoistureRecords } from '../moisture-progress';
import type { Placement } from '../placements';
import type { SizedChamber, SizingRecords } from '../recommendations';
import type { SignatureKind, WorkAction } from '../vocabulary';
import type { ExplanationAction } from '../work-log';

export interface AuditedChamber extends SizedChamber {
  name: string;
}

export interface AuditRecords extends MoistureRecords {
  job: SizingRecords['job'] &
    BillingRecords['job'] & { loss_date: string | null; carrier: string; claim_number: string };
  chambers: readonly AuditedChamber[];
  rooms: readonly (SizingRecords['rooms'][number] & { id: string })[];
  equipment: BillingRecords['equipment'];
  placements: readonly Placement[];
  readings: readonly AirReading[];
  power_events: readonly { equipment_id: string; power: boolean; occurred_at: string }[];
  work_entries: readonly {
    visit_id: string;
    chamber_id: string | null;
    action: WorkAction;
    explained_date: string | null;
  }[];
  photos: readonly {
    room_id: string | null;
    moisture_point_id: string | null;
    uploaded_at: string | null;
  }[];
  signatures: readonly { kind: SignatureKind; signed_at: string }[];
}

export interface AuditOptions {
  now: string;
  /** True while this phone holds changes to the job that the server has not received. */
  hasPendingChanges?: boolean;
  hasRejectedChanges?: boolean;
  /**
   * The placements as closing will save them. Billed time then ends at their pickup, and today's
   * readings are due.
   */
  placementsAtClose?: readonly Placement[];
}

export type AuditFindingType =
  | 'missing_readings'
  | 'no_points'
  | 'points_not_dry'
  | 'missing_dry_standard'
  | 'porous_material'
  | 'equipment_off'
  | 'running_after_dry'
  | 'missing_outlet_reading'
  | 'low_depression'
  | 'surplus_equipment'
  | 'missing_loss_date'
  | 'missing_claim_number'
  | 'open_placements'
  | 'missing_photos'
  | 'missing_signature'
  | 'unsynced_work';

export interface ExplainRemedy {
  type: 'explain';
  action: ExplanationAction;
  chamberId: string;
  date: string;
}

/** What settles a finding. */
export type AuditRemedy =
  | ExplainRemedy
  | { type: 'take_readings'; chamberId: string }
  | { type: 'review_chamber'; chamberId: string }
  | { type: 'review_point'; pointId: string }
  | { type: 'add_point'; chamberId: string }
  | { type: 'add_dry_standard' }
  | { type: 'edit_claim' }
  | { type: 'pick_up'; chamberId: string | null }
  | { type: 'add_photo'; roomId: string }
  | { type: 'sign'; kind: SignatureKind }
  | { type: 'sync' }
  | { type: 'review_sync_issues' }
  | { type: 'review_photo_uploads' };

export interface AuditStatement {
  title: string;
  detail: string;
}

export interface AuditFinding extends AuditStatement {
  type: AuditFindingType;
  remedy: AuditRemedy;
}

export interface CheckResult {
  findings: AuditFinding[];
  /** What holds when there is no finding. Null when the check had nothing to examine. */
  confirmation: AuditStatement | null;
}

export interface Audit {
  findings: AuditFinding[];
  confirmations: AuditStatement[];
}
