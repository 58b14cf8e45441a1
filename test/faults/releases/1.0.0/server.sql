SET check_function_bodies = false;
SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA graphile_worker;
CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);
CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);
CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;
CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;
  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');
  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;
CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;
CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;
CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;
CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);
CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);
CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);
ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));
ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);
ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.alert_events (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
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
    acknowledged_at timestamp(3) with time zone,
    cleared_at timestamp(3) with time zone,
    alert_number bigint NOT NULL
);
ALTER TABLE public.alert_events ALTER COLUMN alert_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alert_events_alert_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.alert_rules (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    type text NOT NULL,
    min double precision,
    max double precision,
    enabled boolean NOT NULL,
    points text[] NOT NULL
);
CREATE TABLE public.applied_operations (
    company_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.chambers (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    name text NOT NULL,
    notes text NOT NULL,
    loss_class integer,
    category integer,
    recommended_pints_per_day double precision,
    recommended_air_mover_count integer
);
CREATE TABLE public.companies (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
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
    invite_code text NOT NULL,
    CONSTRAINT companies_check CHECK ((id = company_id))
);
CREATE TABLE public.company_counters (
    company_id uuid NOT NULL,
    last_change_number bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.credentials (
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    password_hash text NOT NULL,
    token_version uuid NOT NULL,
    sign_in_code_hash text,
    sign_in_code_expires_at timestamp(3) with time zone
);
CREATE TABLE public.dry_standards (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    material text NOT NULL,
    moisture_scale text NOT NULL,
    value double precision NOT NULL,
    dry_goal double precision,
    location text NOT NULL,
    user_id uuid
);
CREATE TABLE public.equipment (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    type text NOT NULL,
    serial text NOT NULL,
    smart boolean NOT NULL,
    model text NOT NULL,
    technology text,
    capacity_ppd integer,
    capacity_cfm integer,
    rated_amps double precision,
    line_code text,
    filter_reminder_hours integer NOT NULL,
    retired_at timestamp(3) with time zone,
    firmware text,
    filter_hours double precision NOT NULL,
    filter_hours_at_change double precision NOT NULL,
    filter_changed_at timestamp(3) with time zone,
    battery_pct integer,
    power boolean,
    last_running_at timestamp(3) with time zone,
    last_lat double precision,
    last_lng double precision,
    last_seen timestamp(3) with time zone,
    gateway_token_issued_at timestamp(3) with time zone
);
CREATE TABLE public.firmware_releases (
    id uuid NOT NULL,
    model text NOT NULL,
    version text NOT NULL,
    size_bytes integer NOT NULL,
    sha256 text NOT NULL,
    published_at timestamp(3) with time zone NOT NULL,
    image bytea NOT NULL
);
CREATE TABLE public.gateway_samples (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    equipment_id uuid NOT NULL,
    serial text NOT NULL,
    taken_at timestamp(3) with time zone NOT NULL,
    received_at timestamp(3) with time zone NOT NULL,
    measurement jsonb NOT NULL,
    placement_id uuid,
    target_key text,
    reading_id uuid
);
CREATE TABLE public.gateway_sightings (
    company_id uuid NOT NULL,
    job_id uuid NOT NULL,
    equipment_id uuid NOT NULL,
    gateway_id uuid NOT NULL,
    seen_at timestamp(3) with time zone NOT NULL,
    first_lat double precision,
    first_lng double precision
);
CREATE TABLE public.gateway_tokens (
    company_id uuid NOT NULL,
    gateway_id uuid NOT NULL,
    token_hash text NOT NULL,
    bucket_full_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.jobs (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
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
    completed_at timestamp(3) with time zone,
    close_note text NOT NULL,
    billing_rule text NOT NULL,
    customer_name text NOT NULL,
    customer_phone text NOT NULL,
    carrier text NOT NULL,
    claim_number text NOT NULL,
    adjuster_name text NOT NULL,
    loss_date date,
    loss_source text NOT NULL,
    electrical_checked_at timestamp(3) with time zone,
    asbestos_checked_at timestamp(3) with time zone,
    status text NOT NULL,
    share_token text,
    share_includes_photos boolean NOT NULL,
    visit_count integer NOT NULL,
    point_count integer NOT NULL,
    dry_point_count integer NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.moisture_points (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    chamber_id uuid NOT NULL,
    room_id uuid,
    point_number integer NOT NULL,
    label text NOT NULL,
    material text NOT NULL,
    moisture_scale text NOT NULL,
    dry_goal double precision,
    removed_at timestamp(3) with time zone,
    removal_note text NOT NULL,
    x_ft double precision,
    y_ft double precision
);
CREATE TABLE public.moisture_readings (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    visit_id uuid,
    source text NOT NULL,
    taken_at timestamp(3) with time zone NOT NULL,
    equipment_id uuid,
    meter text NOT NULL,
    supersedes_id uuid,
    correction_reason text NOT NULL,
    voided boolean NOT NULL,
    user_id uuid,
    moisture_point_id uuid NOT NULL,
    value double precision NOT NULL
);
CREATE TABLE public.photos (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    room_id uuid,
    moisture_point_id uuid,
    visit_id uuid,
    caption text NOT NULL,
    taken_at timestamp(3) with time zone NOT NULL,
    user_id uuid,
    uploaded_at timestamp(3) with time zone
);
CREATE TABLE public.placement_edits (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    placement_id uuid NOT NULL,
    previous_placed_at timestamp(3) with time zone NOT NULL,
    previous_removed_at timestamp(3) with time zone,
    placed_at timestamp(3) with time zone NOT NULL,
    removed_at timestamp(3) with time zone,
    reason text NOT NULL,
    user_id uuid
);
CREATE TABLE public.placements (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    chamber_id uuid NOT NULL,
    room_id uuid,
    equipment_id uuid,
    untracked_unit_id uuid,
    equipment_type text NOT NULL,
    technology text,
    capacity_ppd integer,
    capacity_cfm integer,
    rated_amps double precision,
    line_code text,
    point text,
    moisture_point_id uuid,
    host_placement_id uuid,
    placed_at timestamp(3) with time zone NOT NULL,
    removed_at timestamp(3) with time zone,
    user_id uuid,
    effective_removed_at timestamp(3) with time zone
);
CREATE TABLE public.power_events (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    equipment_id uuid NOT NULL,
    power boolean NOT NULL,
    source text NOT NULL,
    occurred_at timestamp(3) with time zone NOT NULL,
    user_id uuid
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.readings (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    visit_id uuid,
    source text NOT NULL,
    taken_at timestamp(3) with time zone NOT NULL,
    equipment_id uuid,
    meter text NOT NULL,
    supersedes_id uuid,
    correction_reason text NOT NULL,
    voided boolean NOT NULL,
    user_id uuid,
    chamber_id uuid,
    point text NOT NULL,
    placement_id uuid,
    temp_f double precision NOT NULL,
    rh double precision NOT NULL,
    surface_temp_f double precision,
    gpp double precision NOT NULL,
    dew_point_f double precision
);
CREATE TABLE public.rooms (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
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
    wet_area_width_ft double precision
);
CREATE TABLE public.signatures (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    kind text NOT NULL,
    wording text NOT NULL,
    signer_name text NOT NULL,
    signed_at timestamp(3) with time zone NOT NULL,
    path text NOT NULL,
    user_id uuid
);
CREATE TABLE public.street_addresses (
    address_key text NOT NULL COLLATE pg_catalog."C",
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    postal_code text NOT NULL,
    city_key text NOT NULL,
    imported_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.sync_epoch (
    is_singleton boolean DEFAULT true NOT NULL,
    epoch uuid NOT NULL,
    CONSTRAINT sync_epoch_is_singleton_check CHECK (is_singleton)
);
CREATE TABLE public.users (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    name text NOT NULL,
    email_alerts_enabled boolean NOT NULL,
    push_token text,
    email text NOT NULL,
    role text NOT NULL,
    removed_at timestamp(3) with time zone
);
CREATE TABLE public.visits (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    visited_at timestamp(3) with time zone NOT NULL,
    notes text NOT NULL,
    minutes_on_site integer,
    user_id uuid,
    remote boolean NOT NULL
);
CREATE TABLE public.work_entries (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    field_versions jsonb DEFAULT '{}'::jsonb NOT NULL,
    job_id uuid NOT NULL,
    visit_id uuid NOT NULL,
    chamber_id uuid,
    action text NOT NULL,
    quantity double precision,
    unit text,
    note text NOT NULL,
    explained_date date,
    user_id uuid
);
INSERT INTO graphile_worker._private_known_crontabs VALUES
	('check_overdue_jobs', '2027-01-11 06:32:53.853+00', NULL),
	('check_silent_units', '2027-01-11 06:32:53.853+00', NULL),
	('delete_expired_samples', '2027-01-11 06:32:53.853+00', NULL),
	('unlock_abandoned_emails', '2027-01-11 06:32:53.853+00', NULL);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES
	(1, 'send_email'),
	(2, 'send_sign_in_code'),
	(3, 'delete_media'),
	(4, 'check_overdue_jobs'),
	(5, 'check_silent_units'),
	(6, 'delete_expired_samples'),
	(7, 'unlock_abandoned_emails');
INSERT INTO graphile_worker.migrations VALUES
	(1, '2027-01-11 05:48:02.601199+00', true),
	(2, '2027-01-11 05:48:02.616161+00', false),
	(3, '2027-01-11 05:48:02.621116+00', true),
	(4, '2027-01-11 05:48:02.624609+00', false),
	(5, '2027-01-11 05:48:02.62687+00', false),
	(6, '2027-01-11 05:48:02.629416+00', false),
	(7, '2027-01-11 05:48:02.63593+00', false),
	(8, '2027-01-11 05:48:02.64036+00', false),
	(9, '2027-01-11 05:48:02.644588+00', false),
	(10, '2027-01-11 05:48:02.646266+00', false),
	(11, '2027-01-11 05:48:02.649197+00', true),
	(12, '2027-01-11 05:48:02.691009+00', false),
	(13, '2027-01-11 05:48:02.695372+00', true),
	(14, '2027-01-11 05:48:02.701343+00', true),
	(15, '2027-01-11 05:48:02.710193+00', false),
	(16, '2027-01-11 05:48:02.713116+00', true),
	(17, '2027-01-11 05:48:02.721163+00', false),
	(18, '2027-01-11 05:48:02.733356+00', false),
	(19, '2027-01-11 05:48:02.738294+00', true);
INSERT INTO public.alert_events OVERRIDING SYSTEM VALUE VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '26ec6d16-0dea-456a-bf7c-21f192062d33', 143, '2026-10-10 15:00:00.827+00', '2026-10-10 15:00:00.827+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', false, '8bb0fa1d-5fe2-528a-b2ac-e8328777eb3c', 'completed', NULL, NULL, NULL, 'Job completed', 'The job was closed.', 'completed:848b10ef-babb-4588-bfd3-c1cd033e33c0', NULL, '2026-10-10 15:00:00.827+00', 1);
INSERT INTO public.applied_operations VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5f621593-a3dc-476f-bf21-35c909e0162d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '25254b8a-e9eb-4ef4-b04c-0d551d3bf8bd'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '33a59db8-6156-4542-a0ae-7c4422a58960'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '213992ba-c4ca-43ff-8eb6-58d18e9296f1'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'dcc8b5a5-ee11-4d5f-97be-c70414953aad'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c727e81a-2e99-48da-a2b9-be040d863b5e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e483d7fa-ebae-460d-8ad5-538d501c96ec'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '37ffafaa-87f1-4625-8ebe-13f889716932'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '29ef5826-fb74-4bd8-825b-b51336c5dbaf'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a729d48d-9658-4c29-b99f-6c0c738ce93b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '09ccd902-2807-4a2d-9326-4b48f1b5cf4f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '862c3790-e145-453e-b92e-3c32b8df9368'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3f63e235-7022-439a-a1a5-a57e9b8aec57'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '89a7992a-c3f3-44df-9f6e-ad2f7efc060e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '48816878-c35c-400e-86a5-e7d0551a474e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5a4945a0-5b7f-4b47-8149-eb492fa1d17c'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '547fad1a-1288-4250-825b-fa52942afc6e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b952c918-d352-4b96-8b36-b37a706ffa7a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c80a2dbf-9b34-4935-8c74-069e43eea64c'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '1de0b661-17e2-4144-8670-0cfb270ef3ed'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b528a23b-de40-41fd-91f0-f39099fc0c4d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '55e240af-73be-4f75-a438-a2f2051f2803'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'da51e384-ac8a-4ff7-89f0-c80d3b9a077e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c52bd03d-0afc-4798-8eaa-6cc89d2ff646'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'dd167b66-c2a2-49fd-bd56-a9e5b45242d7'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'cce1b0ce-1686-48b1-bc26-5b5df75e90d4'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'da04846d-3eac-4e5e-846f-bace64c0fcfa'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a452d178-a9e2-45b4-8440-32750050f681'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '881cbdb0-7c3a-4d3f-9b58-e43302c08053'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0fc0af13-3f5a-4c8d-a505-0ebac9d13989'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e4cc38fc-a455-4cd7-b24c-fbe769ec806e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a4d8df1d-47c1-4a64-8289-4d70313c215d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a9069c98-2106-4255-8129-056757834b53'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '888b6cef-3c7b-4dd4-90a0-65366ec5ae4d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fefd57e2-3bfc-4cef-9b27-46599d989b30'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2c9ed6db-d2c9-4eeb-b038-484e7167d004'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '20e95182-46a9-4c04-b8bb-f03a9edb284f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'db01bd4d-c1ae-4033-bb48-9716e8af3810'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '750ff9b4-4173-4bb5-b37e-5280d4d13df1'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f00b7df5-e33a-41ec-8ee5-2c42dca942d7'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '62d89025-6af8-4048-abee-788c68cb5673'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '75f90cf1-13ed-46f8-8261-5ac476e18560'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '1552b1d9-6965-4e8f-a33f-55751f984810'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'af78e499-2459-4b44-86d8-02c4d180f822'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'deeb92b3-5b23-4189-b2c4-a068fb55b3c0'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '152132a6-969f-4170-a28b-f5f2a7feb3e6'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '235c829c-bc4e-476c-a8f1-f03876343474'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fbd1b792-61f0-4a5f-a1a3-6b3b25ec2c50'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7a2e8673-32c2-49f0-b33f-7a9a9c935dd9'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '4b0b5629-feb6-4f7e-9eab-81b449525760'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0a580ba7-efd8-4398-acfb-af31e959e242'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6eca932e-dddc-4656-a31d-b18e4b6d4d4a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5b9da2a4-a0f9-4846-ad37-63ae342f2f3f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '976934f8-e87b-4cf8-b487-d8e7b1651696'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9cbcc7e5-a427-4796-aa9e-9bf87bf5fd04'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '4ef06580-40e5-4d1e-adae-9544a9aad583'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0b201b4f-1890-4204-ab96-2c68a01ee39d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '07b6080b-ee89-494c-bbd8-71cd93504d88'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6d8e79fa-ee75-45f8-8135-c09d59b1718b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '301d55fc-4d3b-4f42-a399-4a5648b6741d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b204816b-870e-45b3-aa05-37df5c41f8aa'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c48152eb-659a-47fb-955d-f6b75cc0e606'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '66ee997a-71f3-4bf2-86a1-0cc033a2334f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f34b377d-c8ca-4624-8bda-a2ce65604e9e'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e64ef822-0bec-413c-9440-db39a22ff4f6'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd04a8f5d-cd38-4dc2-9cf7-2be7c1e59bcd'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '14242338-2ce1-4984-b4fd-fc0aa6e7ef6f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9d6632ab-83ef-49b6-9e50-64ec6299a2e1'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b581ba89-759a-474b-a82d-c0c207b09ad5'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9eef4ff9-16f7-42c4-a669-d8ccc9f60479'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9356138e-67bd-417b-b680-7e6b9f21e494'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '843e806c-1a17-4c2d-8ad3-2746c3bbfd34'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f1e59945-d451-4d55-ad1d-270a2e56e9cb'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ef9513d1-c43e-4ac7-a486-d640afbe1019'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6fea1d46-5c73-4938-82a2-01736ba8a92b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9d20b48a-fd91-4623-9817-7ab7f096d389'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e3cc6e8a-bed0-409e-810a-d7120310b526'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0728e7a9-724e-41a3-9c2a-d66d1cd6dc5b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '03e76e6b-cc6f-4eab-b95b-abaefa950249'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '08cb0697-0374-4f10-9496-fa3985ad73c8'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ffe0412f-a7e8-482e-8a43-508ea2b02dce'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '918bb514-31ae-4c33-9825-e31b0cda46b0'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '13b45246-4037-48b1-94c6-1bdad5f50abc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '58b37125-62ec-4f26-aaba-146510d7fa9c'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'dd317d63-65b9-49b1-a8ef-6b62b786e4bb'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '298423ec-76a7-468d-8d8f-c87f056e086f'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a63797fa-6b9b-46d5-9c6e-1f8c65a3010b'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a798f89e-dcad-4e4a-bde2-bcd6eed92e19'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '72ca1d74-648a-4a7a-9084-a42c80f5b6df'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '30be7fa9-3202-4f61-a678-bade38e84088'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '23b4f70c-3a47-43b5-8d0e-6a08cd42976a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0c696ee8-5337-451f-a60f-b762ce8d3281'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'aed94b33-55a0-4dd2-b8c1-3f4454c2de23'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'bc86b9f7-c096-4e51-9b53-296356051b25'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '18f280d6-ee03-42ec-9885-671a4b4a1e58'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '624362b8-7729-4398-a0c2-4e6d96b70822'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b4bc0a5b-3801-4938-9d02-7434aeee8670'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3ccbe8ae-7f46-4152-8c38-c97b71bda2cf'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b537384f-5387-40a9-ab15-6e60f9ff6b01'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5fdf26c0-f36c-49de-ab26-b5ea637e2797'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3d60e44c-8561-49b9-9b96-7bdef05fbd81'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '32277374-49d4-4a57-a7f8-bacfdd81563d'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b6f0316a-2a26-421f-a182-eb1c140d8d47'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '1485add7-d077-4504-baf4-f3635bd3bd14'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5f5b722c-ca27-4ea1-bb05-fd0a0c348793'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b0ee7080-fa37-4129-862f-6790b79ec757'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '71a60477-e1f4-42be-a43a-eb1b2c1039f7'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd3e43663-0a59-4b20-9f9c-916b523a20e4'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '11e926af-fb09-4943-bf6f-d47874d1481a'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'eabeafbd-532c-4ab7-b9d8-24654d26babd'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd6cfef07-cbde-4d7d-aa8c-77da36f2ce6c'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e201669b-e27c-4cae-b5f1-2dbbfeb0d312'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5c006939-43ec-4038-8ebf-a6f2c9771876'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ed048d18-485e-4870-998a-8ca221f531ee'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '663c2bf8-9eac-485a-b3a3-e1b42b9aa857'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '65c7b696-3d6c-43da-86b0-c4c7f2d9fdda'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '55c3e928-e344-4bd8-a109-4982d1ac9e24'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '84e76810-21e1-48f1-b55a-ab64d70c0f63'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a34898e9-2721-4ef5-9380-45533530e2dc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '24d86ff3-a469-4905-be62-b608885704ee'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9d5da7c7-174b-4a8e-8d9b-47c43a5229de'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5152b1d9-3659-4542-bf2e-c301b88c5576'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '01a12654-0377-7000-8000-0041268da4db'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '01a12654-0377-7000-8000-0441268da4db');
INSERT INTO public.chambers VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 15, '2026-10-05 13:00:06+00', '2026-10-05 13:00:06+00', NULL, '{"name": "2026-10-05T13:00:06.000Z b952c918-d352-4b96-8b36-b37a706ffa7a", "notes": "2026-10-05T13:00:06.000Z b952c918-d352-4b96-8b36-b37a706ffa7a", "job_id": "2026-10-05T13:00:06.000Z b952c918-d352-4b96-8b36-b37a706ffa7a"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Main floor', 'Containment at the hall door. Carpet pad removed.', NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 16, '2026-10-05 13:00:15+00', '2026-10-05 13:00:15+00', NULL, '{"name": "2026-10-05T13:00:15.000Z da04846d-3eac-4e5e-846f-bace64c0fcfa", "notes": "2026-10-05T13:00:15.000Z da04846d-3eac-4e5e-846f-bace64c0fcfa", "job_id": "2026-10-05T13:00:15.000Z da04846d-3eac-4e5e-846f-bace64c0fcfa"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Basement', 'No cellular signal.', NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '353faf6c-ff8f-4b45-a46e-489518d29c9d', 145, '2026-10-10 15:00:02.551+00', '2026-10-10 15:00:02.551+00', NULL, '{"name": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0441268da4db", "job_id": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0441268da4db"}', '716c1961-68f2-49be-b160-9fd79d163883', 'Main floor', '', NULL, NULL, NULL, NULL);
INSERT INTO public.companies VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '1e908752-9a72-4130-939c-003e9cbbdda3', 1, '2026-10-10 15:00:00.234+00', '2026-10-10 15:00:00.234+00', NULL, '{}', 'Acme Dry', '', '', '', 'periods_24h', 4, 2, 10, '', '', NULL, 'PS5JJR63');
INSERT INTO public.company_counters VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 145);
INSERT INTO public.credentials VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '$argon2id$v=19$m=19456,t=2,p=1$s4a7jAz0tZVTT7/eKkttIw$R4MyYSw7lDtSRl9zLtduAc0HYG5Io3PhS0HtzptwfQk', '7fa913fc-bb13-4179-882e-0dfdba90a87a', NULL, NULL);
INSERT INTO public.dry_standards VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f30d2304-4645-4858-bfc6-1c2fc7c2df17', 20, '2026-10-05 13:00:01+00', '2026-10-05 13:00:01+00', NULL, '{"value": "2026-10-05T13:00:01.000Z 3f63e235-7022-439a-a1a5-a57e9b8aec57", "job_id": "2026-10-05T13:00:01.000Z 3f63e235-7022-439a-a1a5-a57e9b8aec57", "dry_goal": "2026-10-05T13:00:01.000Z 3f63e235-7022-439a-a1a5-a57e9b8aec57", "material": "2026-10-05T13:00:01.000Z 3f63e235-7022-439a-a1a5-a57e9b8aec57", "moisture_scale": "2026-10-05T13:00:01.000Z 3f63e235-7022-439a-a1a5-a57e9b8aec57"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Drywall', 'percent', 9, 13, '', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'cf9b8399-0b59-468c-9d8d-577aaeee3e30', 21, '2026-10-05 13:00:02+00', '2026-10-05 13:00:02+00', NULL, '{"value": "2026-10-05T13:00:02.000Z 89a7992a-c3f3-44df-9f6e-ad2f7efc060e", "job_id": "2026-10-05T13:00:02.000Z 89a7992a-c3f3-44df-9f6e-ad2f7efc060e", "dry_goal": "2026-10-05T13:00:02.000Z 89a7992a-c3f3-44df-9f6e-ad2f7efc060e", "material": "2026-10-05T13:00:02.000Z 89a7992a-c3f3-44df-9f6e-ad2f7efc060e", "moisture_scale": "2026-10-05T13:00:02.000Z 89a7992a-c3f3-44df-9f6e-ad2f7efc060e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Wood trim', 'percent', 8, 12, '', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6a0da0e4-0528-4baf-8f80-edf2b36d0d99', 22, '2026-10-05 13:00:03+00', '2026-10-05 13:00:03+00', NULL, '{"value": "2026-10-05T13:00:03.000Z 48816878-c35c-400e-86a5-e7d0551a474e", "job_id": "2026-10-05T13:00:03.000Z 48816878-c35c-400e-86a5-e7d0551a474e", "dry_goal": "2026-10-05T13:00:03.000Z 48816878-c35c-400e-86a5-e7d0551a474e", "material": "2026-10-05T13:00:03.000Z 48816878-c35c-400e-86a5-e7d0551a474e", "moisture_scale": "2026-10-05T13:00:03.000Z 48816878-c35c-400e-86a5-e7d0551a474e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Plywood', 'percent', 11, 15, '', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '25923959-02ce-4199-bdbf-6fface0e8758', 23, '2026-10-05 13:00:04+00', '2026-10-05 13:00:04+00', NULL, '{"value": "2026-10-05T13:00:04.000Z 5a4945a0-5b7f-4b47-8149-eb492fa1d17c", "job_id": "2026-10-05T13:00:04.000Z 5a4945a0-5b7f-4b47-8149-eb492fa1d17c", "dry_goal": "2026-10-05T13:00:04.000Z 5a4945a0-5b7f-4b47-8149-eb492fa1d17c", "material": "2026-10-05T13:00:04.000Z 5a4945a0-5b7f-4b47-8149-eb492fa1d17c", "moisture_scale": "2026-10-05T13:00:04.000Z 5a4945a0-5b7f-4b47-8149-eb492fa1d17c"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Framing', 'percent', 10, 14, '', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '231ecf36-7e8e-4aba-9945-9bb59b9c26f2', 24, '2026-10-05 13:00:05+00', '2026-10-05 13:00:05+00', NULL, '{"value": "2026-10-05T13:00:05.000Z 547fad1a-1288-4250-825b-fa52942afc6e", "job_id": "2026-10-05T13:00:05.000Z 547fad1a-1288-4250-825b-fa52942afc6e", "dry_goal": "2026-10-05T13:00:05.000Z 547fad1a-1288-4250-825b-fa52942afc6e", "material": "2026-10-05T13:00:05.000Z 547fad1a-1288-4250-825b-fa52942afc6e", "moisture_scale": "2026-10-05T13:00:05.000Z 547fad1a-1288-4250-825b-fa52942afc6e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'Concrete', 'relative', 140, 154, '', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc');
INSERT INTO public.equipment VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e3bb62ee-069f-541d-8379-dee11d4b3a88', 3, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 5f621593-a3dc-476f-bf21-35c909e0162d", "smart": "2026-09-01T13:00:00.000Z 5f621593-a3dc-476f-bf21-35c909e0162d", "serial": "2026-09-01T13:00:00.000Z 5f621593-a3dc-476f-bf21-35c909e0162d", "capacity_ppd": "2026-09-01T13:00:00.000Z 5f621593-a3dc-476f-bf21-35c909e0162d"}', 'dehumidifier', 'DH-2231', true, '', NULL, 80, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', 4, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 25254b8a-e9eb-4ef4-b04c-0d551d3bf8bd", "smart": "2026-09-01T13:00:00.000Z 25254b8a-e9eb-4ef4-b04c-0d551d3bf8bd", "serial": "2026-09-01T13:00:00.000Z 25254b8a-e9eb-4ef4-b04c-0d551d3bf8bd", "capacity_ppd": "2026-09-01T13:00:00.000Z 25254b8a-e9eb-4ef4-b04c-0d551d3bf8bd"}', 'dehumidifier', 'DH-1187', false, '', NULL, 130, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'cb8aadd6-c6b9-513b-92d1-5db1b318de90', 5, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 33a59db8-6156-4542-a0ae-7c4422a58960", "smart": "2026-09-01T13:00:00.000Z 33a59db8-6156-4542-a0ae-7c4422a58960", "serial": "2026-09-01T13:00:00.000Z 33a59db8-6156-4542-a0ae-7c4422a58960"}', 'air_mover', 'AM-101', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'dc6ed27d-164a-5bf5-aa43-a6912a8e2031', 6, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 213992ba-c4ca-43ff-8eb6-58d18e9296f1", "smart": "2026-09-01T13:00:00.000Z 213992ba-c4ca-43ff-8eb6-58d18e9296f1", "serial": "2026-09-01T13:00:00.000Z 213992ba-c4ca-43ff-8eb6-58d18e9296f1"}', 'air_mover', 'AM-102', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fa9ad888-a433-501b-9309-08838d11dcc7', 7, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z dcc8b5a5-ee11-4d5f-97be-c70414953aad", "smart": "2026-09-01T13:00:00.000Z dcc8b5a5-ee11-4d5f-97be-c70414953aad", "serial": "2026-09-01T13:00:00.000Z dcc8b5a5-ee11-4d5f-97be-c70414953aad"}', 'air_mover', 'AM-103', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'db4a570c-b76f-5021-8098-b4d0d4bbe95e', 8, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z c727e81a-2e99-48da-a2b9-be040d863b5e", "smart": "2026-09-01T13:00:00.000Z c727e81a-2e99-48da-a2b9-be040d863b5e", "serial": "2026-09-01T13:00:00.000Z c727e81a-2e99-48da-a2b9-be040d863b5e"}', 'air_mover', 'AM-104', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '08d79078-bea5-58a4-bcbd-c7f23e438fb7', 9, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z e483d7fa-ebae-460d-8ad5-538d501c96ec", "smart": "2026-09-01T13:00:00.000Z e483d7fa-ebae-460d-8ad5-538d501c96ec", "serial": "2026-09-01T13:00:00.000Z e483d7fa-ebae-460d-8ad5-538d501c96ec"}', 'air_mover', 'AM-105', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '75c9858d-9768-59ef-b255-755a5cf59911', 10, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 37ffafaa-87f1-4625-8ebe-13f889716932", "smart": "2026-09-01T13:00:00.000Z 37ffafaa-87f1-4625-8ebe-13f889716932", "serial": "2026-09-01T13:00:00.000Z 37ffafaa-87f1-4625-8ebe-13f889716932"}', 'air_mover', 'AM-106', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '8c7c1f36-79fa-5424-82d1-857f4c17831c', 11, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 29ef5826-fb74-4bd8-825b-b51336c5dbaf", "smart": "2026-09-01T13:00:00.000Z 29ef5826-fb74-4bd8-825b-b51336c5dbaf", "serial": "2026-09-01T13:00:00.000Z 29ef5826-fb74-4bd8-825b-b51336c5dbaf"}', 'air_mover', 'AM-107', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a21fa08e-1813-53fc-9d95-bbb3f427d30c', 12, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z a729d48d-9658-4c29-b99f-6c0c738ce93b", "smart": "2026-09-01T13:00:00.000Z a729d48d-9658-4c29-b99f-6c0c738ce93b", "serial": "2026-09-01T13:00:00.000Z a729d48d-9658-4c29-b99f-6c0c738ce93b"}', 'air_mover', 'AM-108', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '239cd56b-729f-5eb2-a825-ad2fe05359ec', 13, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 09ccd902-2807-4a2d-9326-4b48f1b5cf4f", "smart": "2026-09-01T13:00:00.000Z 09ccd902-2807-4a2d-9326-4b48f1b5cf4f", "serial": "2026-09-01T13:00:00.000Z 09ccd902-2807-4a2d-9326-4b48f1b5cf4f"}', 'air_mover', 'AM-109', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.jobs VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 142, '2026-10-05 13:00:00+00', '2026-10-09 13:30:00+00', NULL, '{"name": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "address": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "category": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "time_zone": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "loss_class": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "start_date": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "target_date": "2026-10-05T13:00:00.000Z 862c3790-e145-453e-b92e-3c32b8df9368", "completed_at": "2026-10-09T13:30:00.000Z 5152b1d9-3659-4542-bf2e-c301b88c5576"}', 'Maple Street washer overflow', '412 Maple Street, Omaha, NE 68102', NULL, NULL, NULL, 2, 2, 'America/Chicago', '2026-10-05', '2026-10-08', '2026-10-09 13:30:00+00', '', 'periods_24h', '', '', '', '', '', NULL, '', NULL, NULL, 'completed', NULL, false, 4, 12, 12),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '716c1961-68f2-49be-b160-9fd79d163883', 144, '2026-10-10 15:00:02.551+00', '2026-10-10 15:00:02.551+00', NULL, '{"name": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db", "category": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db", "time_zone": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db", "loss_class": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db", "start_date": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db", "target_date": "2026-10-10T15:00:02.551Z 01a12654-0377-7000-8000-0041268da4db"}', 'Oak Street sump failure', '', NULL, NULL, NULL, 2, 1, 'America/Chicago', '2026-10-05', '2099-10-08', NULL, '', 'periods_24h', '', '', '', '', '', NULL, '', NULL, NULL, 'setup', NULL, false, 0, 0, 0);
INSERT INTO public.kysely_migration VALUES
	('0001-initial-schema', '2027-01-11T05:48:03.058Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.moisture_points VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '88cc6ddb-5e21-538f-bacc-872e74bc76f5', 25, '2026-10-05 13:00:08+00', '2026-10-05 13:00:08+00', NULL, '{"label": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "job_id": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "room_id": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "material": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "chamber_id": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "removed_at": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "point_number": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed", "moisture_scale": "2026-10-05T13:00:08.000Z 1de0b661-17e2-4144-8670-0cfb270ef3ed"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '5395f4bc-8d8c-55cd-afd2-13e6711bc183', 1, 'North wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ead55340-e963-5acb-8b3b-32ea7ae376b8', 26, '2026-10-05 13:00:09+00', '2026-10-05 13:00:09+00', NULL, '{"label": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "job_id": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "room_id": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "material": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "chamber_id": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "removed_at": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "point_number": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d", "moisture_scale": "2026-10-05T13:00:09.000Z b528a23b-de40-41fd-91f0-f39099fc0c4d"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '5395f4bc-8d8c-55cd-afd2-13e6711bc183', 2, 'East wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b46a86f1-a10a-5823-8e84-341cf398ee28', 27, '2026-10-05 13:00:10+00', '2026-10-05 13:00:10+00', NULL, '{"label": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "job_id": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "room_id": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "material": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "chamber_id": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "removed_at": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "point_number": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803", "moisture_scale": "2026-10-05T13:00:10.000Z 55e240af-73be-4f75-a438-a2f2051f2803"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '5395f4bc-8d8c-55cd-afd2-13e6711bc183', 3, 'Baseboard', 'Wood trim', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3e65de64-f35d-536b-8bbb-abba2854212e', 28, '2026-10-05 13:00:11+00', '2026-10-05 13:00:11+00', NULL, '{"label": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "job_id": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "room_id": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "material": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "chamber_id": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "removed_at": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "point_number": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e", "moisture_scale": "2026-10-05T13:00:11.000Z da51e384-ac8a-4ff7-89f0-c80d3b9a077e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '5395f4bc-8d8c-55cd-afd2-13e6711bc183', 4, 'Subfloor', 'Plywood', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f8cef878-85a3-5269-8292-30e7bb2edcd4', 29, '2026-10-05 13:00:13+00', '2026-10-05 13:00:13+00', NULL, '{"label": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "job_id": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "room_id": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "material": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "chamber_id": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "removed_at": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "point_number": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7", "moisture_scale": "2026-10-05T13:00:13.000Z dd167b66-c2a2-49fd-bd56-a9e5b45242d7"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '7f76ec2f-9ac2-5371-acf0-312122cb6427', 5, 'Washer wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c7850652-758e-5933-ad2b-10b5c50d80f3', 30, '2026-10-05 13:00:14+00', '2026-10-05 13:00:14+00', NULL, '{"label": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "job_id": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "room_id": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "material": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "chamber_id": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "removed_at": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "point_number": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4", "moisture_scale": "2026-10-05T13:00:14.000Z cce1b0ce-1686-48b1-bc26-5b5df75e90d4"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', '7f76ec2f-9ac2-5371-acf0-312122cb6427', 6, 'Subfloor', 'Plywood', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7aaacb6e-5f39-59a6-a296-52690fe29779', 31, '2026-10-05 13:00:17+00', '2026-10-05 13:00:17+00', NULL, '{"label": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "job_id": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "room_id": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "material": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "chamber_id": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "removed_at": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "point_number": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053", "moisture_scale": "2026-10-05T13:00:17.000Z 881cbdb0-7c3a-4d3f-9b58-e43302c08053"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 7, 'North wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '71ea7f8b-7ae8-58a8-9dc7-8acd1735c487', 32, '2026-10-05 13:00:18+00', '2026-10-05 13:00:18+00', NULL, '{"label": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "job_id": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "room_id": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "material": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "chamber_id": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "removed_at": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "point_number": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989", "moisture_scale": "2026-10-05T13:00:18.000Z 0fc0af13-3f5a-4c8d-a505-0ebac9d13989"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 8, 'West wall', 'Drywall', 'percent', NULL, '2026-10-07 14:00:00+00', '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2667e4a7-d79b-501a-9a7e-753773e04b73', 33, '2026-10-05 13:00:19+00', '2026-10-05 13:00:19+00', NULL, '{"label": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "job_id": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "room_id": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "material": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "chamber_id": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "removed_at": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "point_number": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e", "moisture_scale": "2026-10-05T13:00:19.000Z e4cc38fc-a455-4cd7-b24c-fbe769ec806e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 9, 'Stair wall', 'Drywall', 'percent', NULL, '2026-10-07 14:00:00+00', '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a520deb5-844f-5688-b329-c91a73e73b43', 34, '2026-10-05 13:00:20+00', '2026-10-05 13:00:20+00', NULL, '{"label": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "job_id": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "room_id": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "material": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "chamber_id": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "removed_at": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "point_number": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d", "moisture_scale": "2026-10-05T13:00:20.000Z a4d8df1d-47c1-4a64-8289-4d70313c215d"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 10, 'Ceiling', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2affcc94-d2d5-5e3c-9681-bff3b7613047', 35, '2026-10-05 13:00:21+00', '2026-10-05 13:00:21+00', NULL, '{"label": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "job_id": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "room_id": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "material": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "chamber_id": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "removed_at": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "point_number": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53", "moisture_scale": "2026-10-05T13:00:21.000Z a9069c98-2106-4255-8129-056757834b53"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 11, 'Sill plate', 'Framing', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '36acd7d0-cf87-55fd-8505-003a48fee071', 36, '2026-10-05 13:00:22+00', '2026-10-05 13:00:22+00', NULL, '{"label": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "job_id": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "room_id": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "material": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "chamber_id": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "removed_at": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "point_number": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a", "moisture_scale": "2026-10-05T13:00:22.000Z e2e44129-8a1e-4fe9-a72a-24f2cf0cc72a"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 12, 'Stud', 'Framing', 'percent', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ce6bb6df-29af-5366-9923-5404d669f505', 37, '2026-10-05 13:00:23+00', '2026-10-05 13:00:23+00', NULL, '{"label": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "job_id": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "room_id": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "material": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "chamber_id": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "removed_at": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "point_number": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d", "moisture_scale": "2026-10-05T13:00:23.000Z 888b6cef-3c7b-4dd4-90a0-65366ec5ae4d"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 13, 'Slab center', 'Concrete', 'relative', NULL, NULL, '', NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6f875ea6-7230-5071-ad41-745adf1d4732', 38, '2026-10-05 13:00:24+00', '2026-10-05 13:00:24+00', NULL, '{"label": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "job_id": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "room_id": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "material": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "chamber_id": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "removed_at": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "point_number": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30", "moisture_scale": "2026-10-05T13:00:24.000Z fefd57e2-3bfc-4cef-9b27-46599d989b30"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 14, 'Slab at drain', 'Concrete', 'relative', NULL, NULL, '', NULL, NULL);
INSERT INTO public.moisture_readings VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '43823b5d-02e9-4855-80a0-0235ce9e6916', 85, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '88cc6ddb-5e21-538f-bacc-872e74bc76f5', 42),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '328bcb9a-26e7-48a8-9a1f-4a3970f076e3', 86, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ead55340-e963-5acb-8b3b-32ea7ae376b8', 35),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f1467ff0-febe-4bbb-bbc1-f11f11c046a8', 87, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'b46a86f1-a10a-5823-8e84-341cf398ee28', 26),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e34e9abc-d5ec-4c08-95ef-e568174e0cfe', 88, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '3e65de64-f35d-536b-8bbb-abba2854212e', 31),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2f8ba9f1-ed16-4c10-bd1f-3eddaef16f03', 89, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'f8cef878-85a3-5269-8292-30e7bb2edcd4', 68),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fac6642a-a273-4ba6-9c87-cf3d5f209f7a', 90, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'c7850652-758e-5933-ad2b-10b5c50d80f3', 38),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd5a1c0af-b47c-4eec-a202-e3f5a3983072', 91, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '7aaacb6e-5f39-59a6-a296-52690fe29779', 55),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9bdc8823-e6db-428a-b4e3-107d404eaae0', 92, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '71ea7f8b-7ae8-58a8-9dc7-8acd1735c487', 88),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '12edfb74-9989-42fc-bd10-1a4231af3c37', 93, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2667e4a7-d79b-501a-9a7e-753773e04b73', 79),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '875f0f59-8a4e-4bce-9c88-13a0ef44382b', 94, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'a520deb5-844f-5688-b329-c91a73e73b43', 33),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f5f7fd4c-9dbd-4e67-9bd6-e0d1740296f7', 95, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2affcc94-d2d5-5e3c-9681-bff3b7613047', 34),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f6ed59a3-67db-478f-831f-288baee68f3b', 96, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '36acd7d0-cf87-55fd-8505-003a48fee071', 29),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '0ba64ebb-057a-4bf2-af9f-3e4882b96af1', 97, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ce6bb6df-29af-5366-9923-5404d669f505', 287),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7011697b-2e90-49a4-9d80-a92e3ca3d0a4', 98, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '6f875ea6-7230-5071-ad41-745adf1d4732', 262),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '68e147a9-2539-4c0b-a200-5a153630617d', 99, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '88cc6ddb-5e21-538f-bacc-872e74bc76f5', 24),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c9a25d2c-4d8f-48d7-aa86-dd108f689ce9', 100, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ead55340-e963-5acb-8b3b-32ea7ae376b8', 19),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2ded423f-8c79-4d42-b8fb-088969e77415', 101, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'b46a86f1-a10a-5823-8e84-341cf398ee28', 17),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '4a4ac950-1612-409f-a109-18a05ae4a6e4', 102, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '3e65de64-f35d-536b-8bbb-abba2854212e', 21),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6aa8b31d-1b56-4949-ac4d-edaffc014c91', 103, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'f8cef878-85a3-5269-8292-30e7bb2edcd4', 27),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '970e11d6-de14-48e1-8125-55a879061b9e', 104, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'c7850652-758e-5933-ad2b-10b5c50d80f3', 22),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'db258b49-f159-4f0a-b489-7d647bb42ea7', 105, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '7aaacb6e-5f39-59a6-a296-52690fe29779', 31),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '1cf3f45f-ba0d-4a71-aff5-537ff3411acb', 106, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '71ea7f8b-7ae8-58a8-9dc7-8acd1735c487', 86),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'aad3a6e8-f4e9-442c-855d-48329b4716aa', 107, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2667e4a7-d79b-501a-9a7e-753773e04b73', 78),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '8687cb62-0872-4f3b-92f9-1620a3ebdca3', 108, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'a520deb5-844f-5688-b329-c91a73e73b43', 19),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '28443730-e346-4fb9-86d4-17235f96e561', 109, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2affcc94-d2d5-5e3c-9681-bff3b7613047', 25),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e1014401-3cab-4a2a-b8a0-0feaf1ce6f0e', 110, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '36acd7d0-cf87-55fd-8505-003a48fee071', 21),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c850e495-f90c-47c7-b3fc-6874dbc14946', 111, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ce6bb6df-29af-5366-9923-5404d669f505', 221),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '646bff6e-4ce3-48e8-a10b-ce2200032a01', 112, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '6f875ea6-7230-5071-ad41-745adf1d4732', 190),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd3a988fe-03bf-4f32-bf9e-3b1914a009a3', 113, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '88cc6ddb-5e21-538f-bacc-872e74bc76f5', 12),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c1061eb0-3edc-4b8a-ac08-7b61aaed9641', 114, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ead55340-e963-5acb-8b3b-32ea7ae376b8', 11),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '94553ff1-2c73-4a16-9ccf-fe594722ad8d', 115, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'b46a86f1-a10a-5823-8e84-341cf398ee28', 12),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3812a2d4-4db8-4f64-8368-99c91e564ecd', 116, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '3e65de64-f35d-536b-8bbb-abba2854212e', 15),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e0c12b15-855e-44f4-9344-113e6360744b', 117, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'f8cef878-85a3-5269-8292-30e7bb2edcd4', 13),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fb708b82-b8dd-46f4-85b1-9976580d3f1f', 118, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'c7850652-758e-5933-ad2b-10b5c50d80f3', 14),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '49dee50d-ff10-4d79-9e7e-aba2dfe11e1a', 119, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '7aaacb6e-5f39-59a6-a296-52690fe29779', 18),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2c145e16-9271-4860-8ffd-8e3522b0f723', 120, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'a520deb5-844f-5688-b329-c91a73e73b43', 12),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '263ed4eb-b303-4e5c-bcaf-b0b0d2184c84', 121, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2affcc94-d2d5-5e3c-9681-bff3b7613047', 18),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '70584098-d65e-4b91-bf89-928cd56c6cd9', 122, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '36acd7d0-cf87-55fd-8505-003a48fee071', 16),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b8101678-4d82-4c38-8a5a-48d03e087dc1', 123, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ce6bb6df-29af-5366-9923-5404d669f505', 176),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '42c0f39a-27be-47ed-9234-62764ed96cae', 124, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '6f875ea6-7230-5071-ad41-745adf1d4732', 152),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd8692d4f-1753-4288-ad84-db85e1199f2d', 125, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '7aaacb6e-5f39-59a6-a296-52690fe29779', 12),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '33addc2e-bddc-487e-a7e2-161a8ba543c1', 126, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2affcc94-d2d5-5e3c-9681-bff3b7613047', 14),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'cf248cce-7a59-480d-8bd7-b37e894d7b37', 127, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '36acd7d0-cf87-55fd-8505-003a48fee071', 13),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '480a84c4-dbe5-4771-b742-dedd3ae8dca2', 128, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 'ce6bb6df-29af-5366-9923-5404d669f505', 150);
INSERT INTO public.placements VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2c69a6b3-a558-5d5d-a441-0210253b0523', 129, '2026-10-07 14:45:00+00', '2026-10-07 14:45:00+00', NULL, '{"job_id": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822", "placed_at": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822", "chamber_id": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822", "removed_at": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822", "equipment_id": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822", "moisture_point_id": "2026-10-07T14:45:00.000Z af78e499-2459-4b44-86d8-02c4d180f822"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, '08d79078-bea5-58a4-bcbd-c7f23e438fb7', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-07 14:45:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '58d66d88-3a63-519f-8348-b59c82dfb366', 130, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a", "placed_at": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a", "chamber_id": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a", "removed_at": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a", "equipment_id": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a", "moisture_point_id": "2026-10-05T20:00:00.000Z 2bf8e21f-8567-49d6-9a9a-6ff8ba3a753a"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, 'fa9ad888-a433-501b-9309-08838d11dcc7', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '78098ab3-3a71-503d-a62f-49741b3bf62e', 131, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1", "placed_at": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1", "chamber_id": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1", "removed_at": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1", "equipment_id": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1", "moisture_point_id": "2026-10-05T20:00:00.000Z 750ff9b4-4173-4bb5-b37e-5280d4d13df1"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, '08d79078-bea5-58a4-bcbd-c7f23e438fb7', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '8574f624-f034-5672-952b-2fe6760f220b', 132, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004", "placed_at": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004", "chamber_id": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004", "removed_at": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004", "equipment_id": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004", "moisture_point_id": "2026-10-05T20:00:00.000Z 2c9ed6db-d2c9-4eeb-b038-484e7167d004"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, 'e3bb62ee-069f-541d-8379-dee11d4b3a88', NULL, 'dehumidifier', NULL, 80, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '86015501-25db-53fe-aefd-b97616cebbfe', 133, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b", "placed_at": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b", "chamber_id": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b", "removed_at": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b", "equipment_id": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b", "moisture_point_id": "2026-10-05T20:00:00.000Z e9e5889b-5eb9-47eb-ab71-9c2d7897ba8b"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, 'dc6ed27d-164a-5bf5-aa43-a6912a8e2031', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '8e654d8e-e381-52c1-8735-6ecdeb9635aa', 134, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560", "placed_at": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560", "chamber_id": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560", "removed_at": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560", "equipment_id": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560", "moisture_point_id": "2026-10-05T20:00:00.000Z 75f90cf1-13ed-46f8-8261-5ac476e18560"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, '239cd56b-729f-5eb2-a825-ad2fe05359ec', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9a11167a-e4d3-52e6-a5e1-1067da172246', 135, '2026-10-07 14:45:00+00', '2026-10-07 14:45:00+00', NULL, '{"job_id": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810", "placed_at": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810", "chamber_id": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810", "removed_at": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810", "equipment_id": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810", "moisture_point_id": "2026-10-07T14:45:00.000Z 1552b1d9-6965-4e8f-a33f-55751f984810"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, 'db4a570c-b76f-5021-8098-b4d0d4bbe95e', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-07 14:45:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'acde9667-5240-5440-8277-467f755475c0', 136, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7", "placed_at": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7", "chamber_id": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7", "removed_at": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7", "equipment_id": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7", "moisture_point_id": "2026-10-05T20:00:00.000Z f00b7df5-e33a-41ec-8ee5-2c42dca942d7"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, '8c7c1f36-79fa-5424-82d1-857f4c17831c', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b7f5a3e2-433f-5931-9234-1f4286dc4bd4', 137, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba", "placed_at": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba", "chamber_id": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba", "removed_at": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba", "equipment_id": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba", "moisture_point_id": "2026-10-05T20:00:00.000Z 10cdb27a-7ee5-4cd7-b37a-f4e1772ea9ba"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', NULL, 'dehumidifier', NULL, 130, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'bc626dc0-bc4c-50f7-bccb-cd62b0bde896', 138, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673", "placed_at": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673", "chamber_id": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673", "removed_at": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673", "equipment_id": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673", "moisture_point_id": "2026-10-05T20:00:00.000Z 62d89025-6af8-4048-abee-788c68cb5673"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, 'a21fa08e-1813-53fc-9d95-bbb3f427d30c', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c36ad831-41f4-5024-b0f7-5aa45704fd5e', 139, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810", "placed_at": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810", "chamber_id": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810", "removed_at": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810", "equipment_id": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810", "moisture_point_id": "2026-10-05T20:00:00.000Z db01bd4d-c1ae-4033-bb48-9716e8af3810"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, 'db4a570c-b76f-5021-8098-b4d0d4bbe95e', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c4d9271f-f52b-596f-bb5c-a186bf05a47a', 140, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e", "placed_at": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e", "chamber_id": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e", "removed_at": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e", "equipment_id": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e", "moisture_point_id": "2026-10-05T20:00:00.000Z 74afb2c8-e2ef-4a78-b1ef-e17f4ef7573e"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', NULL, '75c9858d-9768-59ef-b255-755a5cf59911', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-08 15:00:00+00'),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'edbf4203-e9b5-501d-bc76-1f41f6cc1fdd', 141, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f", "placed_at": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f", "chamber_id": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f", "removed_at": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f", "equipment_id": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f", "moisture_point_id": "2026-10-05T20:00:00.000Z 20e95182-46a9-4c04-b8bb-f03a9edb284f"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', NULL, 'cb8aadd6-c6b9-513b-92d1-5db1b318de90', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '2026-10-07 14:45:00+00');
INSERT INTO public.rate_limits VALUES
	('address:127.0.0.1', 0, 1799650074244);
INSERT INTO public.readings VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'bc9a23cd-aca8-4807-8795-4263d2a36009', 56, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', NULL, 'outside', NULL, 68, 62, NULL, 63.1, 54.5),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6f3a9f98-a5ad-4b2a-b3aa-43571a3b643c', 57, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'affected', NULL, 76, 68, NULL, 91.2, 64.7),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3571a031-c867-462e-82f4-af1ab7ce7068', 58, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'unaffected', NULL, 72, 45, NULL, 52.3, 49.5),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '19299ba8-252d-42bd-83e6-d684f35f2261', 59, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'hvac', NULL, 70, 48, NULL, 52.2, 49.4),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd5b8a183-8ef1-4346-b44d-1342eacacd4d', 60, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', 'e3bb62ee-069f-541d-8379-dee11d4b3a88', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'outlet', '8574f624-f034-5672-952b-2fe6760f220b', 96, 24, NULL, 60.6, 53.4),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'eac48c51-2509-4de9-bb66-92d3a584878f', 61, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'affected', NULL, 70, 78, NULL, 85.4, 62.8),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2f4242f2-e0a4-4404-8156-9af636cb65cc', 62, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'unaffected', NULL, 68, 52, NULL, 52.8, 49.7),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '53471a76-d733-4d63-b234-eda902a31a47', 63, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 'manual', '2026-10-05 20:00:00+00', 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'outlet', 'b7f5a3e2-433f-5931-9234-1f4286dc4bd4', 92, 27, NULL, 60.2, 53.2),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '9e7cb54f-7f94-436b-8ee8-faf798342ddf', 64, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', NULL, 'outside', NULL, 59, 71, NULL, 52.6, 49.6),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'a227ef97-474f-4468-9174-4b088bd86e88', 65, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'affected', NULL, 84, 41, NULL, 71.1, 57.8),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd0e870d4-1616-4978-8f17-8b0b2742f228', 66, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'unaffected', NULL, 72, 44, NULL, 51.2, 48.9),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'fbb6e62b-1578-4de9-9d01-3be5896a3ecd', 67, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'hvac', NULL, 71, 45, NULL, 50.6, 48.6),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '2c3ff221-9f63-4187-bbb9-0ad23800efb8', 68, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', 'e3bb62ee-069f-541d-8379-dee11d4b3a88', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'outlet', '8574f624-f034-5672-952b-2fe6760f220b', 103, 15, NULL, 46.6, 46.5),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'c3dcbd63-04fe-4ae9-8c16-fcd1bb2ffedb', 69, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'affected', NULL, 87, 52, NULL, 100, 67.3),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd2b52ab5-cc86-4d82-b973-345c1864debf', 70, '2026-10-06 14:22:00+00', '2026-10-06 14:22:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', 'c3dcbd63-04fe-4ae9-8c16-fcd1bb2ffedb', 'Digits transposed', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'affected', NULL, 78, 52, NULL, 74.3, 59),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'bf3919b8-fe14-4479-b4a6-b370bf20f90f', 71, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'unaffected', NULL, 68, 51, NULL, 51.7, 49.2),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'df2f588e-17d7-43ef-8c88-af3f55539d79', 72, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 'manual', '2026-10-06 14:10:00+00', 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'outlet', 'b7f5a3e2-433f-5931-9234-1f4286dc4bd4', 98, 19, NULL, 50.9, 48.7),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '3d74ccfd-3c03-4bb3-8b70-0993b83bea98', 73, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', NULL, 'outside', NULL, 61, 58, NULL, 46, 46.1),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '73ff9497-6d7c-42cd-b630-a0ca1082e0ac', 74, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'affected', NULL, 85, 27, NULL, 48.1, 47.3),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'cea2aaa2-112e-45b1-a5ea-43b27de17729', 75, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'unaffected', NULL, 73, 42, NULL, 50.5, 48.6),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '4010fd7c-add4-4667-ab02-6e0cc9a912f8', 76, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'hvac', NULL, 71, 43, NULL, 48.3, 47.4),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'da5a7c48-8e7c-4b89-9efa-80330ef90258', 77, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', 'e3bb62ee-069f-541d-8379-dee11d4b3a88', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'outlet', '8574f624-f034-5672-952b-2fe6760f220b', 102, 12, NULL, 36.1, 39.9),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '6ee1f1dc-b168-458e-95b7-5e366618c96a', 78, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'affected', NULL, 83, 36, NULL, 60.3, 53.3),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7cd209de-7d5a-41ad-973e-dade5dc65bc9', 79, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'unaffected', NULL, 69, 47, NULL, 49.3, 47.9),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '78779159-78b1-49f0-b685-b591eeaf9417', 80, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '236dcde7-5bad-5cea-9952-e8abffe62970', 'manual', '2026-10-07 14:30:00+00', 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'outlet', 'b7f5a3e2-433f-5931-9234-1f4286dc4bd4', 101, 14, NULL, 40.9, 43.1),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'b632e22a-e357-496d-8f34-02a25552ec70', 81, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', NULL, 'outside', NULL, 57, 55, NULL, 37.8, 41),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '32059c69-b8c9-41c6-bd79-40fdcd654edc', 82, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'affected', NULL, 84, 27, NULL, 46.6, 46.4),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'f52e4230-f6e6-44b7-a33c-740ce4a80f43', 83, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'unaffected', NULL, 69, 45, NULL, 47.2, 46.8),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'e4984737-997e-4ad3-b7c9-95d02b7feda4', 84, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 'manual', '2026-10-08 15:00:00+00', 'e5d12b3b-2edb-51e8-a296-fa0ee6dadb17', 'Thermo-hygrometer 2', NULL, '', false, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'outlet', 'b7f5a3e2-433f-5931-9234-1f4286dc4bd4', 100, 12, NULL, 34, 38.3);
INSERT INTO public.rooms VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5395f4bc-8d8c-55cd-afd2-13e6711bc183', 17, '2026-10-05 13:00:07+00', '2026-10-05 13:00:07+00', NULL, '{"name": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "job_id": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "width_ft": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "height_ft": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "length_ft": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "chamber_id": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c", "wet_floor_ft2": "2026-10-05T13:00:07.000Z c80a2dbf-9b34-4935-8c74-069e43eea64c"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'Den', 14, 12, 8, 100, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7f76ec2f-9ac2-5371-acf0-312122cb6427', 18, '2026-10-05 13:00:12+00', '2026-10-05 13:00:12+00', NULL, '{"name": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "job_id": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "width_ft": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "height_ft": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "length_ft": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "chamber_id": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646", "wet_floor_ft2": "2026-10-05T13:00:12.000Z c52bd03d-0afc-4798-8eaa-6cc89d2ff646"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '60e3c5cb-1c56-59cc-a8ce-0f7c9e6342c4', 'Laundry', 8, 6, 8, 48, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '21d1f8b4-e83b-5ff2-9370-4d02549f46a2', 19, '2026-10-05 13:00:16+00', '2026-10-05 13:00:16+00', NULL, '{"name": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "job_id": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "width_ft": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "height_ft": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "length_ft": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "chamber_id": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "wet_floor_ft2": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681", "wet_ceiling_ft2": "2026-10-05T13:00:16.000Z a452d178-a9e2-45b4-8440-32750050f681"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '11875e8d-6ac6-589b-9297-7ac6f5ab1f01', 'Rec room', 24, 20, 8, 200, 100, NULL, NULL, 0, NULL, NULL, NULL, NULL);
INSERT INTO public.sync_epoch VALUES
	(true, 'cb24e56a-81ba-47f0-8df3-09c93f1ea00a');
INSERT INTO public.users VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', 2, '2026-10-10 15:00:00.234+00', '2026-10-10 15:00:00.234+00', NULL, '{}', 'Dana Reyes', true, NULL, 'dana@example.com', 'admin', NULL);
INSERT INTO public.visits VALUES
	('1e908752-9a72-4130-939c-003e9cbbdda3', '7c9ab884-9309-5e42-8f08-7a615111e3c5', 52, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z deeb92b3-5b23-4189-b2c4-a068fb55b3c0", "visited_at": "2026-10-05T20:00:00.000Z deeb92b3-5b23-4189-b2c4-a068fb55b3c0"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '2026-10-05 20:00:00+00', '', NULL, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', false),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '5626d9f8-a26d-50f2-8a77-83c61ea079aa', 53, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{"job_id": "2026-10-06T14:10:00.000Z 9d6632ab-83ef-49b6-9e50-64ec6299a2e1", "visited_at": "2026-10-06T14:10:00.000Z 9d6632ab-83ef-49b6-9e50-64ec6299a2e1"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '2026-10-06 14:10:00+00', '', NULL, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', false),
	('1e908752-9a72-4130-939c-003e9cbbdda3', '236dcde7-5bad-5cea-9952-e8abffe62970', 54, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{"job_id": "2026-10-07T14:30:00.000Z 0c696ee8-5337-451f-a60f-b762ce8d3281", "visited_at": "2026-10-07T14:30:00.000Z 0c696ee8-5337-451f-a60f-b762ce8d3281"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '2026-10-07 14:30:00+00', '', NULL, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', false),
	('1e908752-9a72-4130-939c-003e9cbbdda3', 'd4ad9894-a075-52e4-a01f-85e04d77f329', 55, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{"job_id": "2026-10-08T15:00:00.000Z 5c006939-43ec-4038-8ebf-a6f2c9771876", "visited_at": "2026-10-08T15:00:00.000Z 5c006939-43ec-4038-8ebf-a6f2c9771876"}', '848b10ef-babb-4588-bfd3-c1cd033e33c0', '2026-10-08 15:00:00+00', '', NULL, 'ddb51ad8-287f-402b-beb2-9c8099ef48bc', false);
SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);
SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 1, true);
SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 8, true);
SELECT pg_catalog.setval('public.alert_events_alert_number_seq', 1, true);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);
ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);
ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);
ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.applied_operations
    ADD CONSTRAINT applied_operations_pkey PRIMARY KEY (id, company_id);
