import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { phoneFiles } from '../../phone/files';
import {
  INITIAL_STORE_STATE,
  type StoreState,
  type StoreStateStorage,
} from '../purchases/storeState';

const STATE_PATH = `${DocumentDirectoryPath}/local-store.json`;

async function readState(): Promise<StoreState> {
  if (!(await phoneFiles.exists(STATE_PATH))) return INITIAL_STORE_STATE;
  return JSON.parse(await phoneFiles.readText(STATE_PATH)) as StoreState;
}

async function updateState(changes: Partial<StoreState>): Promise<void> {
  await phoneFiles.writeText(STATE_PATH, JSON.stringify({ ...(await readState()), ...changes }));
}

export const storeStateFile: StoreStateStorage = { readState, updateState };
