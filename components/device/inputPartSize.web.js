/** A browser's text area copes with the longest manuscript in one piece. */
export const INPUT_PART_SIZE = Infinity;
