/**
 * A native TextInput copies and lays out all of its text at each keystroke, so a
 * manuscript over twice this length (an hour's speaking) is edited in parts.
 */
export const INPUT_PART_SIZE = 25_000;

/** A ref for a long input. Only a browser has anything to do with it. */
export function longInputRef() {}
