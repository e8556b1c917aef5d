-- Every prefix of every word, up to 12 characters. Matching whole terms lets GIN skip through a frequent one,
-- which it cannot do for a prefix query.
CREATE FUNCTION build_prefix_terms(input text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT DISTINCT left(word, prefix_length)
    FROM unnest(split_search_words(input)) AS word, generate_series(1, least(length(word), 12)) AS prefix_length
);

-- Numbers consecutive periods of 30 days.
CREATE FUNCTION get_search_period(issued_at timestamptz) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ((issued_at AT TIME ZONE 'UTC')::date - DATE '1900-01-01') / 30;

CREATE TABLE documents (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    job_id uuid NOT NULL REFERENCES jobs,
    author_id uuid NOT NULL REFERENCES workers,
    kind text NOT NULL CHECK (kind IN ('quote', 'invoice')),
    -- Byte order lets the unique index find a number together with its suffixed corrections.
    number text COLLATE "C",
    original_number text,
    state text NOT NULL CHECK (state IN ('draft', 'issued', 'converted')),
    currency text NOT NULL,
    subtotal bigint NOT NULL,
    tax bigint NOT NULL,
    total bigint NOT NULL,
    issued_at timestamptz,
    source_quote_id uuid,
    -- DocumentIssuer and DocumentCustomer as they were at issue.
    issuer jsonb,
    customer jsonb,
    recipient_email text,
    email_state text CHECK (email_state IN ('queued', 'sent', 'failed')),
    payment_state text CHECK (payment_state IN ('unpaid', 'paid', 'void')),
    needs_review boolean NOT NULL DEFAULT false,
    is_deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    -- Identifies the latest email, whose outcome email_state reports.
    email_id uuid,
    -- A corrected number starts with the original one, so it has the terms of both.
    -- A document also has one term for its organization and period, so a search can read one period at a time.
    search_terms text[] GENERATED ALWAYS AS (
        build_prefix_terms(number || ' ' || coalesce(customer ->> 'name', ''))
            || (org_id::text || '/' || get_search_period(issued_at)::text)
    ) STORED,
    PRIMARY KEY (org_id, id),
    CONSTRAINT documents_number_key UNIQUE (org_id, number)
);
CREATE INDEX documents_job_id_idx ON documents (job_id);
CREATE INDEX documents_original_number_idx ON documents (org_id, original_number) WHERE original_number IS NOT NULL;
-- One index for each filter of the dispatcher's list, so that a page reads only its own rows.
CREATE INDEX documents_issued_idx ON documents (org_id, issued_at, id) WHERE issued_at IS NOT NULL;
CREATE INDEX documents_kind_idx ON documents (org_id, kind, issued_at, id) WHERE issued_at IS NOT NULL;
CREATE INDEX documents_payment_idx ON documents (org_id, payment_state, issued_at, id) WHERE payment_state IS NOT NULL;
-- A search probes the index once for each period, and each probe would scan a pending list.
CREATE INDEX documents_search_idx ON documents USING gin (search_terms) WITH (fastupdate = off);

CREATE TABLE line_items (
    org_id uuid NOT NULL,
    document_id uuid NOT NULL,
    position integer NOT NULL,
    id uuid NOT NULL,
    description text NOT NULL,
    quantity numeric(8, 3) NOT NULL,
    unit_price_cents bigint NOT NULL,
    tax_rate_pct numeric(6, 3) NOT NULL,
    PRIMARY KEY (org_id, document_id, position),
    FOREIGN KEY (org_id, document_id) REFERENCES documents ON DELETE CASCADE
);

-- The sum of the unpaid invoices. Triggers maintain it, so reading it does not depend on their number.
CREATE TABLE outstanding_totals (
    org_id uuid NOT NULL REFERENCES organizations,
    currency text NOT NULL,
    total numeric NOT NULL,
    invoice_count integer NOT NULL,
    PRIMARY KEY (org_id, currency)
) WITH (fillfactor = 50);

-- The trigger's argument is 1 if changed_rows holds new row versions, and -1 if it holds old ones.
CREATE FUNCTION adjust_outstanding_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    direction integer := TG_ARGV[0];
BEGIN
    INSERT INTO outstanding_totals AS stored
    SELECT org_id, currency, direction * sum(total), direction * count(*)
    FROM changed_rows WHERE payment_state = 'unpaid' GROUP BY org_id, currency
    ON CONFLICT (org_id, currency) DO UPDATE
    SET total = stored.total + excluded.total, invoice_count = stored.invoice_count + excluded.invoice_count;
    RETURN NULL;
END;
$$;

CREATE TRIGGER documents_insert_outstanding AFTER INSERT ON documents
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION adjust_outstanding_totals(1);
CREATE TRIGGER documents_update_new_outstanding AFTER UPDATE ON documents
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION adjust_outstanding_totals(1);
CREATE TRIGGER documents_update_old_outstanding AFTER UPDATE ON documents
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION adjust_outstanding_totals('-1');
CREATE TRIGGER documents_delete_outstanding AFTER DELETE ON documents
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION adjust_outstanding_totals('-1');
