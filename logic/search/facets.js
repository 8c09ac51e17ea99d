import {churchKey} from '../engagements/churchKey.js';
import {foldText} from './foldText.js';

/** Equal for one theme, series, occasion or location however it is typed. */
export const facetKey = (name) => foldText(name).replace(/\s+/g, ' ').trim();

/** A sermon's facets are stored joined, so a filter is one substring test. */
export const facet = (kind, name) => `\n${kind}:${facetKey(name)}\n`;

export const churchFacet = (place) => facet('church', churchKey(place));
