import {useRef, useState} from 'react';
import {splitParagraphs} from '../../logic/manuscript/headings.js';
import {sectionIndexAt} from '../../logic/manuscript/sections.js';

const CHARACTERS_BEHIND = 20_000;
const CHARACTERS_A_STEP = 3000;
const SCREENS_AHEAD = 4;

/**
 * Which sections of `text` are laid out: a sermon's length behind `offset`, and
 * always some screens ahead. Nothing is recycled, so a fast scroll never meets
 * a blank page. It scrolls to `offset` once, and reports each later place.
 */
export function useReadingWindow({text, offset, onPlace}) {
  const [{sections, start, anchor, first}] = useState(() => {
    const all = splitParagraphs(text);
    return {
      sections: all,
      start: offset,
      anchor: sectionIndexAt(all, offset),
      first: sectionIndexAt(all, offset - CHARACTERS_BEHIND),
    };
  });
  const endAfter = (from) =>
    sectionIndexAt(sections, from + CHARACTERS_A_STEP) + 1;
  const [end, setEnd] = useState(() => endAfter(start));
  const [isPlaced, setIsPlaced] = useState(start === 0 || !sections.length);
  const [percent, setPercent] = useState(0);
  const scroller = useRef(null);
  const view = useRef({
    top: 0,
    height: 0,
    contentHeight: 0,
    frames: [],
  }).current;
  const reachesEnd = end >= sections.length;

  function extend() {
    const below = view.contentHeight - view.top - view.height;
    if (
      !reachesEnd &&
      view.contentHeight &&
      below < SCREENS_AHEAD * view.height
    ) {
      setEnd(endAfter(sections[end].start));
    }
  }

  function offsetAtTop() {
    const index = view.frames.findIndex(
      (frame) => frame && view.top < frame.y + frame.height,
    );
    if (index < 0) {
      return text.length;
    }
    const {y, height} = view.frames[index];
    const share = Math.max(0, view.top - y) / height;
    return Math.round(
      sections[index].start + share * sections[index].text.length,
    );
  }

  function scrollToStart({y, height}) {
    const section = sections[anchor];
    const share = Math.min(1, (start - section.start) / section.text.length);
    // The native view takes its new size a frame after the layout is reported.
    requestAnimationFrame(() => {
      scroller.current?.scrollTo({y: y + share * height, animated: false});
      setIsPlaced(true);
    });
  }

  return {
    shown: sections.slice(first, end),
    reachesStart: first === 0,
    reachesEnd,
    isPlaced,
    percent,
    measureSection(position, frame) {
      view.frames[first + position] = frame;
      if (!isPlaced && first + position === anchor) {
        scrollToStart(frame);
      }
    },
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 100,
      onLayout({nativeEvent}) {
        view.height = nativeEvent.layout.height;
        extend();
      },
      onContentSizeChange(width, height) {
        view.contentHeight = height;
        extend();
      },
      onScroll({nativeEvent}) {
        view.top = nativeEvent.contentOffset.y;
        const isAtEnd =
          reachesEnd && view.top + view.height >= view.contentHeight - 1;
        const place = isAtEnd ? text.length : offsetAtTop();
        setPercent(Math.round((100 * place) / (text.length || 1)));
        onPlace(place);
        extend();
      },
    },
  };
}
