-- Up Migration

-- Set by the cleanup job once a record refers to the upload. When none does any longer, it is removed.
ALTER TABLE media ADD COLUMN was_referenced boolean NOT NULL DEFAULT false;
