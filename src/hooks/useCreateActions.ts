import { useStackNavigation, type StackParams } from '../navigation/routes';
import { useGate } from './useGate';

/** Opens the editors of records that count against the free limits. */
export function useCreateActions() {
  const navigation = useStackNavigation();
  const runGated = useGate();
  return {
    openNewJob: (params: StackParams['JobEditor'] = {}) =>
      runGated('job', () => navigation.navigate('JobEditor', params)),
    openNewEntry: (params: StackParams['EntryEditor'] = {}) =>
      runGated('entry', () => navigation.navigate('EntryEditor', params)),
  };
}
