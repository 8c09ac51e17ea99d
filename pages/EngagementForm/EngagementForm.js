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
import {textRules} from '../../logic/contract/textRules.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';
import ReplacedTexts from '../shared/ReplacedTexts.js';
import ChurchAndSermon from './ChurchAndSermon.js';
import HonorariumFields from './HonorariumFields.js';
import StartFields from './StartFields.js';
import useEngagementForm from './useEngagementForm.js';
import useOpenForm from './useOpenForm.js';

/** Offers today's bookings, so that logging a preaching does not count it twice. */
function BookedToday(props) {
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
        <ActionButton
          small
          kind="secondary"
          key={booking.id}
          label={t('engagements.form.openBooking', {place: placeName(booking)})}
          onPress={() => onOpen(booking)}
        />
      ))}
    </Notice>
  );
}

function OpenForm(props) {
  const {title, start} = props;
  const form = useOpenForm(start);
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
      <BookedToday bookings={start.bookings} onOpen={form.openBooking} />
      <StartFields control={control} saved={start.saved} />
      <ChurchAndSermon
        control={control}
        setValue={form.setValue}
        getValues={form.getValues}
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
  const {title, start} = useEngagementForm(route);
  if (start.data) {
    return <OpenForm title={title} start={start.data} />;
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
