/** The tables that never leave the phone. */
export const LOCAL_TABLES_SQL = `
CREATE TABLE local_values (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);

CREATE TABLE job_summaries (
  job_id TEXT PRIMARY KEY NOT NULL,
  summary TEXT NOT NULL
);

CREATE TABLE photo_files (
  photo_id TEXT PRIMARY KEY NOT NULL,
  is_original INTEGER NOT NULL,
  stored_at TEXT NOT NULL,
  confirmed_epoch TEXT,
  failed_at TEXT,
  refusal_reason TEXT
);

CREATE TABLE sync_queue (
  sequence INTEGER PRIMARY KEY,
  save_id TEXT NOT NULL,
  table_name TEXT NOT NULL,
  row_id TEXT NOT NULL,
  job_id TEXT,
  kind TEXT NOT NULL,
  body TEXT NOT NULL,
  inherited_values TEXT,
  state TEXT NOT NULL DEFAULT 'pending',
  settled_at TEXT,
  error_code TEXT,
  error_message TEXT,
  is_awaiting_replay INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX sync_queue_state ON sync_queue (state);
CREATE INDEX sync_queue_pending ON sync_queue (job_id, save_id) WHERE state = 'pending';
CREATE INDEX sync_queue_settled ON sync_queue (settled_at) WHERE state = 'settled';
CREATE INDEX sync_queue_active ON sync_queue (row_id) WHERE state IN ('pending', 'applied');

CREATE TABLE server_rows (
  table_name TEXT NOT NULL,
  row_id TEXT NOT NULL,
  row TEXT NOT NULL,
  PRIMARY KEY (table_name, row_id)
);

CREATE TABLE unconfirmed_rows (
  table_name TEXT NOT NULL,
  row_id TEXT NOT NULL,
  scope TEXT NOT NULL,
  PRIMARY KEY (table_name, row_id)
);
CREATE INDEX unconfirmed_rows_scope ON unconfirmed_rows (scope);

CREATE TABLE sync_scopes (
  scope TEXT PRIMARY KEY NOT NULL,
  cursor INTEGER NOT NULL,
  is_fully_pulled INTEGER NOT NULL,
  is_tracked INTEGER NOT NULL
);
CREATE INDEX sync_scopes_tracked ON sync_scopes (scope) WHERE is_tracked = 1;

CREATE TABLE sync_state (
  epoch TEXT,
  epoch_changed_at TEXT,
  clock_offset_ms INTEGER NOT NULL,
  last_synced_at TEXT
);
INSERT INTO sync_state (clock_offset_ms) VALUES (0);
`;
