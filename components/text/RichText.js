import {memo, useContext, useMemo, useRef} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {openingOf} from '../../logic/manuscript/opening.js';
import {readBlocks} from '../../logic/manuscript/readBlocks.js';
import {findMatches, splitAtMatches} from '../../logic/search/highlight.js';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Highlighted from './Highlighted.js';
import TextLimit from './TextLimit.js';

const HEADING_SCALES = [1.3, 1.18, 1.06];
const DEEPEST_INDENT = 12;
const INDENT_PER_SPACE = 0.35;
const LARGEST_INDENTED_SIZE = 28;

const textOf = ({spans = []}) => spans.map(({text}) => text).join('');

/**
 * Gives each span its highlighted `parts`, and the block that holds match number
 * `current` its `currentAt`, from 0 to 1. A match may run across spans and blocks.
 */
function markBlocks(blocks, pattern, current) {
  const whole = blocks.map(textOf).join('\n');
  const matches = findMatches(whole, pattern);
  const place = matches[Math.min(current, matches.length - 1)]?.start;
  let at = -1;
  return blocks.map((block) => {
    at += 1;
    const start = at;
    const spans = block.spans?.map((span) => {
      at += span.text.length;
      const parts = splitAtMatches(whole, matches, at - span.text.length, at);
      return {...span, parts};
    });
    const currentAt = (place - start) / (at - start);
    return {
      ...block,
      spans,
      ...(currentAt >= 0 && currentAt < 1 && {currentAt}),
    };
  });
}

function spanOf({text, parts, isBold, isItalic}, index, current) {
  const content = parts ? (
    <Highlighted key={index} parts={parts} current={current} testID="match" />
  ) : (
    text
  );
  return isBold || isItalic ? (
    <Text
      key={index}
      style={[isBold && styles.bold, isItalic && styles.italic]}
    >
      {content}
    </Text>
  ) : (
    content
  );
}

// A phone cannot measure words inside a Text, so this stands at about their height.
function Place({share, onReach}) {
  const ref = useRef(null);
  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={() => ref.current && onReach(ref.current)}
      style={[styles.place, {top: `${share * 100}%`}]}
    />
  );
}

function blockOf(block, key, look) {
  const {size, color, accent, selectable, limit, current} = look;
  const {kind, spans, marker, level, indent, isQuoted, isTight} = block;
  const isHeading = kind === 'heading';
  const fontSize = size * (isHeading ? (HEADING_SCALES[level - 1] ?? 1) : 1);
  const type = {color, fontSize, lineHeight: Math.round(fontSize * 1.45)};
  const gap = size * (isTight ? 0.15 : isHeading ? 1 : 0.7);
  const spaces = Math.min(indent, DEEPEST_INDENT);
  const frame = [
    styles.block,
    {
      marginLeft:
        spaces * INDENT_PER_SPACE * Math.min(size, LARGEST_INDENTED_SIZE),
    },
    isTight ? {paddingTop: gap} : {marginTop: gap},
    isQuoted && [styles.quoted, {borderColor: accent}],
  ];
  if (kind === 'rule') {
    return (
      <View key={key} style={[frame, styles.rule, {borderColor: accent}]} />
    );
  }
  return (
    <View key={key} style={frame}>
      {marker && (
        <Text maxFontSizeMultiplier={limit} style={[type, styles.marker]}>
          {marker}
        </Text>
      )}
      <Text
        selectable={selectable}
        maxFontSizeMultiplier={limit}
        {...(isHeading && {role: 'heading', 'aria-level': 3})}
        style={[
          type,
          styles.words,
          isHeading && styles.bold,
          isQuoted && styles.italic,
        ]}
      >
        {spans.map((span, index) => spanOf(span, index, current))}
      </Text>
      {block.currentAt !== undefined && (
        <Place
          key={current}
          share={block.currentAt}
          onReach={look.onReachCurrent}
        />
      )}
    </View>
  );
}

/**
 * One section of a sermon's plain text or Markdown. It loads nothing and links nowhere.
 * With `most`, it stops after about that many characters.
 * Matches of `pattern` are highlighted, and `onReachCurrent` is handed a view at match
 * number `current` once that is laid out.
 */
export default memo(function RichText(props) {
  const {
    text,
    most,
    size = fontSizes.body,
    color = palette.ink,
    accent = palette.pine,
    selectable,
    pattern,
    current,
    onReachCurrent,
  } = props;
  const blocks = useMemo(
    () => (most ? openingOf(readBlocks(text), most) : readBlocks(text)),
    [most, text],
  );
  const limit = useContext(TextLimit);
  const look = {
    size,
    color,
    accent,
    selectable,
    limit,
    current,
    onReachCurrent,
  };
  const marked = pattern ? markBlocks(blocks, pattern, current) : blocks;
  return <View>{marked.map((block, key) => blockOf(block, key, look))}</View>;
});

const styles = StyleSheet.create({
  block: {flexDirection: 'row'},
  words: {flex: 1},
  marker: {marginRight: 8},
  bold: {fontWeight: '700'},
  italic: {fontStyle: 'italic'},
  quoted: {borderLeftWidth: 3, paddingLeft: 12},
  place: {height: 1, position: 'absolute', width: 1},
  rule: {borderTopWidth: 1},
});
