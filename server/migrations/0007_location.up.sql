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
-- Serves both a worker's history and the retention task.
CREATE INDEX location_pings_worker_id_recorded_at_idx ON location_pings (worker_id, recorded_at);

-- The latest ping of each worker. Free space in each page keeps the frequent updates heap-only.
CREATE TABLE worker_locations (
    worker_id uuid PRIMARY KEY REFERENCES workers,
    recorded_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    battery_pct smallint
) WITH (fillfactor = 50);
