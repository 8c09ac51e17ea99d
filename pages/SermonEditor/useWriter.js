import {useEffect, useRef, useState} from 'react';
import {formatEdit} from '../../logic/manuscript/format.js';
import {cutPart} from '../../logic/manuscript/sections.js';

const shifted = ({start, end}, by) => ({start: start + by, end: end + by});

/** The part of the manuscript that the input holds, and what the tools do to it. */
export function useWriter(manuscript, partSize) {
  const input = useRef(null);
  const cutAt = (offset) => cutPart(manuscript.read(), partSize, offset);
  const [part, setPart] = useState(() => ({...cutAt(0), visit: 0}));
  const partStart = part.before.length;
  const partEnd = () => manuscript.read().length - part.after.length;
  const showPartAt = (offset, selection) =>
    setPart({...cutAt(offset), visit: part.visit + 1, selection});

  useEffect(() => {
    if (part.selection) {
      input.current.select(shifted(part.selection, -part.before.length));
    }
  }, [part]);

  return {
    input,
    part,
    showPrevious: () => showPartAt(partStart - 1),
    showNext: () => showPartAt(partEnd()),
    type(text) {
      manuscript.write(part.before + text + part.after);
      if (text.length > 3 * partSize) {
        showPartAt(partStart + text.length - 1);
      }
    },
    format(name) {
      const text = manuscript.read().slice(partStart, partEnd());
      input.current.replace(formatEdit(text, input.current.selection(), name));
    },
    /** Where the cursor is in the whole manuscript. */
    selection: () => shifted(input.current.selection(), partStart),
    select: (range) =>
      range.start >= partStart && range.end <= partEnd()
        ? input.current.select(shifted(range, -partStart))
        : showPartAt(range.start, range),
  };
}
