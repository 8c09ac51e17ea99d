// However short a line is, it takes the room of about this many characters.
const LINE_LENGTH = 40;

/** The first `most` characters or so of readBlocks' result, cut at a word. */
export function openingOf(blocks, most) {
  const opening = [];
  let room = most;
  for (const block of blocks) {
    const spans = [];
    const roomBefore = room;
    for (const span of block.spans ?? []) {
      if (span.text.length > room) {
        const words = span.text
          .slice(0, room + 1)
          .replace(/\s+\S*$|[\uD800-\uDBFF]$/, '');
        return [
          ...opening,
          {...block, spans: [...spans, {...span, text: `${words}…`}]},
        ];
      }
      spans.push(span);
      room -= span.text.length;
    }
    opening.push(block);
    room = Math.min(room, roomBefore - LINE_LENGTH);
    if (room < LINE_LENGTH) {
      break;
    }
  }
  return opening;
}
