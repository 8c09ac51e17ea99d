/**
 * Runs in the page. Lists the text that sticks out sideways from any box around
 * it, lies below the window with no way to scroll there, or has a short word broken over two lines.
 */
function listOverflow() {
  const SLACK = 1.5;

  // Word by word, because the space that ends a line may hang outside it.
  function wordBoxes(text, pattern) {
    const range = document.createRange();
    return [...text.data.matchAll(pattern)].map(({0: word, index}) => {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return [...range.getClientRects()];
    });
  }

  const ancestorsOf = ({parentElement: parent}) =>
    parent ? [parent, ...ancestorsOf(parent)] : [];

  function overflows(text) {
    const around = ancestorsOf(text);
    const styles = around.map((element) => getComputedStyle(element));
    if (
      !around[0].checkVisibility({visibilityProperty: true}) ||
      styles.some(({textOverflow}) => textOverflow === 'ellipsis')
    ) {
      return false;
    }
    const words = wordBoxes(text, /\S+/g).flat();
    const breaksShortWord = wordBoxes(text, /(?<!\S)[a-z]{2,8}(?!\S)/gi).some(
      (boxes) => boxes.length > 1,
    );
    const canScroll =
      getComputedStyle(document.body).overflowY !== 'hidden' ||
      styles.some(({overflowY}) => overflowY === 'auto');
    const sticksOutOf = ({left, right, width}) =>
      width > 0 &&
      words.some(
        (word) => word.left < left - SLACK || word.right > right + SLACK,
      );
    return (
      breaksShortWord ||
      around.some((element) => sticksOutOf(element.getBoundingClientRect())) ||
      (!canScroll && words.some(({bottom}) => bottom > innerHeight + SLACK))
    );
  }

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const found = [];
  while (texts.nextNode()) {
    if (overflows(texts.currentNode)) {
      found.push(texts.currentNode.data.slice(0, 60));
    }
  }
  return found;
}

export const findOverflow = (page) => page.evaluate(listOverflow);
