/** The words that users see for each enumeration, on screens and in reports. */
import type {
  AirPoint,
  DehumidifierTechnology,
  EquipmentType,
  JobStatus,
  MoistureScale,
  ReadingSource,
  Role,
  SignatureKind,
  WorkAction,
  WorkUnit,
} from './vocabulary';

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', tech: 'Technician' };

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  setup: 'Setup',
  active: 'Active',
  completed: 'Closed',
  overdue: 'Overdue',
};

export const AIR_POINT_LABELS: Record<AirPoint, string> = {
  outside: 'Outside',
  affected: 'Affected',
  unaffected: 'Unaffected',
  hvac: 'HVAC',
  outlet: 'Outlet',
};

export const READING_SOURCE_LABELS: Record<ReadingSource, string> = {
  manual: 'Manual',
  ble: 'Bluetooth',
  gateway: 'Gateway',
};

export const MOISTURE_SCALE_LABELS: Record<MoistureScale, string> = {
  percent: 'Percent',
  relative: 'Relative',
};

export const EQUIPMENT_TYPE_LABELS: Record<EquipmentType, string> = {
  dehumidifier: 'Dehumidifier',
  air_mover: 'Air mover',
  air_scrubber: 'Air scrubber',
  floor_drying_system: 'Floor drying system',
  cavity_drying_system: 'Cavity drying system',
  heater: 'Heater',
  tag_sensor: 'Tag sensor',
  moisture_sensor: 'Moisture sensor',
  gateway: 'Gateway',
  other: 'Other',
};

export const DEHUMIDIFIER_TECHNOLOGY_LABELS: Record<DehumidifierTechnology, string> = {
  lgr: 'LGR',
  conventional: 'Conventional',
  desiccant: 'Desiccant',
};

export const WORK_ACTION_LABELS: Record<WorkAction, string> = {
  extraction: 'Extraction',
  tear_out: 'Tear-out',
  antimicrobial: 'Antimicrobial',
  containment: 'Containment',
  equipment_off: 'Equipment was off',
  missed_day: 'Missed day',
  extra_equipment: 'Extra equipment',
  low_depression: 'Low grain depression',
  missing_outlet_reading: 'No outlet reading',
  other: 'Other work',
};

export const WORK_UNIT_LABELS: Record<WorkUnit, string> = {
  ft2: 'ft²',
  linear_ft: 'linear ft',
  gallons: 'gal',
  hours: 'h',
  each: 'each',
};

export const SIGNATURE_KIND_LABELS: Record<SignatureKind, string> = {
  authorization: 'Work authorization',
  completion: 'Certificate of completion',
};
