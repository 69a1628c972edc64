// The sending account is not here: it is one item in secure storage, so that its server and its
// password change atomically and no backup of this database contains either.
export const DELIVERIES_MIGRATION = `
  ALTER TABLE class_attempts ADD COLUMN failure_count INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE class_attempts ADD COLUMN next_retry_at INTEGER;
  ALTER TABLE class_attempts ADD COLUMN error_code TEXT;
  ALTER TABLE class_attempts ADD COLUMN handed_over_at INTEGER;
  ALTER TABLE class_attempts ADD COLUMN resend_revoked_at INTEGER;

  -- The account gets a new revision each time it is saved, which ends the pause.
  CREATE TABLE refused_logins (account_revision TEXT PRIMARY KEY) STRICT;
`
