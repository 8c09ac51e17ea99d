import moment from 'moment';

/** When something happened, in this device's time zone. */
export const formatMoment = (time) => moment(time).format('D MMM YYYY, LT');
