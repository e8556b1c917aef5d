/** Migration N (from 1) raises `PRAGMA user_version` to N. Append only: phones have run the earlier ones. */
export const MIGRATIONS = [
  `
  -- The server's last snapshot of each job, as JSON (see childRecords.js). The job list reads only the header.
  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    closed_at INTEGER,
    seen_dispatch_version INTEGER,
    awaits_full_pull INTEGER NOT NULL DEFAULT 0,
    header TEXT NOT NULL,
    children TEXT NOT NULL
  );
  CREATE INDEX jobs_by_closed_at ON jobs (closed_at) WHERE closed_at IS NOT NULL;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    job_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    op TEXT NOT NULL,
    record_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'confirmed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    confirmed_at INTEGER,
    context TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX outbox_by_job ON outbox (job_id);
  CREATE INDEX outbox_by_state ON outbox (state, attempts, next_attempt_at);

  CREATE TABLE notices (
    id TEXT PRIMARY KEY,
    job_id TEXT NOT NULL,
    job_label TEXT NOT NULL,
    kind TEXT NOT NULL,
    details TEXT NOT NULL
  );

  CREATE TABLE drafts (key TEXT PRIMARY KEY, job_id TEXT, value TEXT NOT NULL);
  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE pings (id TEXT PRIMARY KEY, ping TEXT NOT NULL);
  `,
];
