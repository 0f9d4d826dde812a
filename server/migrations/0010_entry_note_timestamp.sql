-- Up Migration

-- Null until the first update of the note. That update applies even when it is older than
-- the entry, as it is when two phones added the same ref.
ALTER TABLE list_entries ADD COLUMN note_updated_at timestamptz;
