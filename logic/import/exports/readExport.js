import {AppError} from '../../contract/AppError.js';
import {byExportedList, TABLES} from '../../contract/tables.js';
import {textProblem} from '../../contract/textRules.js';
import {startFromClock} from '../../engagements/localTime.js';
import {FORMAT} from '../../export/jsonFormat.js';
import {t} from '../../wording/index.js';
import {readLog} from '../log/readLog.js';
import {eachJsonItem} from './eachJsonItem.js';

// An export is read as `{size, eachStep(onStep)}`. That gives `onStep` the rows of a part of
// it by table, with how far it has read, and resolves to the profile, if there is one.

const ROWS_A_STEP = 200;
const TABLE_OF_LIST = {
  sermons: 'sermons',
  engagements: 'engagements',
  themes: 'themes',
  earlier_versions: 'sermon_versions',
  ...byExportedList((table) => table),
};

const refusal = (cause, values) =>
  new AppError('unreadable', t(`importLog.export.${cause}`, values));

function fits({type, pattern, enum: choices, minimum, maximum}, value) {
  const kind = Number.isInteger(value) ? 'integer' : typeof value;
  return (
    [type].flat().includes(kind) &&
    (!pattern || new RegExp(pattern).test(value)) &&
    (!choices || choices.includes(value)) &&
    !(value < minimum || value > maximum)
  );
}

/** Refuses a row that the server would, as a hand-edited export may have. */
function checked(table, row, filledIn = []) {
  for (const [name, field] of Object.entries(TABLES[table])) {
    const value = row[name] ?? null;
    const isSound =
      value === null
        ? 'default' in field ||
          ['updated_at', 'created_at', ...filledIn].includes(name)
        : fits(field, value) && !textProblem(table, name, value);
    if (!isSound) {
      throw refusal('badField', {
        name,
        row: row.title ?? row.church ?? row.id ?? table,
      });
    }
  }
  return row;
}

function checkedSermon({
  themes = [],
  references = [],
  attachments = [],
  ...sermon
}) {
  themes.forEach((name) => checked('themes', {name}, ['id']));
  references.forEach((one) =>
    checked('scripture_refs', one, ['id', 'sermon_id']),
  );
  attachments.forEach((one) => checked('attachments', one, ['sermon_id']));
  // Its engagements make it preached again, and unlinking them must undo that.
  const isWorkedOut =
    sermon.status === 'preached' && sermon.times_preached !== 0;
  return {
    ...checked('sermons', sermon),
    status: isWorkedOut ? 'ready' : sermon.status,
    themes,
    references,
    attachments,
  };
}

function byTable(items) {
  const step = {};
  for (const [table, row] of items) {
    step[table] ??= [];
    step[table].push(
      table === 'sermons' ? checkedSermon(row) : checked(table, row),
    );
  }
  return step;
}

export const isJsonFile = (name) => /\.json$/i.test(name);

export const openJsonExport = (file) => ({
  size: file.size,
  async eachStep(onStep) {
    const header = await eachJsonItem(file, (items, done) =>
      onStep(
        byTable(
          items
            .filter(([list]) => TABLE_OF_LIST[list])
            .map(([list, row]) => [TABLE_OF_LIST[list], row]),
        ),
        done,
      ),
    ).catch((error) => {
      throw error instanceof AppError ? error : refusal('damaged');
    });
    if (header?.format !== FORMAT.format) {
      throw refusal('notOurs');
    }
    if (header.version > FORMAT.version) {
      throw refusal('newer');
    }
    const profile = header.public_profile;
    return profile && checked('public_profiles', profile, ['id']);
  },
});

function csvItems(row) {
  const {id, sermon_id, title, location, date, church, utc_offset_minutes} =
    row;
  if (!church) {
    return [
      [
        'sermons',
        {
          ...row,
          default_location: location,
          is_public: row.is_public === 'yes',
        },
      ],
    ];
  }
  if (!date || row.unread.length) {
    throw refusal('badField', {name: row.unread[0] ?? 'date', row: church});
  }
  const start = startFromClock({...row, offset: utc_offset_minutes});
  return [
    ...(sermon_id
      ? [['sermons', {id: sermon_id, title, isTitleOnly: true}]]
      : []),
    ['engagements', {...row, ...start, id}],
  ];
}

/** The same for either or both of our CSV files, read as sheets. */
export function openCsvExport(sheets) {
  const all = readLog(sheets).rows.flatMap(csvItems);
  const sermons = new Map();
  for (const [table, row] of all) {
    if (table === 'sermons' && !(row.isTitleOnly && sermons.has(row.id))) {
      sermons.set(row.id, [table, row]);
    }
  }
  const items = [
    ...sermons.values(),
    ...all.filter(([table]) => table !== 'sermons'),
  ];
  return {
    size: items.length,
    async eachStep(onStep) {
      for (let at = 0; at < items.length; at += ROWS_A_STEP) {
        const step = items.slice(at, at + ROWS_A_STEP);
        await onStep(byTable(step), at + step.length);
      }
    },
  };
}
