import { sql } from 'drizzle-orm';
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ProductId } from '../ports/purchases';
import type { Day } from '../values/day';
import {
  DATE_FORMATS,
  ENTRY_TYPES,
  JOB_STATUSES,
  NUMBER_STYLES,
  PROJECT_STATUSES,
} from '../values/enums';
import { toMinor, ZERO_MINOR, type Minor } from '../values/money';

// Column types for queries. Constraints, indexes and generated expressions are in migrations/.

const minor = customType<{ data: Minor; driverData: number }>({
  dataType: () => 'integer',
  fromDriver: toMinor,
});
const day = (name: string) => text(name).$type<Day>();
const boolean = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const DEFINED_IN_MIGRATION = sql``;

const defineRecordColumns = () => ({
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull(),
  createdAt: text('created_at').notNull(),
  searchText: text('search_text').notNull(),
});

const defineEditableRecordColumns = () => ({
  ...defineRecordColumns(),
  updatedAt: text('updated_at').notNull(),
});

/** Maintained by the triggers on entries. Application code never updates these. */
const defineTotalColumns = () => ({
  incomeMinor: minor('income_minor').notNull().default(ZERO_MINOR),
  expenseMinor: minor('expense_minor').notNull().default(ZERO_MINOR),
  paymentMinor: minor('payment_minor').notNull().default(ZERO_MINOR),
  materialMinor: minor('material_minor').notNull().default(ZERO_MINOR),
  entryCount: integer('entry_count').notNull().default(0),
});

export const clients = sqliteTable('clients', {
  ...defineEditableRecordColumns(),
  name: text('name').notNull(),
  nameRank: integer('name_rank'),
  company: text('company'),
  phone: text('phone'),
  email: text('email'),
  address: text('address'),
  notes: text('notes'),
});

export const projects = sqliteTable('projects', {
  ...defineEditableRecordColumns(),
  clientId: text('client_id').notNull(),
  name: text('name').notNull(),
  nameRank: integer('name_rank'),
  status: text('status', { enum: PROJECT_STATUSES }).notNull(),
  notes: text('notes'),
});

export const jobs = sqliteTable('jobs', {
  ...defineEditableRecordColumns(),
  ...defineTotalColumns(),
  clientId: text('client_id').notNull(),
  projectId: text('project_id'),
  title: text('title').notNull(),
  description: text('description'),
  siteAddress: text('site_address'),
  status: text('status', { enum: JOB_STATUSES }).notNull(),
  /** The local day of creation; createdAt is UTC and can fall on another day. */
  createdDate: day('created_date').notNull(),
  startDate: day('start_date'),
  dueDate: day('due_date'),
  quotedAmountMinor: minor('quoted_amount_minor'),
  completedAt: text('completed_at'),
  /** The dates of the job's earliest and latest entries, maintained by the triggers on entries. */
  firstEntryDate: day('first_entry_date'),
  lastEntryDate: day('last_entry_date'),
  balanceMinor: minor('balance_minor').notNull().generatedAlwaysAs(DEFINED_IN_MIGRATION),
  spanStart: day('span_start').notNull().generatedAlwaysAs(DEFINED_IN_MIGRATION),
  spanEnd: day('span_end').notNull().generatedAlwaysAs(DEFINED_IN_MIGRATION),
  statusRank: integer('status_rank').notNull().generatedAlwaysAs(DEFINED_IN_MIGRATION),
});

export const entries = sqliteTable('entries', {
  ...defineEditableRecordColumns(),
  jobId: text('job_id').notNull(),
  type: text('type', { enum: ENTRY_TYPES }).notNull(),
  amountMinor: minor('amount_minor').notNull(),
  isRefund: boolean('is_refund'),
  /** amountMinor, negated for a refund. Every total sums this column. */
  signedMinor: minor('signed_minor').notNull().generatedAlwaysAs(DEFINED_IN_MIGRATION),
  date: day('date').notNull(),
  description: text('description'),
  category: text('category'),
  reference: text('reference'),
  /** Units on a material; hours on income or an expense. */
  quantityMilli: integer('quantity_milli'),
  unitCostMinor: minor('unit_cost_minor'),
});

export const dailyTotals = sqliteTable('daily_totals', {
  date: day('date').primaryKey(),
  ...defineTotalColumns(),
});

export const notes = sqliteTable('notes', {
  ...defineEditableRecordColumns(),
  jobId: text('job_id').notNull(),
  body: text('body').notNull(),
});

export const photoRefs = sqliteTable('photo_refs', {
  ...defineRecordColumns(),
  jobId: text('job_id').notNull(),
  /** Set when the photo is an entry's receipt. */
  entryId: text('entry_id'),
  /** A name within the photo directory: the iOS container path changes on every update. */
  filePath: text('file_path'),
  caption: text('caption'),
  referenceLabel: text('reference_label'),
  takenAt: day('taken_at'),
});

export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  language: text('language').notNull(),
  currencyCode: text('currency_code').notNull(),
  minorDigits: integer('minor_digits').notNull(),
  dateFormat: text('date_format', { enum: DATE_FORMATS }).notNull(),
  numberStyle: text('number_style', { enum: NUMBER_STYLES }).notNull(),
  /** MM-DD. */
  financialYearStart: text('financial_year_start').notNull(),
  businessName: text('business_name'),
  businessContact: text('business_contact'),
  paymentDetails: text('payment_details'),
  onboarded: boolean('onboarded'),
});

export const entitlementCache = sqliteTable('entitlement_cache', {
  id: integer('id').primaryKey(),
  isPro: boolean('is_pro'),
  productId: text('product_id').$type<ProductId>(),
  expiresAt: text('expires_at'),
  lastCheckedAt: text('last_checked_at').notNull(),
});

export const ledgerMetadata = sqliteTable('ledger_metadata', {
  id: integer('id').primaryKey(),
  /** The locale that the name_rank columns were computed for. */
  collationLocale: text('collation_locale').notNull(),
  lastBackupAt: text('last_backup_at'),
  firstChangeSinceBackupAt: text('first_change_since_backup_at'),
  backupReminderDismissedAt: text('backup_reminder_dismissed_at'),
});
