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

-- A corrected number starts with the original one, so it has the terms of both.
-- Besides its words, a document has one term for its organization and period, so a search can read one period at a time.
ALTER TABLE documents ADD COLUMN search_terms text[] GENERATED ALWAYS AS (
    build_prefix_terms(number || ' ' || coalesce(customer ->> 'name', ''))
        || (org_id::text || '/' || get_search_period(issued_at)::text)
) STORED;

-- A search probes the index once for each period, and each probe would scan a pending list.
CREATE INDEX documents_search_idx ON documents USING gin (search_terms) WITH (fastupdate = off);
