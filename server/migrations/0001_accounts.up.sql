CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    country text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    default_tax_rate_pct numeric(6, 3) NOT NULL DEFAULT 0,
    address text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    tax_id text NOT NULL DEFAULT '',
    payment_terms text NOT NULL DEFAULT '',
    footer text NOT NULL DEFAULT '',
    signature_required_default boolean NOT NULL DEFAULT false,
    -- Increases with every change to the settings, the field definitions or the price list.
    data_version bigint NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Every account, dispatchers included.
CREATE TABLE workers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- Normalized: trimmed and lower case.
    username text NOT NULL CONSTRAINT workers_username_key UNIQUE,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('worker', 'dispatcher')),
    password_hash text NOT NULL,
    short_id text NOT NULL,
    sharing_location boolean NOT NULL DEFAULT false,
    is_active boolean NOT NULL DEFAULT true,
    -- The highest sequence in the numbers of the documents that the worker has issued.
    quote_sequence integer NOT NULL DEFAULT 0,
    invoice_sequence integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    sharing_changed_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT workers_short_id_key UNIQUE (org_id, short_id)
);

-- An access token names its session, so deleting the row revokes the access token too.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    worker_id uuid NOT NULL REFERENCES workers,
    kind text NOT NULL CHECK (kind IN ('bearer', 'cookie')),
    -- SHA-256 of the refresh token or the cookie value.
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_worker_id_idx ON sessions (worker_id);

CREATE TABLE sign_in_failures (
    -- SHA-256 of the username and the client address.
    key_hash bytea PRIMARY KEY,
    failure_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_failures_expires_at_idx ON sign_in_failures (expires_at);

CREATE TABLE field_definitions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    key text NOT NULL,
    label text NOT NULL,
    type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'picklist', 'checkbox')),
    options text[] NOT NULL DEFAULT '{}',
    required boolean NOT NULL DEFAULT false,
    max_length integer,
    position integer NOT NULL DEFAULT 0,
    is_archived boolean NOT NULL DEFAULT false,
    CONSTRAINT field_definitions_key_key UNIQUE (org_id, key)
);

CREATE TABLE price_list_items (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    description text NOT NULL,
    unit_price_cents bigint NOT NULL,
    -- NULL means the organization's default rate.
    tax_rate_pct numeric(6, 3)
);
CREATE INDEX price_list_items_org_id_idx ON price_list_items (org_id);
