/**
 * Every synced table starts with the same columns. `change_number` is the company counter's value
 * at the row's last change. `field_versions` holds each field's last-write-wins version.
 */
const SYNC_COLUMNS = `
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  field_versions jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, id)`;

const JOB_COLUMNS = `${SYNC_COLUMNS},
  job_id uuid NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs`;

const RATING_COLUMNS = `
  technology text,
  capacity_ppd integer,
  capacity_cfm integer,
  rated_amps double precision,
  line_code text`;

const MEASUREMENT_COLUMNS = `${JOB_COLUMNS},
  visit_id uuid,
  source text NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  equipment_id uuid,
  meter text NOT NULL,
  supersedes_id uuid,
  correction_reason text NOT NULL,
  voided boolean NOT NULL,
  user_id uuid,
  FOREIGN KEY (company_id, job_id, visit_id) REFERENCES visits (company_id, job_id, id),
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment`;

export const INITIAL_SCHEMA = `
CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL
);
INSERT INTO sync_epoch (epoch) VALUES (gen_random_uuid());

CREATE TABLE company_counters (
  company_id uuid PRIMARY KEY,
  last_change_number bigint NOT NULL DEFAULT 0
);

CREATE TABLE applied_operations (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  PRIMARY KEY (id, company_id)
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Shared by all companies.
CREATE TABLE firmware_releases (
  id uuid PRIMARY KEY,
  model text NOT NULL,
  version text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  published_at timestamptz(3) NOT NULL,
  image bytea NOT NULL
);
CREATE UNIQUE INDEX ON firmware_releases (lower(model), version);

-- Shared by all companies.
CREATE TABLE street_addresses (
  address_key text COLLATE "C" NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  postal_code text NOT NULL,
  city_key text NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (address_key, lat, lng)
);

CREATE TABLE companies (${SYNC_COLUMNS},
  name text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL,
  address text NOT NULL,
  billing_rule text NOT NULL,
  percent_tolerance double precision NOT NULL,
  wood_floor_tolerance double precision NOT NULL,
  relative_tolerance_pct double precision NOT NULL,
  authorization_wording text NOT NULL,
  completion_wording text NOT NULL,
  logo_url text,
  invite_code text NOT NULL UNIQUE,
  CHECK (id = company_id),
  FOREIGN KEY (company_id) REFERENCES company_counters
);

CREATE TABLE users (${SYNC_COLUMNS},
  name text NOT NULL,
  email_alerts_enabled boolean NOT NULL,
  push_token text,
  email text NOT NULL,
  role text NOT NULL,
  removed_at timestamptz(3),
  FOREIGN KEY (company_id) REFERENCES company_counters
);
CREATE UNIQUE INDEX users_active_email ON users (email) WHERE removed_at IS NULL;
CREATE INDEX ON users (email);

CREATE TABLE credentials (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  password_hash text NOT NULL,
  token_version uuid NOT NULL,
  sign_in_code_hash text,
  sign_in_code_expires_at timestamptz(3),
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE equipment (${SYNC_COLUMNS},
  type text NOT NULL,
  serial text NOT NULL,
  smart boolean NOT NULL,
  model text NOT NULL,${RATING_COLUMNS},
  filter_reminder_hours integer NOT NULL,
  retired_at timestamptz(3),
  firmware text,
  filter_hours double precision NOT NULL,
  filter_hours_at_change double precision NOT NULL,
  filter_changed_at timestamptz(3),
  battery_pct integer,
  power boolean,
  last_running_at timestamptz(3),
  last_lat double precision,
  last_lng double precision,
  last_seen timestamptz(3),
  gateway_token_issued_at timestamptz(3),
  FOREIGN KEY (company_id) REFERENCES company_counters
);
CREATE INDEX ON equipment (company_id, change_number);

CREATE TABLE jobs (${SYNC_COLUMNS},
  name text NOT NULL,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  location_precision text,
  loss_class integer NOT NULL,
  category integer NOT NULL,
  time_zone text NOT NULL,
  start_date date NOT NULL,
  target_date date NOT NULL,
  completed_at timestamptz(3),
  close_note text NOT NULL,
  billing_rule text NOT NULL,
  customer_name text NOT NULL,
  customer_phone text NOT NULL,
  carrier text NOT NULL,
  claim_number text NOT NULL,
  adjuster_name text NOT NULL,
  loss_date date,
  loss_source text NOT NULL,
  electrical_checked_at timestamptz(3),
  asbestos_checked_at timestamptz(3),
  status text NOT NULL,
  share_token text UNIQUE,
  share_includes_photos boolean NOT NULL,
  visit_count integer NOT NULL,
  point_count integer NOT NULL,
  dry_point_count integer NOT NULL,
  FOREIGN KEY (company_id) REFERENCES company_counters
);
CREATE INDEX ON jobs (company_id, change_number);
CREATE INDEX ON jobs (company_id, target_date) WHERE status = 'active' AND deleted_at IS NULL;

CREATE TABLE chambers (${JOB_COLUMNS},
  name text NOT NULL,
  notes text NOT NULL,
  loss_class integer,
  category integer,
  recommended_pints_per_day double precision,
  recommended_air_mover_count integer,
  UNIQUE (id, job_id, company_id)
);
CREATE INDEX ON chambers (job_id, company_id, change_number);

CREATE TABLE rooms (${JOB_COLUMNS},
  chamber_id uuid NOT NULL,
  name text NOT NULL,
  length_ft double precision NOT NULL,
  width_ft double precision NOT NULL,
  height_ft double precision NOT NULL,
  wet_floor_ft2 double precision,
  wet_ceiling_ft2 double precision,
  wet_upper_wall_ft2 double precision,
  wet_lower_wall_ft double precision,
  inset_count integer NOT NULL,
  wet_area_x_ft double precision,
  wet_area_y_ft double precision,
  wet_area_length_ft double precision,
  wet_area_width_ft double precision,
  UNIQUE (id, job_id, company_id),
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id)
);
CREATE INDEX ON rooms (job_id, company_id, change_number);

CREATE TABLE dry_standards (${JOB_COLUMNS},
  material text NOT NULL,
  moisture_scale text NOT NULL,
  value double precision NOT NULL,
  dry_goal double precision,
  location text NOT NULL,
  user_id uuid
);
CREATE INDEX ON dry_standards (job_id, company_id, change_number);

CREATE TABLE moisture_points (${JOB_COLUMNS},
  chamber_id uuid NOT NULL,
  room_id uuid,
  point_number integer NOT NULL,
  label text NOT NULL,
  material text NOT NULL,
  moisture_scale text NOT NULL,
  dry_goal double precision,
  removed_at timestamptz(3),
  removal_note text NOT NULL,
  x_ft double precision,
  y_ft double precision,
  UNIQUE (id, job_id, company_id),
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, room_id) REFERENCES rooms (company_id, job_id, id)
);
CREATE INDEX ON moisture_points (job_id, company_id, change_number);

CREATE TABLE placements (${JOB_COLUMNS},
  chamber_id uuid NOT NULL,
  room_id uuid,
  equipment_id uuid,
  untracked_unit_id uuid,
  equipment_type text NOT NULL,${RATING_COLUMNS},
  point text,
  moisture_point_id uuid,
  host_placement_id uuid,
  placed_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  user_id uuid,
  effective_removed_at timestamptz(3),
  UNIQUE (id, job_id, company_id),
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, room_id) REFERENCES rooms (company_id, job_id, id),
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment,
  FOREIGN KEY (company_id, job_id, moisture_point_id)
    REFERENCES moisture_points (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, host_placement_id)
    REFERENCES placements (company_id, job_id, id)
);
CREATE INDEX ON placements (job_id, company_id, change_number);
CREATE INDEX ON placements (equipment_id, company_id, placed_at) WHERE equipment_id IS NOT NULL;

CREATE TABLE placement_edits (${JOB_COLUMNS},
  placement_id uuid NOT NULL,
  previous_placed_at timestamptz(3) NOT NULL,
  previous_removed_at timestamptz(3),
  placed_at timestamptz(3) NOT NULL,
  removed_at timestamptz(3),
  reason text NOT NULL,
  user_id uuid,
  FOREIGN KEY (company_id, job_id, placement_id) REFERENCES placements (company_id, job_id, id)
);
CREATE INDEX ON placement_edits (job_id, company_id, change_number);

CREATE TABLE power_events (${JOB_COLUMNS},
  equipment_id uuid NOT NULL,
  power boolean NOT NULL,
  source text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  user_id uuid,
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment
);
CREATE INDEX ON power_events (job_id, company_id, change_number);
CREATE INDEX ON power_events (equipment_id, company_id, occurred_at);

CREATE TABLE visits (${JOB_COLUMNS},
  visited_at timestamptz(3) NOT NULL,
  notes text NOT NULL,
  minutes_on_site integer,
  user_id uuid,
  remote boolean NOT NULL,
  UNIQUE (id, job_id, company_id)
);
CREATE INDEX ON visits (job_id, company_id, change_number);

CREATE TABLE readings (${MEASUREMENT_COLUMNS},
  chamber_id uuid,
  point text NOT NULL,
  placement_id uuid,
  temp_f double precision NOT NULL,
  rh double precision NOT NULL,
  surface_temp_f double precision,
  gpp double precision NOT NULL,
  dew_point_f double precision,
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, placement_id) REFERENCES placements (company_id, job_id, id),
  FOREIGN KEY (company_id, supersedes_id) REFERENCES readings
);
CREATE INDEX ON readings (job_id, company_id, change_number);
CREATE INDEX ON readings (supersedes_id, company_id) WHERE supersedes_id IS NOT NULL;
CREATE INDEX ON readings (equipment_id, company_id, taken_at) WHERE equipment_id IS NOT NULL;

CREATE TABLE moisture_readings (${MEASUREMENT_COLUMNS},
  moisture_point_id uuid NOT NULL,
  value double precision NOT NULL,
  FOREIGN KEY (company_id, job_id, moisture_point_id)
    REFERENCES moisture_points (company_id, job_id, id),
  FOREIGN KEY (company_id, supersedes_id) REFERENCES moisture_readings
);
CREATE INDEX ON moisture_readings (job_id, company_id, change_number);
CREATE INDEX ON moisture_readings (supersedes_id, company_id) WHERE supersedes_id IS NOT NULL;
CREATE INDEX ON moisture_readings (equipment_id, company_id, taken_at)
  WHERE equipment_id IS NOT NULL;

CREATE TABLE work_entries (${JOB_COLUMNS},
  visit_id uuid NOT NULL,
  chamber_id uuid,
  action text NOT NULL,
  quantity double precision,
  unit text,
  note text NOT NULL,
  explained_date date,
  user_id uuid,
  FOREIGN KEY (company_id, job_id, visit_id) REFERENCES visits (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id)
);
CREATE INDEX ON work_entries (job_id, company_id, change_number);

CREATE TABLE photos (${JOB_COLUMNS},
  room_id uuid,
  moisture_point_id uuid,
  visit_id uuid,
  caption text NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  user_id uuid,
  uploaded_at timestamptz(3),
  FOREIGN KEY (company_id, job_id, room_id) REFERENCES rooms (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, moisture_point_id)
    REFERENCES moisture_points (company_id, job_id, id),
  FOREIGN KEY (company_id, job_id, visit_id) REFERENCES visits (company_id, job_id, id)
);
CREATE INDEX ON photos (job_id, company_id, change_number);

CREATE TABLE signatures (${JOB_COLUMNS},
  kind text NOT NULL,
  wording text NOT NULL,
  signer_name text NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  path text NOT NULL,
  user_id uuid
);
CREATE INDEX ON signatures (job_id, company_id, change_number);

CREATE TABLE alert_rules (${JOB_COLUMNS},
  type text NOT NULL,
  min double precision,
  max double precision,
  enabled boolean NOT NULL,
  points text[] NOT NULL
);
CREATE INDEX ON alert_rules (job_id, company_id, change_number);

CREATE TABLE alert_events (${SYNC_COLUMNS},
  job_id uuid,
  acknowledged boolean NOT NULL,
  rule_id uuid,
  type text NOT NULL,
  equipment_id uuid,
  chamber_id uuid,
  point text,
  title text NOT NULL,
  message text NOT NULL,
  occurrence_key text NOT NULL,
  acknowledged_at timestamptz(3),
  cleared_at timestamptz(3),
  -- Assigned under the company's lock, so one company's numbers become visible in order.
  alert_number bigint GENERATED ALWAYS AS IDENTITY,
  FOREIGN KEY (company_id) REFERENCES company_counters,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs,
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment,
  FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES chambers (company_id, job_id, id)
);
CREATE INDEX ON alert_events (job_id, company_id, change_number);
CREATE INDEX ON alert_events (company_id, change_number) WHERE job_id IS NULL;
CREATE INDEX ON alert_events (equipment_id, company_id) WHERE equipment_id IS NOT NULL;
CREATE INDEX ON alert_events (company_id, alert_number);
CREATE INDEX ON alert_events (occurrence_key, company_id, cleared_at);

CREATE INDEX ON placements (company_id, equipment_id)
  WHERE equipment_type = 'gateway' AND effective_removed_at IS NULL AND deleted_at IS NULL;

CREATE TABLE gateway_tokens (
  company_id uuid NOT NULL,
  gateway_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  -- The rate limit: each post moves this time forward, and it may run one burst ahead of the clock.
  bucket_full_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, gateway_id),
  FOREIGN KEY (company_id, gateway_id) REFERENCES equipment ON DELETE CASCADE
);

-- equipment_id, placement_id and reading_id have no foreign key: the unit and its placement may
-- sync later, and a sample outlives a deleted job.
CREATE TABLE gateway_samples (
  company_id uuid NOT NULL REFERENCES company_counters ON DELETE CASCADE,
  id uuid NOT NULL,
  equipment_id uuid NOT NULL,
  serial text NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  measurement jsonb NOT NULL,
  placement_id uuid,
  target_key text,
  reading_id uuid,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON gateway_samples (equipment_id, company_id, taken_at);
CREATE INDEX ON gateway_samples (placement_id) WHERE placement_id IS NOT NULL;
CREATE INDEX ON gateway_samples (received_at);

-- One row per job and unit that a gateway has reported while the unit was placed there.
CREATE TABLE gateway_sightings (
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  equipment_id uuid NOT NULL,
  gateway_id uuid NOT NULL,
  seen_at timestamptz(3) NOT NULL,
  first_lat double precision,
  first_lng double precision,
  PRIMARY KEY (company_id, job_id, equipment_id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs ON DELETE CASCADE,
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment ON DELETE CASCADE
);
`;
