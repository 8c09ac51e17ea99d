import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/cards/Card.js';
import Gradually from '../../components/layout/Gradually.js';
import RichText from '../../components/text/RichText.js';
import {
  sectionIndexAt,
  splitSections,
} from '../../logic/manuscript/sections.js';

const SECTION_SIZE = 600;

export default function TextCard(props) {
  const {title, field, text, matches} = props;
  const sections = useMemo(() => splitSections(text, SECTION_SIZE), [text]);
  if (!/\S/.test(text)) {
    return null;
  }
  const first = sectionIndexAt(sections, matches.offsetIn(field)) + 1;
  return (
    <Card title={title} style={styles.card}>
      <Gradually items={sections} first={first} name={title}>
        {(section) => (
          <RichText
            key={section.start}
            selectable
            text={section.text}
            {...matches.marksIn(field, section)}
          />
        )}
      </Gradually>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0}});
