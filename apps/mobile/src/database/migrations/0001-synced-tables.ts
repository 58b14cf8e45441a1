/** The synced tables. Booleans are 0 or 1, and lists are JSON text. */
export const SYNCED_TABLES_SQL = `
CREATE TABLE companies (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  name TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  address TEXT NOT NULL,
  billing_rule TEXT NOT NULL,
  percent_tolerance REAL NOT NULL,
  wood_floor_tolerance REAL NOT NULL,
  relative_tolerance_pct REAL NOT NULL,
  authorization_wording TEXT NOT NULL,
  completion_wording TEXT NOT NULL,
  logo_url TEXT,
  invite_code TEXT
);

CREATE TABLE users (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  name TEXT NOT NULL,
  email_alerts_enabled INTEGER NOT NULL,
  push_token TEXT,
  company_id TEXT NOT NULL,
  email TEXT NOT NULL,
  role TEXT NOT NULL,
  removed_at TEXT
);

CREATE TABLE equipment (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  type TEXT NOT NULL,
  serial TEXT NOT NULL,
  smart INTEGER NOT NULL,
  model TEXT NOT NULL,
  technology TEXT,
  capacity_ppd INTEGER,
  capacity_cfm INTEGER,
  rated_amps REAL,
  line_code TEXT,
  filter_reminder_hours INTEGER NOT NULL,
  retired_at TEXT,
  firmware TEXT,
  filter_hours REAL NOT NULL,
  filter_hours_at_change REAL NOT NULL,
  filter_changed_at TEXT,
  battery_pct INTEGER,
  power INTEGER,
  last_running_at TEXT,
  last_lat REAL,
  last_lng REAL,
  last_seen TEXT,
  company_id TEXT NOT NULL,
  gateway_token_issued_at TEXT
);

CREATE TABLE jobs (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  name TEXT NOT NULL,
  address TEXT NOT NULL,
  lat REAL,
  lng REAL,
  location_precision TEXT,
  loss_class INTEGER NOT NULL,
  category INTEGER NOT NULL,
  time_zone TEXT NOT NULL,
  start_date TEXT NOT NULL,
  target_date TEXT NOT NULL,
  completed_at TEXT,
  close_note TEXT NOT NULL,
  billing_rule TEXT NOT NULL,
  customer_name TEXT NOT NULL,
  customer_phone TEXT NOT NULL,
  carrier TEXT NOT NULL,
  claim_number TEXT NOT NULL,
  adjuster_name TEXT NOT NULL,
  loss_date TEXT,
  loss_source TEXT NOT NULL,
  electrical_checked_at TEXT,
  asbestos_checked_at TEXT,
  company_id TEXT NOT NULL,
  status TEXT NOT NULL,
  share_token TEXT,
  share_includes_photos INTEGER NOT NULL,
  visit_count INTEGER NOT NULL,
  point_count INTEGER NOT NULL,
  dry_point_count INTEGER NOT NULL
);

CREATE TABLE chambers (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  name TEXT NOT NULL,
  notes TEXT NOT NULL,
  loss_class INTEGER,
  category INTEGER,
  recommended_pints_per_day REAL,
  recommended_air_mover_count INTEGER
);

CREATE TABLE rooms (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  chamber_id TEXT NOT NULL,
  name TEXT NOT NULL,
  length_ft REAL NOT NULL,
  width_ft REAL NOT NULL,
  height_ft REAL NOT NULL,
  wet_floor_ft2 REAL,
  wet_ceiling_ft2 REAL,
  wet_upper_wall_ft2 REAL,
  wet_lower_wall_ft REAL,
  inset_count INTEGER NOT NULL,
  wet_area_x_ft REAL,
  wet_area_y_ft REAL,
  wet_area_length_ft REAL,
  wet_area_width_ft REAL
);

CREATE TABLE dry_standards (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  material TEXT NOT NULL,
  moisture_scale TEXT NOT NULL,
  value REAL NOT NULL,
  dry_goal REAL,
  location TEXT NOT NULL,
  user_id TEXT
);

CREATE TABLE moisture_points (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  chamber_id TEXT NOT NULL,
  room_id TEXT,
  point_number INTEGER NOT NULL,
  label TEXT NOT NULL,
  material TEXT NOT NULL,
  moisture_scale TEXT NOT NULL,
  dry_goal REAL,
  removed_at TEXT,
  removal_note TEXT NOT NULL,
  x_ft REAL,
  y_ft REAL
);

CREATE TABLE placements (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  chamber_id TEXT NOT NULL,
  room_id TEXT,
  equipment_id TEXT,
  untracked_unit_id TEXT,
  equipment_type TEXT NOT NULL,
  technology TEXT,
  capacity_ppd INTEGER,
  capacity_cfm INTEGER,
  rated_amps REAL,
  line_code TEXT,
  point TEXT,
  moisture_point_id TEXT,
  host_placement_id TEXT,
  placed_at TEXT NOT NULL,
  removed_at TEXT,
  user_id TEXT,
  effective_removed_at TEXT
);

CREATE TABLE placement_edits (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  placement_id TEXT NOT NULL,
  previous_placed_at TEXT NOT NULL,
  previous_removed_at TEXT,
  placed_at TEXT NOT NULL,
  removed_at TEXT,
  reason TEXT NOT NULL,
  user_id TEXT
);

CREATE TABLE power_events (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  equipment_id TEXT NOT NULL,
  power INTEGER NOT NULL,
  source TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT
);

CREATE TABLE visits (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  visited_at TEXT NOT NULL,
  notes TEXT NOT NULL,
  minutes_on_site INTEGER,
  user_id TEXT,
  remote INTEGER NOT NULL
);

CREATE TABLE readings (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  visit_id TEXT,
  source TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  equipment_id TEXT,
  meter TEXT NOT NULL,
  supersedes_id TEXT,
  correction_reason TEXT NOT NULL,
  voided INTEGER NOT NULL,
  chamber_id TEXT,
  point TEXT NOT NULL,
  placement_id TEXT,
  temp_f REAL NOT NULL,
  rh REAL NOT NULL,
  surface_temp_f REAL,
  user_id TEXT,
  gpp REAL NOT NULL,
  dew_point_f REAL
);

CREATE TABLE moisture_readings (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  visit_id TEXT,
  source TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  equipment_id TEXT,
  meter TEXT NOT NULL,
  supersedes_id TEXT,
  correction_reason TEXT NOT NULL,
  voided INTEGER NOT NULL,
  moisture_point_id TEXT NOT NULL,
  value REAL NOT NULL,
  user_id TEXT
);

CREATE TABLE work_entries (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  chamber_id TEXT,
  action TEXT NOT NULL,
  quantity REAL,
  unit TEXT,
  note TEXT NOT NULL,
  explained_date TEXT,
  user_id TEXT
);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  room_id TEXT,
  moisture_point_id TEXT,
  visit_id TEXT,
  caption TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  user_id TEXT,
  uploaded_at TEXT
);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  wording TEXT NOT NULL,
  signer_name TEXT NOT NULL,
  signed_at TEXT NOT NULL,
  path TEXT NOT NULL,
  user_id TEXT
);

CREATE TABLE alert_rules (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  job_id TEXT NOT NULL,
  type TEXT NOT NULL,
  min REAL,
  max REAL,
  enabled INTEGER NOT NULL,
  points TEXT NOT NULL
);

CREATE TABLE alert_events (
  id TEXT PRIMARY KEY NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  acknowledged INTEGER NOT NULL,
  job_id TEXT,
  rule_id TEXT,
  type TEXT NOT NULL,
  equipment_id TEXT,
  chamber_id TEXT,
  point TEXT,
  title TEXT NOT NULL,
  message TEXT NOT NULL,
  occurrence_key TEXT NOT NULL,
  acknowledged_at TEXT,
  cleared_at TEXT
);

CREATE INDEX chambers_job ON chambers (job_id);
CREATE INDEX rooms_job ON rooms (job_id);
CREATE INDEX dry_standards_job ON dry_standards (job_id);
CREATE INDEX moisture_points_job ON moisture_points (job_id);
CREATE INDEX placements_job ON placements (job_id);
CREATE INDEX placement_edits_job ON placement_edits (job_id);
CREATE INDEX power_events_job ON power_events (job_id);
CREATE INDEX visits_job ON visits (job_id);
CREATE INDEX work_entries_job ON work_entries (job_id);
CREATE INDEX photos_job ON photos (job_id);
CREATE INDEX signatures_job ON signatures (job_id);
CREATE INDEX alert_rules_job ON alert_rules (job_id);
CREATE INDEX alert_events_job ON alert_events (job_id);
CREATE INDEX readings_job ON readings (job_id, source, chamber_id, point, taken_at);
CREATE INDEX readings_corrections ON readings (job_id) WHERE supersedes_id IS NOT NULL;
CREATE INDEX moisture_readings_job ON moisture_readings (job_id, source, moisture_point_id, taken_at);
CREATE INDEX jobs_completed ON jobs (completed_at) WHERE deleted_at IS NULL;
CREATE INDEX placements_equipment ON placements (equipment_id);
CREATE INDEX alert_events_created ON alert_events (created_at);
CREATE INDEX alert_events_uncleared ON alert_events (cleared_at) WHERE cleared_at IS NULL;
`;
