import {useMemo, useState} from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import PickerField from '../../components/inputs/PickerField.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {ENCODINGS} from '../../logic/import/decodeText.js';
import {previewEncoding} from '../../logic/import/previewEncoding.js';
import {t} from '../../logic/wording/index.js';

const OPTIONS = ENCODINGS.map((value) => ({
  value,
  label: t(`importing.encoding.names.${value}`),
}));

/** `samples` are `[{name, bytes}]`; `choice` is the mutation that takes the encoding. */
export default function EncodingPopup(props) {
  const {samples, choice, onClose} = props;
  const [encoding, setEncoding] = useState(ENCODINGS[0]);
  const previews = useMemo(
    () => samples.map(({bytes}) => previewEncoding(bytes, encoding)),
    [samples, encoding],
  );
  return (
    <Popup
      title={t('importing.encoding.title')}
      onClose={onClose}
      testID="import.encoding"
      footer={
        <ActionButton
          label={t('importing.encoding.use')}
          disabled={previews.every((preview) => preview === null)}
          busy={choice.isPending}
          onPress={() => choice.mutate(encoding)}
        />
      }
    >
      <BodyText small tone="quiet">
        {t('importing.encoding.hint')}
      </BodyText>
      <PickerField
        label={t('importing.encoding.label')}
        options={OPTIONS}
        value={encoding}
        onChange={setEncoding}
      />
      {previews.map((preview, index) => (
        <View key={index}>
          <BodyText small bold tone="quiet">
            {samples[index].name}
          </BodyText>
          <BodyText tone={preview === null ? 'error' : 'plain'}>
            {preview ?? t('importing.encoding.misfit')}
          </BodyText>
        </View>
      ))}
      <Notice tone="error" message={choice.error?.message} />
    </Popup>
  );
}
