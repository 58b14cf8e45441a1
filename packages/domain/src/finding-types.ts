export type FindingType =
  | 'stalled_point'
  | 'unmonitored_room'
  | 'gpp_not_falling'
  | 'low_grain_depression'
  | 'air_too_cold'
  | 'air_too_hot'
  | 'condensation_risk'
  | 'ventilation_opportunity'
  | 'unaffected_air_humid'
  | 'low_dehumidifier_capacity'
  | 'too_few_air_movers'
  | 'specialty_drying'
  | 'ready_for_pickup';

/** Most urgent first. */
export const FINDING_SEVERITIES = ['danger', 'warning', 'info', 'success'] as const;
export type FindingSeverity = (typeof FINDING_SEVERITIES)[number];

export interface Finding {
  type: FindingType;
  severity: FindingSeverity;
  /** The id of the point, room, reading or chamber concerned. Unique together with `type`. */
  subjectId: string;
  /** The values that `message` quotes. */
  numbers: Record<string, number>;
  message: string;
  nextAction: string;
}
