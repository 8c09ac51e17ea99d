/**
 * The most that one step of an import holds in memory and writes in one
 * transaction. The screen gets its turn between steps.
 */
export const STEP = {count: 100, length: 2_000_000};
