/** In workflow order. */
export const JOB_STATUSES = ['open', 'in_progress', 'completed', 'paid', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const OPEN_JOB_STATUSES: readonly JobStatus[] = ['open', 'in_progress'];

export const PROJECT_STATUSES = ['active', 'closed'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const ENTRY_TYPES = ['income', 'expense', 'payment', 'material'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const COST_TYPES = ['expense', 'material'] as const;
export type CostType = (typeof COST_TYPES)[number];

export const DATE_FORMATS = ['system', 'DMY', 'MDY', 'YMD'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export const NUMBER_STYLES = ['system', 'comma_decimal', 'dot_decimal'] as const;
export type NumberStyle = (typeof NUMBER_STYLES)[number];
