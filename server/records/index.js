export {beginNewEpoch} from './epoch.js';
export {readPublishedProfile} from './publishedProfile.js';
export {purgeExpiredRows} from './purge.js';
