// Tests and attempts are only read and written whole, so their lists are JSON columns. One UPDATE
// then stores an attempt's entire progress atomically. Attempts are never deleted: they hold unsent
// results and determine the next attempt_number.
export const CLASS_TESTS_MIGRATION = `
  CREATE TABLE class_tests (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    test_code TEXT NOT NULL,
    teacher_email TEXT NOT NULL,
    checksum TEXT NOT NULL,
    item_count INTEGER NOT NULL CHECK (item_count > 0),
    time_limit_min INTEGER CHECK (time_limit_min BETWEEN 1 AND 120),
    -- Set while the test is in the teacher's list of tests created on this device.
    created_at INTEGER,
    -- Set from an import until the next attempt starts.
    received_at INTEGER,
    class_test_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE class_attempts (
    id TEXT PRIMARY KEY,
    class_test_id TEXT NOT NULL REFERENCES class_tests (id),
    attempt_number INTEGER NOT NULL,
    student_name TEXT NOT NULL CHECK (length(student_name) BETWEEN 1 AND 60),
    state TEXT NOT NULL CHECK (state IN ('running', 'finished', 'queued', 'sent', 'failed')),
    started_at INTEGER NOT NULL,
    utc_offset_min INTEGER NOT NULL,
    finished_at INTEGER,
    mistake_list_id INTEGER REFERENCES word_lists (id) ON DELETE SET NULL,
    -- The item order, given answers, draft answer, deviations and timer.
    progress_json TEXT NOT NULL,
    -- The marked answers, score, duration and deviations.
    outcome_json TEXT,
    UNIQUE (class_test_id, attempt_number),
    CHECK ((state = 'running') = (finished_at IS NULL)),
    CHECK ((state = 'running') = (outcome_json IS NULL))
  ) STRICT;

  CREATE UNIQUE INDEX single_running_attempt ON class_attempts (state) WHERE state = 'running';
`
