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
	('check_overdue_jobs', '2027-01-11 06:57:05.976+00', NULL),
	('check_silent_units', '2027-01-11 06:57:05.976+00', NULL),
	('delete_expired_samples', '2027-01-11 06:57:05.976+00', NULL),
	('unlock_abandoned_emails', '2027-01-11 06:57:05.976+00', NULL);
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES
	(1, 'send_email'),
	(2, 'send_sign_in_code'),
	(3, 'delete_media'),
	(4, 'check_overdue_jobs'),
	(5, 'check_silent_units'),
	(6, 'delete_expired_samples'),
	(7, 'unlock_abandoned_emails');
INSERT INTO graphile_worker.migrations VALUES
	(1, '2027-01-11 06:57:05.151198+00', true),
	(2, '2027-01-11 06:57:05.170376+00', false),
	(3, '2027-01-11 06:57:05.180553+00', true),
	(4, '2027-01-11 06:57:05.185918+00', false),
	(5, '2027-01-11 06:57:05.189665+00', false),
	(6, '2027-01-11 06:57:05.192727+00', false),
	(7, '2027-01-11 06:57:05.199225+00', false),
	(8, '2027-01-11 06:57:05.203519+00', false),
	(9, '2027-01-11 06:57:05.212334+00', false),
	(10, '2027-01-11 06:57:05.214561+00', false),
	(11, '2027-01-11 06:57:05.215922+00', true),
	(12, '2027-01-11 06:57:05.263853+00', false),
	(13, '2027-01-11 06:57:05.267728+00', true),
	(14, '2027-01-11 06:57:05.271876+00', true),
	(15, '2027-01-11 06:57:05.274954+00', false),
	(16, '2027-01-11 06:57:05.276899+00', true),
	(17, '2027-01-11 06:57:05.285263+00', false),
	(18, '2027-01-11 06:57:05.289652+00', false),
	(19, '2027-01-11 06:57:05.293222+00', true);
