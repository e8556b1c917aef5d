CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- A writer holds this row's lock until it commits, so a worker's changes become visible in counter order.
CREATE TABLE sync_counters (
    worker_id uuid PRIMARY KEY REFERENCES workers,
    value bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

-- One row for each worker who is or was a job's assignee. It is also that worker's change feed.
CREATE TABLE job_assignments (
    job_id uuid NOT NULL REFERENCES jobs,
    worker_id uuid NOT NULL REFERENCES workers,
    is_removed boolean NOT NULL DEFAULT false,
    -- The worker's counter value at the job's latest change, or at its removal.
    change_counter bigint NOT NULL,
    -- The worker's counter value at the latest change by a dispatcher.
    dispatch_counter bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (job_id, worker_id)
);
CREATE INDEX job_assignments_feed_idx ON job_assignments (worker_id, change_counter);

CREATE TABLE phone_states (
    worker_id uuid PRIMARY KEY REFERENCES workers,
    last_sync_at timestamptz,
    pending_count integer NOT NULL DEFAULT 0,
    failed_count integer NOT NULL DEFAULT 0,
    -- The phone has stored every change up to this counter value.
    confirmed_counter bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE outbox_results (
    worker_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    -- An OutboxResult.
    result json NOT NULL,
    PRIMARY KEY (worker_id, entry_id)
);

CREATE TABLE rejected_changes (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    job_id uuid REFERENCES jobs,
    worker_id uuid NOT NULL REFERENCES workers,
    entity text NOT NULL,
    op text NOT NULL,
    -- A JSON object. The type is text because jsonb refuses some valid JSON, such as an escaped NUL.
    payload text NOT NULL,
    reason text NOT NULL,
    -- The image of a rejected upload.
    file_key text,
    content_type text,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id)
);
CREATE INDEX rejected_changes_job_id_idx ON rejected_changes (job_id);
CREATE INDEX rejected_changes_worker_id_idx ON rejected_changes (worker_id, received_at);
