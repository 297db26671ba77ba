export const IS_LONG_RUN = process.env.FAULT_RUNS !== undefined;

export function getRunCount(defaultCount) {
  return Number(process.env.FAULT_RUNS ?? defaultCount);
}

/** Options for a test whose duration grows with `runCount`. */
export function getTestOptions(runCount) {
  return { timeout: 120_000 + runCount * 3000 };
}
