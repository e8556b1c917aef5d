-- Apart from organizations, so that numbering a job does not wait for a change of settings.
CREATE TABLE job_number_counters (
    org_id uuid PRIMARY KEY REFERENCES organizations,
    last_number bigint NOT NULL DEFAULT 1000
);

-- Most updates change only version and updated_at. Those columns have no index and the pages have free space,
-- so such an update is heap-only and touches no index.
CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    assignee_id uuid REFERENCES workers,
    number text NOT NULL,
    customer_name text NOT NULL,
    contact_phone text,
    contact_email text,
    address text NOT NULL,
    town text,
    postcode text,
    lat double precision,
    lng double precision,
    description text NOT NULL DEFAULT '',
    scheduled_start timestamptz NOT NULL,
    duration_min integer NOT NULL,
    status text NOT NULL DEFAULT 'assigned'
        CHECK (status IN ('assigned', 'en_route', 'on_site', 'paused', 'completed', 'cancelled')),
    created_in_field boolean NOT NULL DEFAULT false,
    -- When the work was completed.
    completed_at timestamptz,
    -- When the server recorded the completion or the cancellation.
    closed_at timestamptz,
    created_by uuid NOT NULL REFERENCES workers,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    version integer NOT NULL DEFAULT 1,
    dispatch_version integer NOT NULL DEFAULT 0,
    UNIQUE (org_id, number)
) WITH (fillfactor = 85);

-- Phones choose the ids of child records, so each key includes the job or the organization:
-- an id that another organization uses is neither a conflict nor observable.

CREATE TABLE field_values (
    job_id uuid NOT NULL REFERENCES jobs,
    field_key text NOT NULL,
    value text,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, field_key)
) WITH (fillfactor = 85);

CREATE TABLE progress_reports (
    job_id uuid NOT NULL REFERENCES jobs,
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES workers,
    note text NOT NULL,
    status_from text NOT NULL,
    status_to text,
    lat double precision,
    lng double precision,
    is_applied boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    -- Orders reports that have the same created_at.
    arrival_order bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (job_id, id)
);

CREATE TABLE photos (
    job_id uuid NOT NULL REFERENCES jobs,
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES workers,
    caption text,
    taken_at timestamptz NOT NULL,
    -- NULL until the upload arrives.
    file_key text,
    content_type text,
    is_deleted boolean NOT NULL DEFAULT false,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (job_id, id)
);

CREATE TABLE signatures (
    job_id uuid NOT NULL REFERENCES jobs,
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES workers,
    signer_name text NOT NULL,
    signed_at timestamptz NOT NULL,
    file_key text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (job_id, id)
);
