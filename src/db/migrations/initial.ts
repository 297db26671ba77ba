// Plain SQL, because drizzle-kit generates neither STRICT tables nor triggers.
// A released migration is immutable, so this file imports no constants.

// `sequence` aliases the rowid: it survives VACUUM and orders records created in the same instant.
const RECORD_COLUMNS = `
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL`;

const TOTAL_COLUMNS = `
  income_minor INTEGER NOT NULL DEFAULT 0,
  expense_minor INTEGER NOT NULL DEFAULT 0,
  payment_minor INTEGER NOT NULL DEFAULT 0,
  material_minor INTEGER NOT NULL DEFAULT 0,
  entry_count INTEGER NOT NULL DEFAULT 0`;

const defineDay = (column: string) =>
  `${column} TEXT CHECK (${column} IS date(${column}, '+0 days'))`;

const defineAmount = (column: string, minimum: number) =>
  `${column} INTEGER CHECK (${column} BETWEEN ${minimum} AND 10000000000000)`;

const ENTRY_DATE_ASSIGNMENTS = {
  NEW: `first_entry_date = iif(first_entry_date < NEW.date, first_entry_date, NEW.date),
    last_entry_date = iif(last_entry_date > NEW.date, last_entry_date, NEW.date)`,
  OLD: `first_entry_date = (SELECT min(date) FROM entries WHERE job_id = OLD.job_id),
    last_entry_date = (SELECT max(date) FROM entries WHERE job_id = OLD.job_id)`,
};

function buildTotalsUpdate(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  const assignments = ['income', 'expense', 'payment', 'material']
    .map(
      (type) =>
        `${type}_minor = ${type}_minor ${operator} (${row}.type = '${type}') * ${row}.signed_minor`,
    )
    .concat(`entry_count = entry_count ${operator} 1`)
    .join(', ');
  return `
    UPDATE jobs SET ${assignments}, ${ENTRY_DATE_ASSIGNMENTS[row]} WHERE id = ${row}.job_id;
    UPDATE daily_totals SET ${assignments} WHERE date = ${row}.date;`;
}

const ADD_NEW_ENTRY = `
  INSERT INTO daily_totals (date) VALUES (NEW.date) ON CONFLICT DO NOTHING;
  ${buildTotalsUpdate('NEW', '+')}`;

const SUBTRACT_OLD_ENTRY = `
  ${buildTotalsUpdate('OLD', '-')}
  DELETE FROM daily_totals WHERE date = OLD.date AND entry_count = 0;`;

