import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { EntryFilter } from '../ledger/entries/filter';
import type { JobFilter } from '../ledger/jobs/list';
import type { GatedAction } from '../ledger/plan/rules';
import type { Day } from '../values/day';
import type { EntryType } from '../values/enums';
import type { Minor } from '../values/money';
import type { Period } from '../values/period';

export type TabParams = Record<'Dashboard' | 'Jobs' | 'Clients' | 'Search' | 'Settings', undefined>;

export type JobTab = 'entries' | 'notes' | 'photos';

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ClientDetail: { clientId: string };
  ClientEditor: { clientId?: string };
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string; clientId?: string };
  FilteredJobs: { filter: Omit<JobFilter, 'range'> };
  JobDetail: { jobId: string; tab?: JobTab };
  JobEditor: {
    jobId?: string;
    /** Prefills a new job from this one. */
    sourceJobId?: string;
    clientId?: string;
    projectId?: string;
    title?: string;
    /** Passes the new job's id back to the entry editor. */
    returnsToEntry?: boolean;
  };
  Entries: { filter: Omit<EntryFilter, 'range'>; period: Period };
  EntryEditor: {
    entryId?: string;
    jobId?: string;
    type?: EntryType;
    amountMinor?: Minor;
    createdJobId?: string;
  };
  NoteEditor: { jobId: string; noteId?: string };
  PhotoEditor: { jobId: string; photoId?: string };
  PhotoViewer: { jobId: string; photoId: string };
  WhoOwes: { asOf: Day | null };
  AdvancedSummary: { period: Period };
  JobSummary: { jobId: string };
  PeriodSummary: { period: Period };
  Statement: { jobId: string } | { clientId: string; period?: Period };
  Export: { period?: Period };
  BusinessDetails: undefined;
  Paywall: { blockedAction?: GatedAction };
  Backup: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
  Import: { kind?: 'clients' | 'entries' };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** Getters, because Metro's inline requires evaluate a module when its export is first read. */
export type ScreenRegistry = {
  [Name in keyof StackParams]?: () => ComponentType<ScreenProps<Name>>;
};

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
