const KILOBYTE = 1024;

/** How much one push or pull may carry. A page always holds at least one row. */
export const PAGING = {
  defaultBytes: 1024 * KILOBYTE,
  mostBytes: 2048 * KILOBYTE,
  // Room for the longest sermon with every character escaped as a surrogate pair.
  pushBodyBytes: 16 * 1024 * KILOBYTE,
  mostPushedRows: 10_000,
  mostSkippedRanges: 16,
};
