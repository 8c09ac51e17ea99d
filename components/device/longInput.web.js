/** A browser's text area copes with the longest manuscript in one piece. */
export const INPUT_PART_SIZE = Infinity;

const keepFromDocument = (event) => event.stopPropagation();

/**
 * A ref for a long input. react-native-web reads the page's selection whenever
 * the caret moves, which walks the whole text at each keystroke.
 */
export function longInputRef(textArea) {
  textArea?.addEventListener('selectionchange', keepFromDocument);
}
