-- Splits text into lower-case words without accents or apostrophes. Stored jobs and queries both use it.
-- A word is truncated to 100 characters, because its decomposition can exceed the 2,047 bytes of a lexeme.
CREATE FUNCTION split_search_words(input text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT left(word, 100) FROM unnest(regexp_split_to_array(
        regexp_replace(lower(normalize(input, NFD)), '[\u0300-\u036f''\u2019]', '', 'g'),
        '[\u0001-/:-@[-`{-\u00bf\u1680\u2000-\u206f\u3000]+'
    )) AS word WHERE word <> ''
);

-- A phone number is also stored as its digits and their endings, which match with or without a country or area code.
CREATE FUNCTION build_job_search_terms(job jobs) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    phone_digits text := regexp_replace(job.contact_phone, '[^0-9]', '', 'g');
BEGIN
    RETURN array_to_tsvector(split_search_words(concat_ws(
        ' ', substring(job.number FROM '[0-9]+'), job.customer_name, job.address, job.town, job.postcode,
        replace(job.postcode, ' ', ''), job.contact_phone, phone_digits, right(phone_digits, 9), right(phone_digits, 7)
    )));
END;
$$;

-- Apart from jobs, so that the GIN index is not written when a job closes. id is the job's.
CREATE TABLE job_search (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    assignee_id uuid,
    scheduled_start timestamptz NOT NULL,
    terms tsvector NOT NULL
);
CREATE INDEX job_search_schedule_idx ON job_search (org_id, scheduled_start, id);
-- Every query scans the pending list, and one writer merges it, so it is kept short.
CREATE INDEX job_search_terms_idx ON job_search USING gin (terms) WITH (gin_pending_list_limit = 256);

CREATE FUNCTION store_job_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO job_search (id, org_id, assignee_id, scheduled_start, terms)
    VALUES (NEW.id, NEW.org_id, NEW.assignee_id, NEW.scheduled_start, build_job_search_terms(NEW))
    ON CONFLICT (id) DO UPDATE
    SET assignee_id = excluded.assignee_id, scheduled_start = excluded.scheduled_start, terms = excluded.terms;
    RETURN NULL;
END;
$$;

CREATE TRIGGER jobs_insert_search AFTER INSERT ON jobs FOR EACH ROW EXECUTE FUNCTION store_job_search();
CREATE TRIGGER jobs_update_search
    AFTER UPDATE OF customer_name, address, town, postcode, contact_phone, assignee_id, scheduled_start ON jobs FOR EACH ROW
    WHEN (
        (OLD.customer_name, OLD.address, OLD.town, OLD.postcode, OLD.contact_phone, OLD.assignee_id, OLD.scheduled_start)
        IS DISTINCT FROM
        (NEW.customer_name, NEW.address, NEW.town, NEW.postcode, NEW.contact_phone, NEW.assignee_id, NEW.scheduled_start)
    )
    EXECUTE FUNCTION store_job_search();
