-- No index here uses status, version or updated_at, so every update by a phone stays heap-only until the job closes.
CREATE INDEX jobs_schedule_idx ON jobs (org_id, scheduled_start, id);
CREATE INDEX jobs_assignee_schedule_idx ON jobs (assignee_id, scheduled_start, id) WHERE assignee_id IS NOT NULL;
CREATE INDEX jobs_active_schedule_idx ON jobs (org_id, scheduled_start, id) WHERE closed_at IS NULL;
CREATE INDEX jobs_uncompleted_schedule_idx ON jobs (org_id, scheduled_start, id) WHERE completed_at IS NULL;
CREATE INDEX jobs_unassigned_schedule_idx ON jobs (org_id, scheduled_start, id) WHERE assignee_id IS NULL;
CREATE INDEX jobs_unassigned_active_idx ON jobs (org_id, scheduled_start, id)
    WHERE assignee_id IS NULL AND closed_at IS NULL;
CREATE INDEX jobs_unassigned_created_at_idx ON jobs (org_id, created_at) WHERE assignee_id IS NULL;

-- Identifies each imported row, so that it is still a duplicate after its job was edited or rescheduled.
CREATE TABLE job_import_keys (
    org_id uuid NOT NULL,
    key bytea NOT NULL,
    PRIMARY KEY (org_id, key)
);
