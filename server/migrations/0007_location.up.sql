-- No foreign key: it would cost a trigger call per row, worker_id comes from the session, and accounts are never deleted.
CREATE TABLE location_pings (
    worker_id uuid NOT NULL,
    id uuid NOT NULL,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    battery_pct smallint,
    PRIMARY KEY (worker_id, id)
);
-- Serves a worker's latest position, the history and the retention task.
CREATE INDEX location_pings_worker_id_recorded_at_idx ON location_pings (worker_id, recorded_at);
