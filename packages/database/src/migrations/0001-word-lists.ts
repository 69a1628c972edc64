// Ids are row ids, so an insert appends to each B-tree and needs no separate primary key index.
// AUTOINCREMENT never reuses one, so a deleted item can be restored under its id. Repositories
// expose ids as strings. Times are Unix milliseconds.
export const WORD_LISTS_MIGRATION = `
  CREATE TABLE word_lists (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    prompt_lang TEXT NOT NULL,
    answer_lang TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('own', 'imported', 'example', 'classTest', 'merged')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    list_id INTEGER NOT NULL REFERENCES word_lists (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    prompt TEXT NOT NULL CHECK (length(prompt) BETWEEN 1 AND 200),
    answer TEXT NOT NULL CHECK (length(answer) BETWEEN 1 AND 200),
    -- Both sides after foldForSearch, because SQLite folds the case of ASCII letters only.
    search_text TEXT NOT NULL,
    -- Null where the languages of the list apply.
    prompt_lang TEXT,
    answer_lang TEXT,
    owed_count INTEGER NOT NULL CHECK (owed_count >= 0),
    total_miss_count INTEGER NOT NULL CHECK (total_miss_count >= 0),
    last_run_started_at INTEGER,
    CHECK ((prompt_lang IS NULL) = (answer_lang IS NULL))
  ) STRICT;

  CREATE INDEX items_by_list ON items (list_id, sort_order);
  CREATE INDEX owed_items_by_list ON items (list_id, owed_count) WHERE owed_count > 0;

  CREATE TABLE practice_sessions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    list_id INTEGER NOT NULL REFERENCES word_lists (id) ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (mode IN ('all', 'mistakes')),
    started_at INTEGER NOT NULL,
    last_answered_at INTEGER NOT NULL,
    correct_count INTEGER NOT NULL CHECK (correct_count >= 0),
    wrong_count INTEGER NOT NULL CHECK (wrong_count >= 0),
    UNIQUE (list_id, started_at)
  ) STRICT;

  CREATE INDEX practice_sessions_by_list ON practice_sessions (list_id, last_answered_at);

  -- Inserting into this view updates the item and the session in one atomic statement. Feedback
  -- waits for the write, and an explicit transaction would need three times the native calls.
  CREATE VIEW practice_answers
    (item_id, owed_count, total_miss_count, is_correct, list_id, mode, started_at, answered_at)
  AS SELECT NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL WHERE FALSE;

  CREATE TRIGGER record_practice_answer INSTEAD OF INSERT ON practice_answers BEGIN
    UPDATE items SET
      owed_count = NEW.owed_count,
      total_miss_count = NEW.total_miss_count,
      last_run_started_at = iif(NEW.mode = 'all', NEW.started_at, last_run_started_at)
    WHERE id = NEW.item_id;

    INSERT INTO practice_sessions
      (list_id, mode, started_at, last_answered_at, correct_count, wrong_count)
    VALUES
      (NEW.list_id, NEW.mode, NEW.started_at, NEW.answered_at, NEW.is_correct, NOT NEW.is_correct)
    ON CONFLICT (list_id, started_at) DO UPDATE SET
      last_answered_at = excluded.last_answered_at,
      correct_count = correct_count + excluded.correct_count,
      wrong_count = wrong_count + excluded.wrong_count;
  END;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ignore_case INTEGER NOT NULL CHECK (ignore_case IN (0, 1)),
    ignore_accents INTEGER NOT NULL CHECK (ignore_accents IN (0, 1)),
    trim_punctuation INTEGER NOT NULL CHECK (trim_punctuation IN (0, 1)),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark'))
  ) STRICT;
`
