import {memo, useContext, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {readBlocks} from '../../logic/manuscript/readBlocks.js';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import TextLimit from './TextLimit.js';

const HEADING_SCALES = [1.3, 1.18, 1.06];
const DEEPEST_INDENT = 12;
const INDENT_PER_SPACE = 0.35;
const LARGEST_INDENTED_SIZE = 28;

const spanOf = ({text, isBold, isItalic}, index) =>
  isBold || isItalic ? (
    <Text
      key={index}
      style={[isBold && styles.bold, isItalic && styles.italic]}
    >
      {text}
    </Text>
  ) : (
    text
  );

function blockOf(block, key, {size, color, accent, selectable, limit}) {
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
        {spans.map(spanOf)}
      </Text>
    </View>
  );
}

/** One section of a sermon's plain text or Markdown. It loads nothing and links nowhere. */
export default memo(function RichText(props) {
  const {
    text,
    size = fontSizes.body,
    color = palette.ink,
    accent = palette.pine,
    selectable,
  } = props;
  const blocks = useMemo(() => readBlocks(text), [text]);
  const limit = useContext(TextLimit);
  const look = {size, color, accent, selectable, limit};
  return <View>{blocks.map((block, key) => blockOf(block, key, look))}</View>;
});

const styles = StyleSheet.create({
  block: {flexDirection: 'row'},
  words: {flex: 1},
  marker: {marginRight: 8},
  bold: {fontWeight: '700'},
  italic: {fontStyle: 'italic'},
  quoted: {borderLeftWidth: 3, paddingLeft: 12},
  rule: {borderTopWidth: 1},
});
