import {Fragment} from 'react';
import {Controller} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import SaveButton from '../../components/buttons/SaveButton.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import OccasionField from '../../components/inputs/OccasionField.js';
import BelowTheFold from '../../components/layout/BelowTheFold.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import DiscardPopup from '../../components/popups/DiscardPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {textRules} from '../../logic/contract/textRules.js';
import {placeName} from '../../logic/engagements/churches.js';
import {formatEngagementStart} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import ReplacedTexts from '../common/ReplacedTexts.js';
import ChurchAndSermon from './ChurchAndSermon.js';
import HonorariumFields from './HonorariumFields.js';
import StartFields from './StartFields.js';
import {useEngagementForm} from './useEngagementForm.js';
import {useOpenForm} from './useOpenForm.js';

/** Offers the bookings about now, so that logging a preaching does not count it twice. */
function NearBookings(props) {
  const {bookings, uses24HourClock, onOpen} = props;
  return (
    <Notice
      testID="engagementForm.nearBookings"
      tone="warning"
      message={
        bookings.length > 0 &&
        t('engagements.form.bookedNearNow', {count: bookings.length})
      }
    >
      {bookings.map((booking) => (
        <Fragment key={booking.id}>
          <BodyText small bold>
            {[
              formatEngagementStart(booking, uses24HourClock),
              booking.sermon_title,
            ]
              .filter(Boolean)
              .join(' · ')}
          </BodyText>
          <ActionButton
            small
            kind="secondary"
            label={t('engagements.form.openBooking', {
              place: placeName(booking),
            })}
            onPress={() => onOpen(booking)}
          />
        </Fragment>
      ))}
    </Notice>
  );
}

function OpenForm(props) {
  const {title, start, onOpenBooking} = props;
  const form = useOpenForm(start, onOpenBooking);
  const {control} = form;
  return (
    <Page
      testID="engagementForm"
      title={title}
      actions={
        <SaveButton
          testID="engagementForm.save"
          busy={form.isSaving}
          onPress={form.save}
        />
      }
      footer={form.problem && <Notice tone="error" message={form.problem} />}
    >
      <NearBookings
        bookings={start.bookings}
        uses24HourClock={start.uses24HourClock}
        onOpen={form.openBooking}
      />
      <StartFields control={control} isLogging={start.isLogging} />
      <ChurchAndSermon
        control={control}
        setValue={form.setValue}
        getValues={form.getValues}
        isChosen={form.isChosen}
        start={start}
      />
      <Controller
        control={control}
        name="occasion"
        rules={textRules('engagements', 'occasion')}
        render={({field, fieldState}) => (
          <OccasionField
            testID="engagementForm.occasion"
            value={field.value}
            onChange={field.onChange}
            ownOccasions={form.ownOccasions}
            error={fieldState.error?.message}
          />
        )}
      />
      <BelowTheFold>
        <HonorariumFields
          control={control}
          decimalSeparator={start.decimalSeparator}
        />
        <FormField
          testID="engagementForm.notes"
          control={control}
          name="notes"
          label={t('common.fields.notes')}
          rules={textRules('engagements', 'notes')}
          multiline
        />
        {start.saved && (
          <ReplacedTexts
            table="engagements"
            id={start.saved.id}
            control={control}
            setValue={form.setValue}
          />
        )}
        {start.saved && (
          <ActionButton
            kind="danger"
            label={t('engagements.form.delete')}
            onPress={form.askToDelete}
          />
        )}
      </BelowTheFold>
      <ConfirmPopup
        {...form.deleteQuestion}
        testID="engagementForm.deleteQuestion"
        title={t('engagements.form.deleteTitle')}
        message={t('engagements.form.deleteMessage')}
        confirmLabel={t('common.delete')}
      />
      <DiscardPopup {...form.discardQuestion} />
    </Page>
  );
}

export default function EngagementForm(props) {
  const {route} = props;
  const {title, start, openBooking} = useEngagementForm(route);
  if (start.data) {
    return (
      <OpenForm
        key={start.data.saved?.id}
        title={title}
        start={start.data}
        onOpenBooking={openBooking}
      />
    );
  }
  return (
    <Page title={title}>
      <QueryState query={start}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('engagements.form.gone')}
          />
        )}
      </QueryState>
    </Page>
  );
}
