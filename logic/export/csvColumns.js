import {formatUtcOffset, localDateAndTime} from '../engagements/localTime.js';
import {majorUnits} from '../engagements/money.js';
import {distinctLabels} from '../scripture/index.js';
import {mainPassage} from '../sermons/mainPassage.js';
import {shownStatus} from '../sermons/status.js';
import {storagePath} from './jsonFormat.js';

const field = (name) => (row) => row[name];
const fields = (...names) =>
  Object.fromEntries(names.map((name) => [name, field(name)]));
const yesOrNo = (name) => (row) => (row[name] ? 'yes' : 'no');
const listed = (items) => items.join('; ');

/** Each CSV file's columns in their order, with how to fill each. */
export const CSV_COLUMNS = {
  sermons: {
    title: field('title'),
    main_passage: ({references}) => mainPassage(references)?.label,
    scripture: ({references}) =>
      listed(distinctLabels(references).map(field('label'))),
    themes: ({themes}) => listed(themes),
    ...fields('series', 'occasion'),
    location: field('default_location'),
    status: ({status, timesPreached}) => shownStatus(status, timesPreached),
    times_preached: field('timesPreached'),
    last_preached: ({lastPreached}) =>
      lastPreached && localDateAndTime(lastPreached).date,
    is_public: yesOrNo('is_public'),
    attachment_names: ({attachments}) =>
      listed(attachments.map(field('file_name'))),
    attachment_paths: ({attachments}) => listed(attachments.map(storagePath)),
    ...fields('created_at', 'updated_at', 'id'),
    ...fields('summary', 'outline', 'notes', 'manuscript'),
  },
  engagements: {
    date: (engagement) => localDateAndTime(engagement).date,
    time: (engagement) => localDateAndTime(engagement).time,
    time_zone: ({utc_offset_minutes}) => formatUtcOffset(utc_offset_minutes),
    ...fields('church', 'location', 'occasion', 'sermon_title'),
    honorarium: ({honorarium_minor, currency}) =>
      honorarium_minor === null ? '' : majorUnits(honorarium_minor, currency),
    currency: field('currency'),
    paid: yesOrNo('paid'),
    ...fields('id', 'sermon_id', 'notes'),
  },
};
