/**
 * The most that one step of an import holds in memory and writes in one
 * transaction. The screen gets its turn between steps.
 */
export const STEP = {count: 50, length: 1_000_000};