ALTER TABLE ONLY public.chambers
    ADD CONSTRAINT chambers_id_job_id_company_id_key UNIQUE (id, job_id, company_id);
ALTER TABLE ONLY public.chambers
    ADD CONSTRAINT chambers_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_invite_code_key UNIQUE (invite_code);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.company_counters
    ADD CONSTRAINT company_counters_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (company_id, user_id);
ALTER TABLE ONLY public.dry_standards
    ADD CONSTRAINT dry_standards_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.firmware_releases
    ADD CONSTRAINT firmware_releases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.gateway_samples
    ADD CONSTRAINT gateway_samples_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.gateway_sightings
    ADD CONSTRAINT gateway_sightings_pkey PRIMARY KEY (company_id, job_id, equipment_id);
ALTER TABLE ONLY public.gateway_tokens
    ADD CONSTRAINT gateway_tokens_pkey PRIMARY KEY (company_id, gateway_id);
ALTER TABLE ONLY public.gateway_tokens
    ADD CONSTRAINT gateway_tokens_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_share_token_key UNIQUE (share_token);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.moisture_points
    ADD CONSTRAINT moisture_points_id_job_id_company_id_key UNIQUE (id, job_id, company_id);
ALTER TABLE ONLY public.moisture_points
    ADD CONSTRAINT moisture_points_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.placement_edits
    ADD CONSTRAINT placement_edits_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_id_job_id_company_id_key UNIQUE (id, job_id, company_id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.power_events
    ADD CONSTRAINT power_events_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_id_job_id_company_id_key UNIQUE (id, job_id, company_id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.street_addresses
    ADD CONSTRAINT street_addresses_pkey PRIMARY KEY (address_key, lat, lng);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT sync_epoch_pkey PRIMARY KEY (is_singleton);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.visits
    ADD CONSTRAINT visits_id_job_id_company_id_key UNIQUE (id, job_id, company_id);
ALTER TABLE ONLY public.visits
    ADD CONSTRAINT visits_pkey PRIMARY KEY (company_id, id);
ALTER TABLE ONLY public.work_entries
    ADD CONSTRAINT work_entries_pkey PRIMARY KEY (company_id, id);
CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);
CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));
CREATE INDEX alert_events_company_id_alert_number_idx ON public.alert_events USING btree (company_id, alert_number);
CREATE INDEX alert_events_company_id_change_number_idx ON public.alert_events USING btree (company_id, change_number) WHERE (job_id IS NULL);
CREATE INDEX alert_events_equipment_id_company_id_idx ON public.alert_events USING btree (equipment_id, company_id) WHERE (equipment_id IS NOT NULL);
CREATE INDEX alert_events_job_id_company_id_change_number_idx ON public.alert_events USING btree (job_id, company_id, change_number);
CREATE INDEX alert_events_occurrence_key_company_id_cleared_at_idx ON public.alert_events USING btree (occurrence_key, company_id, cleared_at);
CREATE INDEX alert_rules_job_id_company_id_change_number_idx ON public.alert_rules USING btree (job_id, company_id, change_number);
CREATE INDEX chambers_job_id_company_id_change_number_idx ON public.chambers USING btree (job_id, company_id, change_number);
CREATE INDEX dry_standards_job_id_company_id_change_number_idx ON public.dry_standards USING btree (job_id, company_id, change_number);
CREATE INDEX equipment_company_id_change_number_idx ON public.equipment USING btree (company_id, change_number);
CREATE UNIQUE INDEX firmware_releases_lower_version_idx ON public.firmware_releases USING btree (lower(model), version);
CREATE INDEX gateway_samples_equipment_id_company_id_taken_at_idx ON public.gateway_samples USING btree (equipment_id, company_id, taken_at);
CREATE INDEX gateway_samples_placement_id_idx ON public.gateway_samples USING btree (placement_id) WHERE (placement_id IS NOT NULL);
CREATE INDEX gateway_samples_received_at_idx ON public.gateway_samples USING btree (received_at);
CREATE INDEX jobs_company_id_change_number_idx ON public.jobs USING btree (company_id, change_number);
CREATE INDEX jobs_company_id_target_date_idx ON public.jobs USING btree (company_id, target_date) WHERE ((status = 'active'::text) AND (deleted_at IS NULL));
CREATE INDEX moisture_points_job_id_company_id_change_number_idx ON public.moisture_points USING btree (job_id, company_id, change_number);
CREATE INDEX moisture_readings_equipment_id_company_id_taken_at_idx ON public.moisture_readings USING btree (equipment_id, company_id, taken_at) WHERE (equipment_id IS NOT NULL);
CREATE INDEX moisture_readings_job_id_company_id_change_number_idx ON public.moisture_readings USING btree (job_id, company_id, change_number);
CREATE INDEX moisture_readings_supersedes_id_company_id_idx ON public.moisture_readings USING btree (supersedes_id, company_id) WHERE (supersedes_id IS NOT NULL);
CREATE INDEX photos_job_id_company_id_change_number_idx ON public.photos USING btree (job_id, company_id, change_number);
CREATE INDEX placement_edits_job_id_company_id_change_number_idx ON public.placement_edits USING btree (job_id, company_id, change_number);
CREATE INDEX placements_company_id_equipment_id_idx ON public.placements USING btree (company_id, equipment_id) WHERE ((equipment_type = 'gateway'::text) AND (effective_removed_at IS NULL) AND (deleted_at IS NULL));
CREATE INDEX placements_equipment_id_company_id_placed_at_idx ON public.placements USING btree (equipment_id, company_id, placed_at) WHERE (equipment_id IS NOT NULL);
CREATE INDEX placements_job_id_company_id_change_number_idx ON public.placements USING btree (job_id, company_id, change_number);
CREATE INDEX power_events_equipment_id_company_id_occurred_at_idx ON public.power_events USING btree (equipment_id, company_id, occurred_at);
CREATE INDEX power_events_job_id_company_id_change_number_idx ON public.power_events USING btree (job_id, company_id, change_number);
CREATE INDEX readings_equipment_id_company_id_taken_at_idx ON public.readings USING btree (equipment_id, company_id, taken_at) WHERE (equipment_id IS NOT NULL);
CREATE INDEX readings_job_id_company_id_change_number_idx ON public.readings USING btree (job_id, company_id, change_number);
CREATE INDEX readings_supersedes_id_company_id_idx ON public.readings USING btree (supersedes_id, company_id) WHERE (supersedes_id IS NOT NULL);
CREATE INDEX rooms_job_id_company_id_change_number_idx ON public.rooms USING btree (job_id, company_id, change_number);
CREATE INDEX signatures_job_id_company_id_change_number_idx ON public.signatures USING btree (job_id, company_id, change_number);
CREATE UNIQUE INDEX users_active_email ON public.users USING btree (email) WHERE (removed_at IS NULL);
CREATE INDEX users_email_idx ON public.users USING btree (email);
CREATE INDEX visits_job_id_company_id_change_number_idx ON public.visits USING btree (job_id, company_id, change_number);
CREATE INDEX work_entries_job_id_company_id_change_number_idx ON public.work_entries USING btree (job_id, company_id, change_number);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.alert_events
    ADD CONSTRAINT alert_events_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.alert_rules
    ADD CONSTRAINT alert_rules_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.chambers
    ADD CONSTRAINT chambers_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_company_id_user_id_fkey FOREIGN KEY (company_id, user_id) REFERENCES public.users(company_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dry_standards
    ADD CONSTRAINT dry_standards_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.equipment
    ADD CONSTRAINT equipment_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id);
