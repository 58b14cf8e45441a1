/** The enumerations of the drying trade. Database rows and HTTP bodies store these exact values. */

export const ROLES = ['admin', 'tech'] as const;
export type Role = (typeof ROLES)[number];

export const JOB_STATUSES = ['setup', 'active', 'completed', 'overdue'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const BILLING_RULES = ['periods_24h', 'periods_24h_rounded_up', 'calendar_days'] as const;
export type BillingRule = (typeof BILLING_RULES)[number];

export const LOCATION_PRECISIONS = ['gps', 'address', 'postal_code', 'city'] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

export const AIR_POINTS = ['outside', 'affected', 'unaffected', 'hvac', 'outlet'] as const;
export type AirPoint = (typeof AIR_POINTS)[number];

export const PLACEMENT_POINTS = [...AIR_POINTS, 'none'] as const;
export type PlacementPoint = (typeof PLACEMENT_POINTS)[number];

export const READING_SOURCES = ['manual', 'ble', 'gateway'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export const MOISTURE_SCALES = ['percent', 'relative'] as const;
export type MoistureScale = (typeof MOISTURE_SCALES)[number];

export const EQUIPMENT_TYPES = [
  'dehumidifier',
  'air_mover',
  'air_scrubber',
  'floor_drying_system',
  'cavity_drying_system',
  'heater',
  'tag_sensor',
  'moisture_sensor',
  'gateway',
  'other',
] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export const DEHUMIDIFIER_TECHNOLOGIES = ['lgr', 'conventional', 'desiccant'] as const;
export type DehumidifierTechnology = (typeof DEHUMIDIFIER_TECHNOLOGIES)[number];

/** `app` is a power command sent from the app; the others are reports from the unit. */
export const POWER_EVENT_SOURCES = ['app', 'ble', 'gateway'] as const;
export type PowerEventSource = (typeof POWER_EVENT_SOURCES)[number];

export const ALERT_TYPES = [
  'off',
  'location',
  'filter',
  'battery',
  'temp',
  'rh',
  'gpp',
  'started',
  'completed',
  'overdue',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const WORK_ACTIONS = [
  'extraction',
  'tear_out',
  'antimicrobial',
  'containment',
  'equipment_off',
  'missed_day',
  'extra_equipment',
  'low_depression',
  'missing_outlet_reading',
  'other',
] as const;
export type WorkAction = (typeof WORK_ACTIONS)[number];

export const WORK_UNITS = ['ft2', 'linear_ft', 'gallons', 'hours', 'each'] as const;
export type WorkUnit = (typeof WORK_UNITS)[number];

export const SIGNATURE_KINDS = ['authorization', 'completion'] as const;
export type SignatureKind = (typeof SIGNATURE_KINDS)[number];
