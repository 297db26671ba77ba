import { initialStatements } from './initial';

export interface Migration {
  /** drizzle requires the form YYYYMMDDHHMMSS_name. */
  name: string;
  statements: string[];
}

/** Append only. A database's user_version is the number of migrations applied to it. */
export const MIGRATIONS: Migration[] = [
  { name: '20270108000000_initial', statements: initialStatements },
];
