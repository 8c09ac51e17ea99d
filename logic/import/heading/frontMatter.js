import {parseDocument} from 'yaml';
import {addField} from './facts.js';
import {fieldNamed} from './fieldNames.js';

const OPENING = /^(?:-{3}|\+{3})[ \t]*\n/;
const CLOSING = /^(?:-{3,}|\.{3}|\+{3})[ \t]*$/m;
const FIELD = /^ ?["']?(\p{L}[\p{L}\p{N} _-]{0,40})["']?[:=](.*)$/u;
const NEEDS_YAML = /^["'[{|>]|\n/;
const SIMPLY_QUOTED = /^"[^"\\\n]*"$|^'[^'\n]*'$/;
const NOTHING = /^(?:null|~)?$/;
const LONGEST_BLOCK = 50_000;

// "Sermon #5" and "#grace" are meant as text, whatever YAML says.
const withoutComment = (text) => text.replace(/(?:^|\s)#\s.*$/, '');

function yamlValues(source) {
  const parsed = parseDocument(`value: ${source}`, {schema: 'failsafe'});
  if (parsed.errors.length || parsed.contents.items.length > 1) {
    return null;
  }
  const value = parsed.get('value', true);
  const values = (value?.items ?? [value]).map((item) => item?.value);
  return values.every((item) => typeof item === 'string') ? values : null;
}

/** What the writer meant by a value that is not valid YAML, such as an unclosed list. */
const looseValues = (source) =>
  source.split('\n').map((line) => {
    const item = line.trim().replace(/^[-*] /, '');
    if (/^\[(?:.*\]|[^\]]*)$/.test(item)) {
      return item.replace(/[[\]"]/g, '');
    }
    return item.replace(/^["']([^"']*)$|^["'](.*)["']$/, '$1$2');
  });

function valuesOf(source) {
  const text = source.trim();
  const isYaml = NEEDS_YAML.test(text) || /^\s*\n/.test(source);
  const yaml = SIMPLY_QUOTED.test(text)
    ? [text.slice(1, -1)]
    : isYaml && !/^\s*- #|^\[#/m.test(text) && yamlValues(source);
  return (yaml || looseValues(withoutComment(source)))
    .map((value) => value.replace(/\s+/g, ' ').trim())
    .map((value) => value.replace(/^\[\[([^[\]#]+)\]\]$/, '$1'))
    .filter((value) => !NOTHING.test(value));
}

function splitFields(block) {
  const fields = [];
  for (const line of block.split('\n')) {
    const [, label, value] = FIELD.exec(line) ?? [];
    const last = fields[fields.length - 1];
    if (!label && last?.label && /^(?:[\s\]*-]|$)/.test(line)) {
      last.lines.push(line);
      last.source += `\n${line}`;
    } else if (line.trim()) {
      fields.push({label, lines: [line], source: value});
    }
  }
  return fields;
}

/**
 * Reads front matter into `facts`, a field at a time, so that one broken field
 * spoils no other. Returns the text after it.
 */
export function readFrontMatter(text, facts) {
  const start = OPENING.exec(text)?.[0].length;
  const closing = start && CLOSING.exec(text.slice(start, LONGEST_BLOCK));
  const fields = closing ? splitFields(text.substr(start, closing.index)) : [];
  // A title between two rules looks the same, apart from having no fields.
  const first = fields.find(({lines}) => !lines[0].startsWith('#'));
  if (!first?.label) {
    return text;
  }
  for (const {label, source, lines} of fields) {
    const written = lines.join('\n').trimEnd();
    const values = label ? valuesOf(source) : [written];
    if (values.length) {
      const field = label && fieldNamed(label);
      addField(facts, {field, values, written, isFrontMatter: true});
    }
  }
  return text.slice(start + closing.index + closing[0].length);
}
