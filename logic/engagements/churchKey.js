import {foldText} from '../search/foldText.js';

const lettersOf = (text) => foldText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Equal for one church however it is typed; the same name in two towns differs. */
export const churchKey = ({church, location}) =>
  `${lettersOf(church)}|${lettersOf(location)}`;
