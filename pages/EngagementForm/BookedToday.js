import Tag from '../../components/buttons/Tag.js';
import Notice from '../../components/cards/Notice.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';

/** Offers today's bookings, so that logging a preaching does not count it twice. */
export default function BookedToday(props) {
  const {bookings, onOpen} = props;
  return (
    <Notice
      testID="engagementForm.bookedToday"
      tone="warning"
      message={
        bookings.length > 0 &&
        t('engagements.form.bookedToday', {count: bookings.length})
      }
    >
      {bookings.map((booking) => (
        <Tag
          key={booking.id}
          label={t('engagements.form.openBooking', {place: placeName(booking)})}
          onPress={() => onOpen(booking)}
        />
      ))}
    </Notice>
  );
}
