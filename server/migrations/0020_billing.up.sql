-- Byte order lets the unique index find a number together with its suffixed corrections.
ALTER TABLE documents ALTER COLUMN number TYPE text COLLATE "C";

-- Identifies the latest email, whose outcome email_state reports.
ALTER TABLE documents ADD COLUMN email_id uuid;

-- One index for each filter of the dispatcher's list, so that a page reads only its own rows.
CREATE INDEX documents_issued_idx ON documents (org_id, issued_at, id) WHERE issued_at IS NOT NULL;
CREATE INDEX documents_kind_idx ON documents (org_id, kind, issued_at, id) WHERE issued_at IS NOT NULL;
CREATE INDEX documents_payment_idx ON documents (org_id, payment_state, issued_at, id) WHERE payment_state IS NOT NULL;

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