INSERT INTO public.alert_events OVERRIDING SYSTEM VALUE VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd0146d13-36ca-427f-b7c0-cb7c5db14483', 143, '2026-10-10 15:00:00.232+00', '2026-10-10 15:00:00.232+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', false, 'aed7924e-fad3-5f13-b760-4b31f72619ee', 'completed', NULL, NULL, NULL, 'Job completed', 'The job was closed.', 'completed:86d87bc5-0ed9-412e-83ac-6db3aaa1557c', NULL, '2026-10-10 15:00:00.232+00', 1);
INSERT INTO public.applied_operations VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '9f0d9d36-52db-4636-b54d-4383e9344a46'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '62795d45-30ff-4e07-905d-79c62069d616'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7ae05f21-bc1d-4aef-8393-455f2679de3c'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a35c9cf9-e3cf-494d-8853-8d66269ea64f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f70761c5-a679-45a7-bc41-eaa7f499708d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '038f3280-1a8a-4c6e-9819-7a404be057ae'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'df0ba9d5-90bb-4f39-8838-a0cca9cf2d70'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9eb587dd-1ee7-4a72-ad80-fa48e6c727fa'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '95bafc0e-1e97-4d19-a9c8-4a5668a99a34'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7678f4e1-3135-4958-9bb3-9310bb505473'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd0601e86-7995-4635-be2b-8d4b94eb906f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '848173ef-46ed-48fb-9882-fc3bb710b7b3'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ce515627-319b-49d1-bd5b-9b27a2f46eaf'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b570b1f3-5e5f-4749-b53f-f621b5b4fc20'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '660be773-ffec-4687-8f57-be7da5f88669'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e3a0fc2f-19a9-48ef-aa88-939ce331c5d0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '90d318a6-6d3b-4d34-99b4-c1f6c4f54db1'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a92ca042-9788-4182-a454-e02cf0faf8d9'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c7c03189-b993-4842-9a96-30d660888c26'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9d10e8b3-158d-4c50-8f1a-5d46854f2415'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '53fe0af6-5d27-4502-84be-5104d991a356'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'aba07c95-0d50-4ba4-b4d3-6567d36c42cd'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4f4e6e7f-c96f-4e5c-8615-5e647808a492'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cca7f7f4-0b3e-46e7-98cc-ccf5c622b697'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '6d8773e6-7860-4a3f-b40f-1af13c7283c8'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '631dbb3e-7f37-41d1-8d13-7563bac5dca5'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cc35c855-3a7d-47b0-850e-d568e473b45a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1df52c05-8066-41e6-9f30-13bac561cd3c'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3930777e-6220-4f3b-9d18-7e461536ba52'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9b52e69f-0b65-4239-86b3-0c62c6edd727'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'fecefefa-ad9f-48b6-a175-b7f3b27e9520'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '12213547-c0f0-4c51-9339-6cb921c74c5c'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ea08356b-15ff-4cae-8d2c-fc625ebc233d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1d6e2a4c-629e-45f2-a3f0-11b2492a5a40'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '71f4462c-e318-40c3-b710-136e1885bb65'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd325a130-c7c6-4ebf-8eeb-aa1b85cd3eae'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'bb2cf53f-b89b-4baf-a6c4-57530a4b685d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '8bf9f1b7-599b-4d37-8cfc-b148df291234'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9a14955b-91e1-4d53-8693-5b0818a2e1bd'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '16a92d96-8865-4d52-8f5a-11b5ca0ef56d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1b8b4835-ea25-492a-9f87-bba6eda1913f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e6738691-e7bc-4346-b745-a0654bce8697'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '84e6fcc7-f02d-42fd-8b49-fdedadbcde39'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7010a532-864c-4253-8908-546badec5da9'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '561847f2-2159-400c-aacf-bbe88bae3a78'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '20ae2575-c5aa-4ed7-9567-4fa33788303a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '144a2092-5ed6-4593-a13b-fe0d27b3f276'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4d127d0c-61c7-4580-8a9c-8c904170cfad'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'eb73e087-bf88-44e4-a5c8-e665110461b1'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c4a16fcf-b125-48f9-9c3d-6fcb4d7fc026'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd0026698-5441-46c4-abe1-c9b70831bf5b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'fd9939df-a8a5-409f-9ff9-1bcc959fb33b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '65ffcc9e-41c8-4df8-9589-cf5e97334bae'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f2784529-7c2e-4fa2-8c63-7beabbfce5cb'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3bbaffc5-71b7-4ee0-aa84-049c4686ac03'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '14e1032d-1891-4c19-a319-6ab629dbd370'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '6a0c36b5-cf99-47ca-aa00-595033f34033'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '57a84eb1-f7ad-4992-bdf1-222ef7b07fcd'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '39ed6469-ae62-493e-99ce-0b39783ec3fd'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '54114aa1-9772-4923-aaed-ea33a69de1a6'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f1c512fb-dd03-445f-8ac7-fba1086445fe'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'df444b6e-f856-444c-b540-257f0923adf2'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '43da0544-1668-464b-bf8d-d50daa736036'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '63a4c868-b8e8-47be-a78c-23e0444dbd5f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd12aa93b-dc86-408f-8a92-e6111c922daf'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b5a0b1b9-d14c-49d2-8d63-b815b7319464'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c19ab05e-a472-46e9-9b30-efe4dc89540f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd897f976-b53a-4c00-9f83-ca4754322243'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a0e2b2b0-2365-4e6b-8bc7-a1e90c7f332d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e900509c-8e48-47e7-9879-ed2b6c103d06'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '66c4307c-18bc-47c9-9151-a12fc887b2c7'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '20cf8977-af3e-4dd0-aa33-a4b136f1444d'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c044b70f-4ecc-4954-8021-50d667a79e6f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ef9c8b62-8cc6-4806-9063-3e3dd5264c2f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'efe01ae8-9a43-4698-b1db-d1121e23a6d0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7330d885-77c9-4ef2-b4fd-bcc2a3b748f0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0d176c32-1b0c-4a66-a9b9-0f48d82fb8d5'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cea8d2b9-f746-4c8b-8cd4-32778de8f3e0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f889b00f-8df7-46f9-bf82-64cead05170f'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '03c530f2-6bbf-4127-b294-711c14c2962e'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '30510d16-cacc-46be-aa94-903b5923a0d5'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '36530e52-6176-4e53-b4b1-ec2af8dbf435'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '60daae6c-ab9b-4b5b-887f-1b7d7780839b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '42413ae0-6295-4585-940c-ae7484143627'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '817f3d8e-03ef-4845-b1e5-4fd752d0de64'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '20830641-2729-4608-a3bf-796e9efc9bc2'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0a614e7a-c987-4792-bff2-d0ea93a4ca99'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '28cc9961-0920-4de3-8dd2-5bc2c5993e1a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4c73bfaf-ccf6-44c8-9cd8-11f30a718854'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5d880cc2-d4d6-4000-800a-a0af1543c87e'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9664bf34-f3d0-49ac-8989-9dfa1edeca58'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1fb49142-342e-446e-9718-5cdd12620f46'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5a557e20-1793-4e04-a860-76320a0a3e9a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '060c5a80-26b9-4834-9979-69c9d16a382a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '35d32cd6-3b3d-43c5-b318-534e20d512c0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '686323da-057a-43ae-b161-ad6cef0a536a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e89ddfa7-ff44-4a7c-98e8-24b542697152'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9ea6f668-6893-47a9-8444-2cb15759d510'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '270039ed-1b5a-4480-a3f8-1058f8bb33a8'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '19f4a415-46a4-473c-acf9-e7d16546b1eb'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3ce84102-b2ee-482e-99fb-c07b0ff4fb18'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '6c21e2a5-efb2-4dc1-956f-18e06161818b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f750fc32-cea7-43f3-a612-cdb7e32910c0'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a161efd5-d4a6-41aa-929c-84910f39390b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '8a4cfe86-76b6-4c99-b1ca-a564f018783e'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1b244d53-74f0-44f1-bdca-70cb7fba91c6'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e8e79623-1418-4310-afb9-a7c6dbcf4e50'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4ec85eee-2d52-4f9d-8686-1aa4b78a2000'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9feb5898-684c-4ade-9cd4-b5ada3c27c48'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3eeb80d9-fa8b-4279-a664-10a33a2db818'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'bc6bc9dd-6388-4114-a2d5-87c220a68c24'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '31a55de6-584f-4352-bca8-5a7d9e758608'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ee39f51b-9dbe-4a72-89d0-ed39554f6e02'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cb857338-ed99-4e23-ac58-92930c3fd41a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1d415365-e03d-4ebd-adc5-03dcefeb3c20'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'dbce0134-d643-44c8-a30f-31c862748840'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '23937fd2-2005-412b-9a6b-7b1588855ceb'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '89ffebee-0225-4ed5-8b40-78eef460d221'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '61c865f0-1675-4362-bf5c-80bd6bedd09b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b842da0f-3866-4b48-95b0-3ec08a11c660'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '115784a0-e0a3-4ebe-a078-b9afa0119f4c'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '029d2e3d-438e-4fd0-bae0-2a64f1b9a31a'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1d27352f-9f7a-447f-998d-8254745fbc6b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '42c0626e-a817-4d4c-a70d-677e5d9a6668'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9647dbf6-25ee-49f2-96d4-82554e939c1e'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f65c236c-0554-4d90-a8d5-4ccc571dc988'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '2978a561-514b-49a9-8e11-6f02a3e253e2'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '01a12653-fbb2-7000-8000-02a53de61317'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '01a12653-fbb2-7000-8000-06a53de61317');
INSERT INTO public.chambers VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '03b3f57b-1252-5eb9-a611-46b0413c1837', 15, '2026-10-05 13:00:06+00', '2026-10-05 13:00:06+00', NULL, '{"name": "2026-10-05T13:00:06.000Z a92ca042-9788-4182-a454-e02cf0faf8d9", "notes": "2026-10-05T13:00:06.000Z a92ca042-9788-4182-a454-e02cf0faf8d9", "job_id": "2026-10-05T13:00:06.000Z a92ca042-9788-4182-a454-e02cf0faf8d9"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Main floor', 'Containment at the hall door. Carpet pad removed.', NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 16, '2026-10-05 13:00:15+00', '2026-10-05 13:00:15+00', NULL, '{"name": "2026-10-05T13:00:15.000Z cc35c855-3a7d-47b0-850e-d568e473b45a", "notes": "2026-10-05T13:00:15.000Z cc35c855-3a7d-47b0-850e-d568e473b45a", "job_id": "2026-10-05T13:00:15.000Z cc35c855-3a7d-47b0-850e-d568e473b45a"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Basement', 'No cellular signal.', NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '91af933f-5393-422c-8084-729d47e2fcc0', 145, '2026-10-10 15:00:00.562+00', '2026-10-10 15:00:00.562+00', NULL, '{"name": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-06a53de61317", "job_id": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-06a53de61317"}', '9f27a1c9-36f3-4ea0-9d39-207a6a2c5be7', 'Main floor', '', NULL, NULL, NULL, NULL);
INSERT INTO public.companies VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '6800ece2-ed43-47bd-abee-103ed1479088', 1, '2026-10-10 15:00:00.074+00', '2026-10-10 15:00:00.074+00', NULL, '{}', 'Acme Dry', '', '', '', 'periods_24h', 4, 2, 10, '', '', NULL, 'UC8ZSBKE');
INSERT INTO public.company_counters VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 145);
INSERT INTO public.credentials VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '$argon2id$v=19$m=19456,t=2,p=1$puOnpR/aclApkCMyYXaARA$b6Be2V1kWHK/EqCvDzd+tDc/G0xgWVBkKFEG4lNJJs0', '0ab35306-4b95-4a2e-a6b4-2485665d988b', NULL, NULL);
INSERT INTO public.dry_standards VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 'bd446e8b-cff7-4942-baf1-0e6c834c22eb', 20, '2026-10-05 13:00:01+00', '2026-10-05 13:00:01+00', NULL, '{"value": "2026-10-05T13:00:01.000Z ce515627-319b-49d1-bd5b-9b27a2f46eaf", "job_id": "2026-10-05T13:00:01.000Z ce515627-319b-49d1-bd5b-9b27a2f46eaf", "dry_goal": "2026-10-05T13:00:01.000Z ce515627-319b-49d1-bd5b-9b27a2f46eaf", "material": "2026-10-05T13:00:01.000Z ce515627-319b-49d1-bd5b-9b27a2f46eaf", "moisture_scale": "2026-10-05T13:00:01.000Z ce515627-319b-49d1-bd5b-9b27a2f46eaf"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Drywall', 'percent', 9, 13, '', 'dbe85739-aa26-49b8-a6ce-8f874047623b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ecbdaa15-f570-4b0f-bfec-bed3ed1a5383', 21, '2026-10-05 13:00:02+00', '2026-10-05 13:00:02+00', NULL, '{"value": "2026-10-05T13:00:02.000Z b570b1f3-5e5f-4749-b53f-f621b5b4fc20", "job_id": "2026-10-05T13:00:02.000Z b570b1f3-5e5f-4749-b53f-f621b5b4fc20", "dry_goal": "2026-10-05T13:00:02.000Z b570b1f3-5e5f-4749-b53f-f621b5b4fc20", "material": "2026-10-05T13:00:02.000Z b570b1f3-5e5f-4749-b53f-f621b5b4fc20", "moisture_scale": "2026-10-05T13:00:02.000Z b570b1f3-5e5f-4749-b53f-f621b5b4fc20"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Wood trim', 'percent', 8, 12, '', 'dbe85739-aa26-49b8-a6ce-8f874047623b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '10e97e40-0494-4669-be53-ad947c3e23df', 22, '2026-10-05 13:00:03+00', '2026-10-05 13:00:03+00', NULL, '{"value": "2026-10-05T13:00:03.000Z 660be773-ffec-4687-8f57-be7da5f88669", "job_id": "2026-10-05T13:00:03.000Z 660be773-ffec-4687-8f57-be7da5f88669", "dry_goal": "2026-10-05T13:00:03.000Z 660be773-ffec-4687-8f57-be7da5f88669", "material": "2026-10-05T13:00:03.000Z 660be773-ffec-4687-8f57-be7da5f88669", "moisture_scale": "2026-10-05T13:00:03.000Z 660be773-ffec-4687-8f57-be7da5f88669"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Plywood', 'percent', 11, 15, '', 'dbe85739-aa26-49b8-a6ce-8f874047623b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f261a209-c02e-4451-87bd-429d464e4755', 23, '2026-10-05 13:00:04+00', '2026-10-05 13:00:04+00', NULL, '{"value": "2026-10-05T13:00:04.000Z e3a0fc2f-19a9-48ef-aa88-939ce331c5d0", "job_id": "2026-10-05T13:00:04.000Z e3a0fc2f-19a9-48ef-aa88-939ce331c5d0", "dry_goal": "2026-10-05T13:00:04.000Z e3a0fc2f-19a9-48ef-aa88-939ce331c5d0", "material": "2026-10-05T13:00:04.000Z e3a0fc2f-19a9-48ef-aa88-939ce331c5d0", "moisture_scale": "2026-10-05T13:00:04.000Z e3a0fc2f-19a9-48ef-aa88-939ce331c5d0"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Framing', 'percent', 10, 14, '', 'dbe85739-aa26-49b8-a6ce-8f874047623b'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4a5c0d78-314d-4582-8ed4-168e77fd292c', 24, '2026-10-05 13:00:05+00', '2026-10-05 13:00:05+00', NULL, '{"value": "2026-10-05T13:00:05.000Z 90d318a6-6d3b-4d34-99b4-c1f6c4f54db1", "job_id": "2026-10-05T13:00:05.000Z 90d318a6-6d3b-4d34-99b4-c1f6c4f54db1", "dry_goal": "2026-10-05T13:00:05.000Z 90d318a6-6d3b-4d34-99b4-c1f6c4f54db1", "material": "2026-10-05T13:00:05.000Z 90d318a6-6d3b-4d34-99b4-c1f6c4f54db1", "moisture_scale": "2026-10-05T13:00:05.000Z 90d318a6-6d3b-4d34-99b4-c1f6c4f54db1"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'Concrete', 'relative', 140, 154, '', 'dbe85739-aa26-49b8-a6ce-8f874047623b');
INSERT INTO public.equipment VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a92c651c-9720-5644-a1d6-c1086df80ac8', 3, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 9f0d9d36-52db-4636-b54d-4383e9344a46", "smart": "2026-09-01T13:00:00.000Z 9f0d9d36-52db-4636-b54d-4383e9344a46", "serial": "2026-09-01T13:00:00.000Z 9f0d9d36-52db-4636-b54d-4383e9344a46", "capacity_ppd": "2026-09-01T13:00:00.000Z 9f0d9d36-52db-4636-b54d-4383e9344a46"}', 'dehumidifier', 'DH-2231', true, '', NULL, 80, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '00233725-e4e4-5002-9221-6c1f67d3eed6', 4, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 62795d45-30ff-4e07-905d-79c62069d616", "smart": "2026-09-01T13:00:00.000Z 62795d45-30ff-4e07-905d-79c62069d616", "serial": "2026-09-01T13:00:00.000Z 62795d45-30ff-4e07-905d-79c62069d616", "capacity_ppd": "2026-09-01T13:00:00.000Z 62795d45-30ff-4e07-905d-79c62069d616"}', 'dehumidifier', 'DH-1187', false, '', NULL, 130, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a700211a-48df-5d80-847e-be8e046bbecc', 5, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 7ae05f21-bc1d-4aef-8393-455f2679de3c", "smart": "2026-09-01T13:00:00.000Z 7ae05f21-bc1d-4aef-8393-455f2679de3c", "serial": "2026-09-01T13:00:00.000Z 7ae05f21-bc1d-4aef-8393-455f2679de3c"}', 'air_mover', 'AM-101', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd21856f9-7ec4-5dff-9706-cb13483936a3', 6, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z a35c9cf9-e3cf-494d-8853-8d66269ea64f", "smart": "2026-09-01T13:00:00.000Z a35c9cf9-e3cf-494d-8853-8d66269ea64f", "serial": "2026-09-01T13:00:00.000Z a35c9cf9-e3cf-494d-8853-8d66269ea64f"}', 'air_mover', 'AM-102', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '77d37493-9323-5b9a-b03d-8203f99ad0bb', 7, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z f70761c5-a679-45a7-bc41-eaa7f499708d", "smart": "2026-09-01T13:00:00.000Z f70761c5-a679-45a7-bc41-eaa7f499708d", "serial": "2026-09-01T13:00:00.000Z f70761c5-a679-45a7-bc41-eaa7f499708d"}', 'air_mover', 'AM-103', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0291d3d9-7464-5b47-bc7f-fb60b608f565', 8, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 038f3280-1a8a-4c6e-9819-7a404be057ae", "smart": "2026-09-01T13:00:00.000Z 038f3280-1a8a-4c6e-9819-7a404be057ae", "serial": "2026-09-01T13:00:00.000Z 038f3280-1a8a-4c6e-9819-7a404be057ae"}', 'air_mover', 'AM-104', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b94303aa-1101-51f5-bcc1-cb536dc4f3d9', 9, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z df0ba9d5-90bb-4f39-8838-a0cca9cf2d70", "smart": "2026-09-01T13:00:00.000Z df0ba9d5-90bb-4f39-8838-a0cca9cf2d70", "serial": "2026-09-01T13:00:00.000Z df0ba9d5-90bb-4f39-8838-a0cca9cf2d70"}', 'air_mover', 'AM-105', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '30ced9b6-7310-550b-8bbd-0bd688f85047', 10, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 9eb587dd-1ee7-4a72-ad80-fa48e6c727fa", "smart": "2026-09-01T13:00:00.000Z 9eb587dd-1ee7-4a72-ad80-fa48e6c727fa", "serial": "2026-09-01T13:00:00.000Z 9eb587dd-1ee7-4a72-ad80-fa48e6c727fa"}', 'air_mover', 'AM-106', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'abe67515-3579-5006-8d2f-e28fea63be5d', 11, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 95bafc0e-1e97-4d19-a9c8-4a5668a99a34", "smart": "2026-09-01T13:00:00.000Z 95bafc0e-1e97-4d19-a9c8-4a5668a99a34", "serial": "2026-09-01T13:00:00.000Z 95bafc0e-1e97-4d19-a9c8-4a5668a99a34"}', 'air_mover', 'AM-107', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '03d02814-9f42-59fa-841a-d9dc423d7a4c', 12, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z 7678f4e1-3135-4958-9bb3-9310bb505473", "smart": "2026-09-01T13:00:00.000Z 7678f4e1-3135-4958-9bb3-9310bb505473", "serial": "2026-09-01T13:00:00.000Z 7678f4e1-3135-4958-9bb3-9310bb505473"}', 'air_mover', 'AM-108', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5a370ec0-2c0d-55e5-9611-f7ee903c778e', 13, '2026-09-01 13:00:00+00', '2026-09-01 13:00:00+00', NULL, '{"type": "2026-09-01T13:00:00.000Z d0601e86-7995-4635-be2b-8d4b94eb906f", "smart": "2026-09-01T13:00:00.000Z d0601e86-7995-4635-be2b-8d4b94eb906f", "serial": "2026-09-01T13:00:00.000Z d0601e86-7995-4635-be2b-8d4b94eb906f"}', 'air_mover', 'AM-109', false, '', NULL, NULL, NULL, NULL, NULL, 250, NULL, NULL, 0, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.jobs VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 142, '2026-10-05 13:00:00+00', '2026-10-09 13:30:00+00', NULL, '{"name": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "address": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "category": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "time_zone": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "loss_class": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "start_date": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "target_date": "2026-10-05T13:00:00.000Z 848173ef-46ed-48fb-9882-fc3bb710b7b3", "completed_at": "2026-10-09T13:30:00.000Z 2978a561-514b-49a9-8e11-6f02a3e253e2"}', 'Maple Street washer overflow', '412 Maple Street, Omaha, NE 68102', NULL, NULL, NULL, 2, 2, 'America/Chicago', '2026-10-05', '2026-10-08', '2026-10-09 13:30:00+00', '', 'periods_24h', '', '', '', '', '', NULL, '', NULL, NULL, 'completed', NULL, false, 4, 12, 12),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9f27a1c9-36f3-4ea0-9d39-207a6a2c5be7', 144, '2026-10-10 15:00:00.562+00', '2026-10-10 15:00:00.562+00', NULL, '{"name": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317", "category": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317", "time_zone": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317", "loss_class": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317", "start_date": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317", "target_date": "2026-10-10T15:00:00.562Z 01a12653-fbb2-7000-8000-02a53de61317"}', 'Oak Street sump failure', '', NULL, NULL, NULL, 2, 1, 'America/Chicago', '2026-10-05', '2099-10-08', NULL, '', 'periods_24h', '', '', '', '', '', NULL, '', NULL, NULL, 'setup', NULL, false, 0, 0, 0);
INSERT INTO public.kysely_migration VALUES
	('0001-initial-schema', '2027-01-11T06:57:05.509Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.moisture_points VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '1ccde0ef-de94-5caa-a563-76a09bea1288', 25, '2026-10-05 13:00:08+00', '2026-10-05 13:00:08+00', NULL, '{"label": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "job_id": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "room_id": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "material": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "chamber_id": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "removed_at": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "point_number": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415", "moisture_scale": "2026-10-05T13:00:08.000Z 9d10e8b3-158d-4c50-8f1a-5d46854f2415"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', '8d4f3929-7421-5149-8b44-ae0c5079eba8', 1, 'North wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'bc33200e-7c13-5cb1-8a9b-61a2aeebb5f1', 26, '2026-10-05 13:00:09+00', '2026-10-05 13:00:09+00', NULL, '{"label": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "job_id": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "room_id": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "material": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "chamber_id": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "removed_at": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "point_number": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356", "moisture_scale": "2026-10-05T13:00:09.000Z 53fe0af6-5d27-4502-84be-5104d991a356"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', '8d4f3929-7421-5149-8b44-ae0c5079eba8', 2, 'East wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b20bf405-d2b4-589f-829b-cc461382e4cb', 27, '2026-10-05 13:00:10+00', '2026-10-05 13:00:10+00', NULL, '{"label": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "job_id": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "room_id": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "material": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "chamber_id": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "removed_at": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "point_number": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd", "moisture_scale": "2026-10-05T13:00:10.000Z aba07c95-0d50-4ba4-b4d3-6567d36c42cd"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', '8d4f3929-7421-5149-8b44-ae0c5079eba8', 3, 'Baseboard', 'Wood trim', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3e21e5cb-b3a9-543e-ad53-2ef789a8a7e0', 28, '2026-10-05 13:00:11+00', '2026-10-05 13:00:11+00', NULL, '{"label": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "job_id": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "room_id": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "material": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "chamber_id": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "removed_at": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "point_number": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492", "moisture_scale": "2026-10-05T13:00:11.000Z 4f4e6e7f-c96f-4e5c-8615-5e647808a492"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', '8d4f3929-7421-5149-8b44-ae0c5079eba8', 4, 'Subfloor', 'Plywood', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cd0820a0-9867-5b56-98f0-615d61f1dda4', 29, '2026-10-05 13:00:13+00', '2026-10-05 13:00:13+00', NULL, '{"label": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "job_id": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "room_id": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "material": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "chamber_id": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "removed_at": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "point_number": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8", "moisture_scale": "2026-10-05T13:00:13.000Z 6d8773e6-7860-4a3f-b40f-1af13c7283c8"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'cb1894f2-aec6-5ded-a45b-90956e08074e', 5, 'Washer wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f2c3e222-c968-5899-8e33-210f00f028e9', 30, '2026-10-05 13:00:14+00', '2026-10-05 13:00:14+00', NULL, '{"label": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "job_id": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "room_id": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "material": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "chamber_id": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "removed_at": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "point_number": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5", "moisture_scale": "2026-10-05T13:00:14.000Z 631dbb3e-7f37-41d1-8d13-7563bac5dca5"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'cb1894f2-aec6-5ded-a45b-90956e08074e', 6, 'Subfloor', 'Plywood', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '545175ee-116a-5396-b1fa-6a791479a4f1', 31, '2026-10-05 13:00:17+00', '2026-10-05 13:00:17+00', NULL, '{"label": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "job_id": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "room_id": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "material": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "chamber_id": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "removed_at": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "point_number": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52", "moisture_scale": "2026-10-05T13:00:17.000Z 3930777e-6220-4f3b-9d18-7e461536ba52"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 7, 'North wall', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '15adbaa0-f4e1-5171-986a-9bb11bc684f8', 32, '2026-10-05 13:00:18+00', '2026-10-05 13:00:18+00', NULL, '{"label": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "job_id": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "room_id": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "material": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "chamber_id": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "removed_at": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "point_number": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727", "moisture_scale": "2026-10-05T13:00:18.000Z 9b52e69f-0b65-4239-86b3-0c62c6edd727"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 8, 'West wall', 'Drywall', 'percent', NULL, '2026-10-07 14:00:00+00', '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5b9ed8fe-e947-53ca-8014-6c8ef0d7b9a8', 33, '2026-10-05 13:00:19+00', '2026-10-05 13:00:19+00', NULL, '{"label": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "job_id": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "room_id": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "material": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "chamber_id": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "removed_at": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "point_number": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520", "moisture_scale": "2026-10-05T13:00:19.000Z fecefefa-ad9f-48b6-a175-b7f3b27e9520"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 9, 'Stair wall', 'Drywall', 'percent', NULL, '2026-10-07 14:00:00+00', '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5a572038-5bfb-58fa-943b-d1c9d83065fd', 34, '2026-10-05 13:00:20+00', '2026-10-05 13:00:20+00', NULL, '{"label": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "job_id": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "room_id": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "material": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "chamber_id": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "removed_at": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "point_number": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c", "moisture_scale": "2026-10-05T13:00:20.000Z 12213547-c0f0-4c51-9339-6cb921c74c5c"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 10, 'Ceiling', 'Drywall', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '76b9ba0f-46b6-5966-a130-6e257650cb9f', 35, '2026-10-05 13:00:21+00', '2026-10-05 13:00:21+00', NULL, '{"label": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "job_id": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "room_id": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "material": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "chamber_id": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "removed_at": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "point_number": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d", "moisture_scale": "2026-10-05T13:00:21.000Z ea08356b-15ff-4cae-8d2c-fc625ebc233d"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 11, 'Sill plate', 'Framing', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e0aee1c0-3c3e-55ac-857a-f8404958d5a8', 36, '2026-10-05 13:00:22+00', '2026-10-05 13:00:22+00', NULL, '{"label": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "job_id": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "room_id": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "material": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "chamber_id": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "removed_at": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "point_number": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40", "moisture_scale": "2026-10-05T13:00:22.000Z 1d6e2a4c-629e-45f2-a3f0-11b2492a5a40"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 12, 'Stud', 'Framing', 'percent', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', '545e7db5-0e6c-55ed-9045-365074945048', 37, '2026-10-05 13:00:23+00', '2026-10-05 13:00:23+00', NULL, '{"label": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "job_id": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "room_id": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "material": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "chamber_id": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "removed_at": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "point_number": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65", "moisture_scale": "2026-10-05T13:00:23.000Z 71f4462c-e318-40c3-b710-136e1885bb65"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 13, 'Slab center', 'Concrete', 'relative', NULL, NULL, '', NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c39834d2-d576-5982-8320-7989587f93ca', 38, '2026-10-05 13:00:24+00', '2026-10-05 13:00:24+00', NULL, '{"label": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "job_id": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "room_id": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "material": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "chamber_id": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "removed_at": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "point_number": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae", "moisture_scale": "2026-10-05T13:00:24.000Z d325a130-c7c6-4ebf-8eeb-aa1b85cd3eae"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 14, 'Slab at drain', 'Concrete', 'relative', NULL, NULL, '', NULL, NULL);
INSERT INTO public.moisture_readings VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '0de101c3-cc0b-4178-9e8b-c4b828af72f2', 85, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '1ccde0ef-de94-5caa-a563-76a09bea1288', 42),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4f17a5d9-8a00-4b61-8f17-c1bcca3483a7', 86, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'bc33200e-7c13-5cb1-8a9b-61a2aeebb5f1', 35),
	('6800ece2-ed43-47bd-abee-103ed1479088', '2e9e80ab-c4dd-4110-9bfe-b3b7f8b719cc', 87, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'b20bf405-d2b4-589f-829b-cc461382e4cb', 26),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'f0812c8c-257c-4ac0-a229-400de8ca18c9', 88, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '3e21e5cb-b3a9-543e-ad53-2ef789a8a7e0', 31),
	('6800ece2-ed43-47bd-abee-103ed1479088', '434d08f5-ad09-4773-b1ef-3a08ae34d5d7', 89, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'cd0820a0-9867-5b56-98f0-615d61f1dda4', 68),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1eb5e74e-af52-4679-befc-bdae627f3d55', 90, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'f2c3e222-c968-5899-8e33-210f00f028e9', 38),
	('6800ece2-ed43-47bd-abee-103ed1479088', '937d4400-1a5d-4a12-ba57-e5e96a690869', 91, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545175ee-116a-5396-b1fa-6a791479a4f1', 55),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd4cab88e-88a9-45e5-8e9c-3ce215a23471', 92, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '15adbaa0-f4e1-5171-986a-9bb11bc684f8', 88),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cc46e455-ba4c-41ff-a6b5-c224cdfcdc9a', 93, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5b9ed8fe-e947-53ca-8014-6c8ef0d7b9a8', 79),
	('6800ece2-ed43-47bd-abee-103ed1479088', '309b5d39-de63-41f2-810f-3ce762519a80', 94, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5a572038-5bfb-58fa-943b-d1c9d83065fd', 33),
	('6800ece2-ed43-47bd-abee-103ed1479088', '03f24982-6903-4a96-8aba-ef8c8990b5ef', 95, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '76b9ba0f-46b6-5966-a130-6e257650cb9f', 34),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c25a5098-9bb7-47d2-984b-7850ec07d185', 96, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'e0aee1c0-3c3e-55ac-857a-f8404958d5a8', 29),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd0f8fb1e-2867-498a-9ed2-4704ab3d6616', 97, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545e7db5-0e6c-55ed-9045-365074945048', 287),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'fd05d455-33e2-43dd-9406-8c740d15c18b', 98, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'c39834d2-d576-5982-8320-7989587f93ca', 262),
	('6800ece2-ed43-47bd-abee-103ed1479088', '16873127-fdc6-4d20-8db1-0ed53cf0b0d6', 99, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '1ccde0ef-de94-5caa-a563-76a09bea1288', 24),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'edb49018-1b7c-4707-8b03-13745dc0b578', 100, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'bc33200e-7c13-5cb1-8a9b-61a2aeebb5f1', 19),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1c706090-e2b5-4fb1-8d81-4479ce910776', 101, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'b20bf405-d2b4-589f-829b-cc461382e4cb', 17),
	('6800ece2-ed43-47bd-abee-103ed1479088', '982ef42f-00a0-4e0e-9ad7-34309f619e75', 102, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '3e21e5cb-b3a9-543e-ad53-2ef789a8a7e0', 21),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd6160441-98b7-4a92-b164-cdfdc1d1c662', 103, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'cd0820a0-9867-5b56-98f0-615d61f1dda4', 27),
	('6800ece2-ed43-47bd-abee-103ed1479088', '91468e7b-201c-4dfa-9464-939cb72272ff', 104, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'f2c3e222-c968-5899-8e33-210f00f028e9', 22),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9fd4d7bb-d8f3-41f9-9131-334126639571', 105, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545175ee-116a-5396-b1fa-6a791479a4f1', 31),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'fe5745f4-d5a4-4168-b2fc-29caf3fc5f46', 106, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '15adbaa0-f4e1-5171-986a-9bb11bc684f8', 86),
	('6800ece2-ed43-47bd-abee-103ed1479088', '12a312f4-cf23-4d2d-8205-48cabed630e7', 107, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5b9ed8fe-e947-53ca-8014-6c8ef0d7b9a8', 78),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e72c7282-0091-4570-a139-7c91d906b13f', 108, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5a572038-5bfb-58fa-943b-d1c9d83065fd', 19),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'fba3440b-2000-4872-90d4-84ac57a843e4', 109, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '76b9ba0f-46b6-5966-a130-6e257650cb9f', 25),
	('6800ece2-ed43-47bd-abee-103ed1479088', '70eb7748-7f6d-4856-a707-1bd813158027', 110, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'e0aee1c0-3c3e-55ac-857a-f8404958d5a8', 21),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3aa0c213-bfdd-4c5d-a800-cdf9847e0bbc', 111, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545e7db5-0e6c-55ed-9045-365074945048', 221),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3131c209-df2e-4302-8313-63285e70b567', 112, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'c39834d2-d576-5982-8320-7989587f93ca', 190),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0785c8ad-9cfe-4e41-ad2c-d68e3ccfc1b3', 113, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '1ccde0ef-de94-5caa-a563-76a09bea1288', 12),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'acbf1c9b-260a-49e3-8114-15cd6a8419f6', 114, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'bc33200e-7c13-5cb1-8a9b-61a2aeebb5f1', 11),
	('6800ece2-ed43-47bd-abee-103ed1479088', '486fc743-6bda-41a3-bdad-3bd0b9405dc0', 115, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'b20bf405-d2b4-589f-829b-cc461382e4cb', 12),
	('6800ece2-ed43-47bd-abee-103ed1479088', '1d7f271c-9259-4467-9434-88acba69c73d', 116, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '3e21e5cb-b3a9-543e-ad53-2ef789a8a7e0', 15),
	('6800ece2-ed43-47bd-abee-103ed1479088', '8f9eb676-b239-496e-a074-3309153b11f9', 117, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'cd0820a0-9867-5b56-98f0-615d61f1dda4', 13),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ef56dfad-ac55-45a2-a55a-f0749861aef6', 118, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'f2c3e222-c968-5899-8e33-210f00f028e9', 14),
	('6800ece2-ed43-47bd-abee-103ed1479088', '4cab198e-d0bb-4b4c-82fb-d6247148672c', 119, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545175ee-116a-5396-b1fa-6a791479a4f1', 18),
	('6800ece2-ed43-47bd-abee-103ed1479088', '8cad9a5f-1199-4461-af40-3cebd378800b', 120, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5a572038-5bfb-58fa-943b-d1c9d83065fd', 12),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'de3e8264-bd2d-42c4-9def-8decb27d31cf', 121, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '76b9ba0f-46b6-5966-a130-6e257650cb9f', 18),
	('6800ece2-ed43-47bd-abee-103ed1479088', '77dbb0f1-c9f9-44d2-880d-b1370381167b', 122, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'e0aee1c0-3c3e-55ac-857a-f8404958d5a8', 16),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b7729a0e-8511-4e65-868c-8eff025a1430', 123, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545e7db5-0e6c-55ed-9045-365074945048', 176),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7a6d0089-547d-4cba-93bc-c7ee24eef46f', 124, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'c39834d2-d576-5982-8320-7989587f93ca', 152),
	('6800ece2-ed43-47bd-abee-103ed1479088', '322d5f2f-2aba-41cd-8051-eb28b04f1d2a', 125, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545175ee-116a-5396-b1fa-6a791479a4f1', 12),
	('6800ece2-ed43-47bd-abee-103ed1479088', '84c8b2a2-86c8-4c87-9b39-a642be85e19e', 126, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '76b9ba0f-46b6-5966-a130-6e257650cb9f', 14),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3a97406c-0f39-41a1-bcdc-fbbb969f07b7', 127, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', 'e0aee1c0-3c3e-55ac-857a-f8404958d5a8', 13),
	('6800ece2-ed43-47bd-abee-103ed1479088', '6634f2c3-6ed8-4353-980a-02d32b0a0e92', 128, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Moisture meter 1', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '545e7db5-0e6c-55ed-9045-365074945048', 150);
INSERT INTO public.placements VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '02497a74-4c57-50fc-af49-593f937da812', 129, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39", "placed_at": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39", "chamber_id": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39", "removed_at": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39", "equipment_id": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39", "moisture_point_id": "2026-10-05T20:00:00.000Z 84e6fcc7-f02d-42fd-8b49-fdedadbcde39"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, '00233725-e4e4-5002-9221-6c1f67d3eed6', NULL, 'dehumidifier', NULL, 130, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '150b6951-c836-572e-bbd9-353ddf5d7300', 130, '2026-10-07 14:45:00+00', '2026-10-07 14:45:00+00', NULL, '{"job_id": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad", "placed_at": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad", "chamber_id": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad", "removed_at": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad", "equipment_id": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad", "moisture_point_id": "2026-10-07T14:45:00.000Z 4d127d0c-61c7-4580-8a9c-8c904170cfad"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, '0291d3d9-7464-5b47-bc7f-fb60b608f565', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-07 14:45:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '284a9c5e-dcd0-5a61-a449-8a3ff27f91f9', 131, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d", "placed_at": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d", "chamber_id": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d", "removed_at": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d", "equipment_id": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d", "moisture_point_id": "2026-10-05T20:00:00.000Z bb2cf53f-b89b-4baf-a6c4-57530a4b685d"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, 'a92c651c-9720-5644-a1d6-c1086df80ac8', NULL, 'dehumidifier', NULL, 80, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '2fccf006-2a75-5b9d-a15a-69f41ce72e70', 132, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276", "placed_at": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276", "chamber_id": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276", "removed_at": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276", "equipment_id": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276", "moisture_point_id": "2026-10-05T20:00:00.000Z 144a2092-5ed6-4593-a13b-fe0d27b3f276"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, '5a370ec0-2c0d-55e5-9611-f7ee903c778e', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '37925e4e-ce2c-5b92-98da-b1c7516a7493', 133, '2026-10-07 14:45:00+00', '2026-10-07 14:45:00+00', NULL, '{"job_id": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1", "placed_at": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1", "chamber_id": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1", "removed_at": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1", "equipment_id": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1", "moisture_point_id": "2026-10-07T14:45:00.000Z eb73e087-bf88-44e4-a5c8-e665110461b1"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, 'b94303aa-1101-51f5-bcc1-cb536dc4f3d9', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-07 14:45:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '395975ff-9e01-52a1-b445-1b054d4a85e7', 134, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78", "placed_at": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78", "chamber_id": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78", "removed_at": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78", "equipment_id": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78", "moisture_point_id": "2026-10-05T20:00:00.000Z 561847f2-2159-400c-aacf-bbe88bae3a78"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, 'abe67515-3579-5006-8d2f-e28fea63be5d', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '47e6ac89-9932-59c0-a9d9-e4fea07fc037', 135, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234", "placed_at": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234", "chamber_id": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234", "removed_at": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234", "equipment_id": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234", "moisture_point_id": "2026-10-05T20:00:00.000Z 8bf9f1b7-599b-4d37-8cfc-b148df291234"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, 'a700211a-48df-5d80-847e-be8e046bbecc', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '52cfc072-b28d-5632-9a8a-4d6abf1801ea', 136, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697", "placed_at": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697", "chamber_id": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697", "removed_at": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697", "equipment_id": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697", "moisture_point_id": "2026-10-05T20:00:00.000Z e6738691-e7bc-4346-b745-a0654bce8697"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, 'b94303aa-1101-51f5-bcc1-cb536dc4f3d9', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '6e3fda65-7ba1-54cc-acfc-7c13f089cf36', 137, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d", "placed_at": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d", "chamber_id": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d", "removed_at": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d", "equipment_id": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d", "moisture_point_id": "2026-10-05T20:00:00.000Z 16a92d96-8865-4d52-8f5a-11b5ca0ef56d"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, '77d37493-9323-5b9a-b03d-8203f99ad0bb', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '7377ae03-341b-5494-9db8-b638d63f4918', 138, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd", "placed_at": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd", "chamber_id": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd", "removed_at": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd", "equipment_id": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd", "moisture_point_id": "2026-10-05T20:00:00.000Z 9a14955b-91e1-4d53-8693-5b0818a2e1bd"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, 'd21856f9-7ec4-5dff-9706-cb13483936a3', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', '757f7032-1d7a-5145-91f9-96ce19a91a39', 139, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a", "placed_at": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a", "chamber_id": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a", "removed_at": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a", "equipment_id": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a", "moisture_point_id": "2026-10-05T20:00:00.000Z 20ae2575-c5aa-4ed7-9567-4fa33788303a"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, '03d02814-9f42-59fa-841a-d9dc423d7a4c', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'a7c2da1d-778d-5037-86f8-ad700d4c7438', 140, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f", "placed_at": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f", "chamber_id": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f", "removed_at": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f", "equipment_id": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f", "moisture_point_id": "2026-10-05T20:00:00.000Z 1b8b4835-ea25-492a-9f87-bba6eda1913f"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', NULL, '0291d3d9-7464-5b47-bc7f-fb60b608f565', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-07 14:45:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-07 14:45:00+00'),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cfd4ae06-93c1-5105-bd7e-366fdf2b84fe', 141, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9", "placed_at": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9", "chamber_id": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9", "removed_at": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9", "equipment_id": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9", "moisture_point_id": "2026-10-05T20:00:00.000Z 7010a532-864c-4253-8908-546badec5da9"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', NULL, '30ced9b6-7310-550b-8bbd-0bd688f85047', NULL, 'air_mover', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-10-05 20:00:00+00', '2026-10-08 15:00:00+00', 'dbe85739-aa26-49b8-a6ce-8f874047623b', '2026-10-08 15:00:00+00');
INSERT INTO public.rate_limits VALUES
	('address:127.0.0.1', 0, 1799651526154);
INSERT INTO public.readings VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '344c68b2-9880-4167-8679-f312ac977aa4', 56, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', NULL, 'outside', NULL, 68, 62, NULL, 63.1, 54.5),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'aa61e428-d689-4a3b-b836-086f2b8c7c08', 57, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'affected', NULL, 76, 68, NULL, 91.2, 64.7),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c04b8456-bc5a-4c3a-953d-179f31f47d80', 58, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'unaffected', NULL, 72, 45, NULL, 52.3, 49.5),
	('6800ece2-ed43-47bd-abee-103ed1479088', '49f273d5-a07d-41d9-a11b-4c4227e952af', 59, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'hvac', NULL, 70, 48, NULL, 52.2, 49.4),
	('6800ece2-ed43-47bd-abee-103ed1479088', '29a74b39-b7a7-463b-8790-70d5e326f788', 60, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', 'a92c651c-9720-5644-a1d6-c1086df80ac8', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'outlet', '284a9c5e-dcd0-5a61-a449-8a3ff27f91f9', 96, 24, NULL, 60.6, 53.4),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'c483a91a-61d9-4278-8c13-27e5957c9fc9', 61, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'affected', NULL, 70, 78, NULL, 85.4, 62.8),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9450b974-dab5-4ede-a920-a71064aefd71', 62, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'unaffected', NULL, 68, 52, NULL, 52.8, 49.7),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e2371c4f-4cd7-48de-920d-3bf5b725b850', 63, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 'manual', '2026-10-05 20:00:00+00', '00233725-e4e4-5002-9221-6c1f67d3eed6', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'outlet', '02497a74-4c57-50fc-af49-593f937da812', 92, 27, NULL, 60.2, 53.2),
	('6800ece2-ed43-47bd-abee-103ed1479088', '098c707b-7edf-48b2-a723-fe77bde713f2', 64, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', NULL, 'outside', NULL, 59, 71, NULL, 52.6, 49.6),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3228223e-8bfb-404c-a679-3df54505fc4a', 65, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'affected', NULL, 84, 41, NULL, 71.1, 57.8),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'ae328ac5-df04-4962-8ae1-eea55d65d5b2', 66, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'unaffected', NULL, 72, 44, NULL, 51.2, 48.9),
	('6800ece2-ed43-47bd-abee-103ed1479088', '936b5c5f-733e-46fa-948c-a3cbaf7a867d', 67, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'hvac', NULL, 71, 45, NULL, 50.6, 48.6),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3aae713f-2fa5-4996-8f8c-872625050e63', 68, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', 'a92c651c-9720-5644-a1d6-c1086df80ac8', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'outlet', '284a9c5e-dcd0-5a61-a449-8a3ff27f91f9', 103, 15, NULL, 46.6, 46.5),
	('6800ece2-ed43-47bd-abee-103ed1479088', '61fb1e1b-d28b-49b1-ae7a-4a23ba37aee2', 69, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'affected', NULL, 87, 52, NULL, 100, 67.3),
	('6800ece2-ed43-47bd-abee-103ed1479088', '11c1ba01-948f-4484-b0af-78c2b54ca0e0', 70, '2026-10-06 14:22:00+00', '2026-10-06 14:22:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', '61fb1e1b-d28b-49b1-ae7a-4a23ba37aee2', 'Digits transposed', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'affected', NULL, 78, 52, NULL, 74.3, 59),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b3080342-81bd-4847-939d-33a95aa97294', 71, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'unaffected', NULL, 68, 51, NULL, 51.7, 49.2),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'bf336997-d7fc-4e18-99b1-5214eefa8126', 72, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 'manual', '2026-10-06 14:10:00+00', '00233725-e4e4-5002-9221-6c1f67d3eed6', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'outlet', '02497a74-4c57-50fc-af49-593f937da812', 98, 19, NULL, 50.9, 48.7),
	('6800ece2-ed43-47bd-abee-103ed1479088', '61fefc44-9dd9-4dfc-b27a-14c4e7bc197d', 73, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', NULL, 'outside', NULL, 61, 58, NULL, 46, 46.1),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd6f06635-1c34-425c-b26a-86a329332f40', 74, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'affected', NULL, 85, 27, NULL, 48.1, 47.3),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0b77cbfa-e31c-47f0-8f15-96d42e02b8dd', 75, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'unaffected', NULL, 73, 42, NULL, 50.5, 48.6),
	('6800ece2-ed43-47bd-abee-103ed1479088', '3f0487bf-e097-4f22-9f80-61016ab00cea', 76, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'hvac', NULL, 71, 43, NULL, 48.3, 47.4),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5ecf48b0-9ad4-4bb5-81a6-8f7555bad769', 77, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', 'a92c651c-9720-5644-a1d6-c1086df80ac8', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'outlet', '284a9c5e-dcd0-5a61-a449-8a3ff27f91f9', 102, 12, NULL, 36.1, 39.9),
	('6800ece2-ed43-47bd-abee-103ed1479088', '66c6b3d3-6f74-49b1-8dd8-7cbd02a05eaf', 78, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'affected', NULL, 83, 36, NULL, 60.3, 53.3),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0a073f24-0afc-4fe2-b2ff-6c410e5db242', 79, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'unaffected', NULL, 69, 47, NULL, 49.3, 47.9),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e41d7354-78eb-47d7-968f-41f9aa661cd9', 80, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 'manual', '2026-10-07 14:30:00+00', '00233725-e4e4-5002-9221-6c1f67d3eed6', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'outlet', '02497a74-4c57-50fc-af49-593f937da812', 101, 14, NULL, 40.9, 43.1),
	('6800ece2-ed43-47bd-abee-103ed1479088', '635d206a-0059-427f-a37f-280d89ea9126', 81, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', NULL, 'outside', NULL, 57, 55, NULL, 37.8, 41),
	('6800ece2-ed43-47bd-abee-103ed1479088', '0303dbba-5a08-4980-a774-317846535b68', 82, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'affected', NULL, 84, 27, NULL, 46.6, 46.4),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'd3bdb83b-6869-44ef-ad01-dfaf6c15a2a9', 83, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', NULL, 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'unaffected', NULL, 69, 45, NULL, 47.2, 46.8),
	('6800ece2-ed43-47bd-abee-103ed1479088', '5c28e1de-d7f0-4796-88ab-b3b6fd0859d4', 84, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 'manual', '2026-10-08 15:00:00+00', '00233725-e4e4-5002-9221-6c1f67d3eed6', 'Thermo-hygrometer 2', NULL, '', false, 'dbe85739-aa26-49b8-a6ce-8f874047623b', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'outlet', '02497a74-4c57-50fc-af49-593f937da812', 100, 12, NULL, 34, 38.3);
INSERT INTO public.rooms VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '8d4f3929-7421-5149-8b44-ae0c5079eba8', 17, '2026-10-05 13:00:07+00', '2026-10-05 13:00:07+00', NULL, '{"name": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "job_id": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "width_ft": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "height_ft": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "length_ft": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "chamber_id": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26", "wet_floor_ft2": "2026-10-05T13:00:07.000Z c7c03189-b993-4842-9a96-30d660888c26"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'Den', 14, 12, 8, 100, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'cb1894f2-aec6-5ded-a45b-90956e08074e', 18, '2026-10-05 13:00:12+00', '2026-10-05 13:00:12+00', NULL, '{"name": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "job_id": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "width_ft": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "height_ft": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "length_ft": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "chamber_id": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697", "wet_floor_ft2": "2026-10-05T13:00:12.000Z cca7f7f4-0b3e-46e7-98cc-ccf5c622b697"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '03b3f57b-1252-5eb9-a611-46b0413c1837', 'Laundry', 8, 6, 8, 48, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'b96d78f8-ae7b-5e60-b7ec-405e95305551', 19, '2026-10-05 13:00:16+00', '2026-10-05 13:00:16+00', NULL, '{"name": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "job_id": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "width_ft": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "height_ft": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "length_ft": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "chamber_id": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "wet_floor_ft2": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c", "wet_ceiling_ft2": "2026-10-05T13:00:16.000Z 1df52c05-8066-41e6-9f30-13bac561cd3c"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '5589ed3c-d030-5a54-a533-4e625c9a2aab', 'Rec room', 24, 20, 8, 200, 100, NULL, NULL, 0, NULL, NULL, NULL, NULL);
INSERT INTO public.sync_epoch VALUES
	(true, '8b81270d-172a-4834-b62b-96e6c1dd10e0');
INSERT INTO public.users VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', 'dbe85739-aa26-49b8-a6ce-8f874047623b', 2, '2026-10-10 15:00:00.074+00', '2026-10-10 15:00:00.074+00', NULL, '{}', 'Dana Reyes', true, NULL, 'dana@example.com', 'admin', NULL);
INSERT INTO public.visits VALUES
	('6800ece2-ed43-47bd-abee-103ed1479088', '0480de59-e62e-573c-8b10-f9f9a3e558a8', 52, '2026-10-05 20:00:00+00', '2026-10-05 20:00:00+00', NULL, '{"job_id": "2026-10-05T20:00:00.000Z c4a16fcf-b125-48f9-9c3d-6fcb4d7fc026", "visited_at": "2026-10-05T20:00:00.000Z c4a16fcf-b125-48f9-9c3d-6fcb4d7fc026"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '2026-10-05 20:00:00+00', '', NULL, 'dbe85739-aa26-49b8-a6ce-8f874047623b', false),
	('6800ece2-ed43-47bd-abee-103ed1479088', '34f756ad-9528-5ae2-8de9-a67c01d237e9', 53, '2026-10-06 14:10:00+00', '2026-10-06 14:10:00+00', NULL, '{"job_id": "2026-10-06T14:10:00.000Z c044b70f-4ecc-4954-8021-50d667a79e6f", "visited_at": "2026-10-06T14:10:00.000Z c044b70f-4ecc-4954-8021-50d667a79e6f"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '2026-10-06 14:10:00+00', '', NULL, 'dbe85739-aa26-49b8-a6ce-8f874047623b', false),
	('6800ece2-ed43-47bd-abee-103ed1479088', '9e84a31b-7399-5a02-b61e-2af666f4fccc', 54, '2026-10-07 14:30:00+00', '2026-10-07 14:30:00+00', NULL, '{"job_id": "2026-10-07T14:30:00.000Z e89ddfa7-ff44-4a7c-98e8-24b542697152", "visited_at": "2026-10-07T14:30:00.000Z e89ddfa7-ff44-4a7c-98e8-24b542697152"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '2026-10-07 14:30:00+00', '', NULL, 'dbe85739-aa26-49b8-a6ce-8f874047623b', false),
	('6800ece2-ed43-47bd-abee-103ed1479088', 'e354ba29-ec6c-5f35-9f15-f92fc4f3fd84', 55, '2026-10-08 15:00:00+00', '2026-10-08 15:00:00+00', NULL, '{"job_id": "2026-10-08T15:00:00.000Z 89ffebee-0225-4ed5-8b40-78eef460d221", "visited_at": "2026-10-08T15:00:00.000Z 89ffebee-0225-4ed5-8b40-78eef460d221"}', '86d87bc5-0ed9-412e-83ac-6db3aaa1557c', '2026-10-08 15:00:00+00', '', NULL, 'dbe85739-aa26-49b8-a6ce-8f874047623b', false);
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
