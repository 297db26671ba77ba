export const IS_LONG_RUN = process.env.FAULT_RUNS !== undefined;

export function getRunCount(defaultCount) {
  return Number(process.env.FAULT_RUNS ?? defaultCount);
}

/** For the tests whose duration grows with FAULT_RUNS. */
export const TEST_OPTIONS = { timeout: 300_000 + getRunCount(0) * 3000 };