ALTER TABLE ONLY public.gateway_samples
    ADD CONSTRAINT gateway_samples_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.gateway_sightings
    ADD CONSTRAINT gateway_sightings_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.gateway_sightings
    ADD CONSTRAINT gateway_sightings_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.gateway_tokens
    ADD CONSTRAINT gateway_tokens_company_id_gateway_id_fkey FOREIGN KEY (company_id, gateway_id) REFERENCES public.equipment(company_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id);
ALTER TABLE ONLY public.moisture_points
    ADD CONSTRAINT moisture_points_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.moisture_points
    ADD CONSTRAINT moisture_points_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.moisture_points
    ADD CONSTRAINT moisture_points_company_id_job_id_room_id_fkey FOREIGN KEY (company_id, job_id, room_id) REFERENCES public.rooms(company_id, job_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_company_id_job_id_moisture_point_id_fkey FOREIGN KEY (company_id, job_id, moisture_point_id) REFERENCES public.moisture_points(company_id, job_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_company_id_job_id_visit_id_fkey FOREIGN KEY (company_id, job_id, visit_id) REFERENCES public.visits(company_id, job_id, id);
ALTER TABLE ONLY public.moisture_readings
    ADD CONSTRAINT moisture_readings_company_id_supersedes_id_fkey FOREIGN KEY (company_id, supersedes_id) REFERENCES public.moisture_readings(company_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_job_id_moisture_point_id_fkey FOREIGN KEY (company_id, job_id, moisture_point_id) REFERENCES public.moisture_points(company_id, job_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_job_id_room_id_fkey FOREIGN KEY (company_id, job_id, room_id) REFERENCES public.rooms(company_id, job_id, id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_company_id_job_id_visit_id_fkey FOREIGN KEY (company_id, job_id, visit_id) REFERENCES public.visits(company_id, job_id, id);
ALTER TABLE ONLY public.placement_edits
    ADD CONSTRAINT placement_edits_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.placement_edits
    ADD CONSTRAINT placement_edits_company_id_job_id_placement_id_fkey FOREIGN KEY (company_id, job_id, placement_id) REFERENCES public.placements(company_id, job_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_job_id_host_placement_id_fkey FOREIGN KEY (company_id, job_id, host_placement_id) REFERENCES public.placements(company_id, job_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_job_id_moisture_point_id_fkey FOREIGN KEY (company_id, job_id, moisture_point_id) REFERENCES public.moisture_points(company_id, job_id, id);
ALTER TABLE ONLY public.placements
    ADD CONSTRAINT placements_company_id_job_id_room_id_fkey FOREIGN KEY (company_id, job_id, room_id) REFERENCES public.rooms(company_id, job_id, id);
ALTER TABLE ONLY public.power_events
    ADD CONSTRAINT power_events_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id);
ALTER TABLE ONLY public.power_events
    ADD CONSTRAINT power_events_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_equipment_id_fkey FOREIGN KEY (company_id, equipment_id) REFERENCES public.equipment(company_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_job_id_placement_id_fkey FOREIGN KEY (company_id, job_id, placement_id) REFERENCES public.placements(company_id, job_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_job_id_visit_id_fkey FOREIGN KEY (company_id, job_id, visit_id) REFERENCES public.visits(company_id, job_id, id);
ALTER TABLE ONLY public.readings
    ADD CONSTRAINT readings_company_id_supersedes_id_fkey FOREIGN KEY (company_id, supersedes_id) REFERENCES public.readings(company_id, id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.rooms
    ADD CONSTRAINT rooms_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_counters(company_id);
ALTER TABLE ONLY public.visits
    ADD CONSTRAINT visits_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.work_entries
    ADD CONSTRAINT work_entries_company_id_job_id_chamber_id_fkey FOREIGN KEY (company_id, job_id, chamber_id) REFERENCES public.chambers(company_id, job_id, id);
ALTER TABLE ONLY public.work_entries
    ADD CONSTRAINT work_entries_company_id_job_id_fkey FOREIGN KEY (company_id, job_id) REFERENCES public.jobs(company_id, id);
ALTER TABLE ONLY public.work_entries
    ADD CONSTRAINT work_entries_company_id_job_id_visit_id_fkey FOREIGN KEY (company_id, job_id, visit_id) REFERENCES public.visits(company_id, job_id, id);
ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;
ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;