export const initialStatements = [
  `CREATE TABLE clients (${RECORD_COLUMNS},
    updated_at TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    name_rank INTEGER,
    search_text TEXT NOT NULL,
    company TEXT,
    phone TEXT,
    email TEXT,
    address TEXT,
    notes TEXT
  ) STRICT`,
  `CREATE INDEX clients_by_name ON clients (name_rank, search_text)`,

  `CREATE TABLE projects (${RECORD_COLUMNS},
    updated_at TEXT NOT NULL,
    client_id TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    name_rank INTEGER,
    search_text TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'closed')),
    notes TEXT
  ) STRICT`,
  `CREATE INDEX projects_by_client ON projects (client_id)`,
  `CREATE INDEX projects_by_name ON projects (name_rank, search_text)`,

  `CREATE TABLE jobs (${RECORD_COLUMNS},
    updated_at TEXT NOT NULL,
    client_id TEXT NOT NULL REFERENCES clients (id) ON DELETE RESTRICT,
    project_id TEXT REFERENCES projects (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 160),
    status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'completed', 'paid', 'cancelled')),
    ${defineDay('created_date')} NOT NULL,
    ${defineDay('start_date')},
    ${defineDay('due_date')},
    ${defineAmount('quoted_amount_minor', 0)},
    completed_at TEXT,
    first_entry_date TEXT,
    last_entry_date TEXT,
    ${TOTAL_COLUMNS},
    search_text TEXT NOT NULL,
    description TEXT,
    site_address TEXT,
    balance_minor INTEGER NOT NULL AS (income_minor - payment_minor),
    span_start TEXT NOT NULL AS (coalesce(start_date, due_date, created_date)),
    span_end TEXT NOT NULL AS (coalesce(due_date, start_date, created_date)),
    status_rank INTEGER NOT NULL AS (CASE status
      WHEN 'open' THEN 0 WHEN 'in_progress' THEN 1 WHEN 'completed' THEN 2 WHEN 'paid' THEN 3
      ELSE 4 END),
    CHECK (due_date >= start_date)
  ) STRICT`,
  `CREATE INDEX jobs_by_client ON jobs (client_id, status)`,
  `CREATE INDEX jobs_by_project ON jobs (project_id)`,
  `CREATE INDEX jobs_by_date ON jobs (span_start)`,
  `CREATE INDEX jobs_by_balance ON jobs (balance_minor)`,
  `CREATE INDEX unsettled_jobs_by_client
    ON jobs (client_id, balance_minor, first_entry_date, last_entry_date) WHERE balance_minor <> 0`,
  `CREATE INDEX jobs_by_status_rank ON jobs (status_rank, span_start DESC, sequence DESC)`,
  `CREATE INDEX jobs_by_status ON jobs (status, quoted_amount_minor)`,

  `CREATE TABLE entries (${RECORD_COLUMNS},
    updated_at TEXT NOT NULL,
    job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense', 'payment', 'material')),
    ${defineAmount('amount_minor', 1)} NOT NULL,
    is_refund INTEGER NOT NULL CHECK (is_refund IN (0, 1)),
    signed_minor INTEGER NOT NULL AS (iif(is_refund, -amount_minor, amount_minor)) STORED,
    ${defineDay('date')} NOT NULL,
    category TEXT,
    quantity_milli INTEGER CHECK (quantity_milli > 0),
    ${defineAmount('unit_cost_minor', 1)},
    search_text TEXT NOT NULL,
    description TEXT,
    reference TEXT,
    CHECK ((quantity_milli IS NULL) = (unit_cost_minor IS NULL)),
    CHECK (type <> 'material' OR quantity_milli IS NOT NULL),
    CHECK (type <> 'payment' OR quantity_milli IS NULL)
  ) STRICT`,
  `CREATE INDEX entries_by_job ON entries (job_id, date, sequence, type, signed_minor)`,
  `CREATE INDEX balance_entries_by_job
    ON entries (job_id, date, type, signed_minor) WHERE type IN ('income', 'payment')`,
  `CREATE INDEX entries_by_date ON entries (date, sequence, type, search_text)`,
  `CREATE INDEX entries_by_category ON entries (category, type, date, signed_minor)`,

  `CREATE TABLE daily_totals (date TEXT PRIMARY KEY, ${TOTAL_COLUMNS}) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER entries_after_insert AFTER INSERT ON entries BEGIN ${ADD_NEW_ENTRY} END`,
  `CREATE TRIGGER entries_after_delete AFTER DELETE ON entries BEGIN ${SUBTRACT_OLD_ENTRY} END`,
  `CREATE TRIGGER entries_after_update
    AFTER UPDATE OF job_id, type, amount_minor, is_refund, date ON entries
    BEGIN ${SUBTRACT_OLD_ENTRY} ${ADD_NEW_ENTRY} END`,

  `CREATE TABLE notes (${RECORD_COLUMNS},
    updated_at TEXT NOT NULL,
    job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 10000)
  ) STRICT`,
  `CREATE INDEX notes_by_job ON notes (job_id)`,
  // Half the size of the table, so that a search of a large ledger fits in the page cache.
  `CREATE INDEX notes_by_sequence ON notes (sequence, search_text)`,

  `CREATE TABLE photo_refs (${RECORD_COLUMNS},
    job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    entry_id TEXT REFERENCES entries (id) ON DELETE SET NULL,
    file_path TEXT UNIQUE CHECK (file_path NOT GLOB '*[^0-9A-Za-z._-]*' AND file_path GLOB '[^.]*'),
    search_text TEXT NOT NULL,
    caption TEXT,
    reference_label TEXT,
    ${defineDay('taken_at')},
    CHECK (coalesce(file_path, caption, reference_label) IS NOT NULL)
  ) STRICT`,
  `CREATE INDEX photo_refs_by_job ON photo_refs (job_id)`,
  `CREATE INDEX photo_refs_by_entry ON photo_refs (entry_id)`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL DEFAULT 'system',
    currency_code TEXT NOT NULL DEFAULT 'USD' CHECK (currency_code GLOB '[A-Z][A-Z][A-Z]'),
    minor_digits INTEGER NOT NULL DEFAULT 2 CHECK (minor_digits BETWEEN 0 AND 4),
    date_format TEXT NOT NULL DEFAULT 'system'
      CHECK (date_format IN ('system', 'DMY', 'MDY', 'YMD')),
    number_style TEXT NOT NULL DEFAULT 'system'
      CHECK (number_style IN ('system', 'comma_decimal', 'dot_decimal')),
    financial_year_start TEXT NOT NULL DEFAULT '01-01'
      CHECK ('2001-' || financial_year_start IS date('2001-' || financial_year_start, '+0 days')),
    business_name TEXT,
    business_contact TEXT,
    payment_details TEXT,
    onboarded INTEGER NOT NULL DEFAULT 0 CHECK (onboarded IN (0, 1))
  ) STRICT`,
  `INSERT INTO settings (id) VALUES (1)`,

  `CREATE TABLE entitlement_cache (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL DEFAULT 0 CHECK (is_pro IN (0, 1)),
    product_id TEXT,
    expires_at TEXT,
    last_checked_at TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.000Z'
  ) STRICT`,
  `INSERT INTO entitlement_cache (id) VALUES (1)`,

  `CREATE TABLE ledger_metadata (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    collation_locale TEXT NOT NULL DEFAULT 'en',
    last_backup_at TEXT,
    first_change_since_backup_at TEXT,
    backup_reminder_dismissed_at TEXT
  ) STRICT`,
  `INSERT INTO ledger_metadata (id) VALUES (1)`,
];
