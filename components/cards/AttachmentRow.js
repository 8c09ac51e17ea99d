import {Image, StyleSheet, View} from 'react-native';
import {formatFileSize} from '../../logic/attachments/fileSize.js';
import {FILE_TYPES} from '../../logic/attachments/fileTypes.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import ActionButton from '../buttons/ActionButton.js';
import IconAction from '../buttons/IconAction.js';
import Touchable from '../buttons/Touchable.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Notice from './Notice.js';

const FILE_ICONS = {
  pdf: 'file-pdf-box',
  docx: 'file-word-box',
  txt: 'text-box',
};

/** One item of `useAttachments`. Without `onRemove` it cannot be removed. */
export default function AttachmentRow(props) {
  const {item, onOpen, onRetry, onRemove, testID} = props;
  const {file_name: name, kind, mime, thumbnail, upload_state} = item;
  const size = formatFileSize(item.size_bytes);
  const state = t(`attachments.state.${upload_state}`);
  const hasFailed = upload_state === 'failed';
  return (
    <View testID={testID} style={styles.attachment}>
      <View style={styles.row}>
        <Touchable
          label={`${t('attachments.open', {name})}, ${size}, ${state}`}
          onPress={() => onOpen(item)}
          style={[styles.row, styles.fill]}
        >
          <View style={[styles.picture, kind === 'flyer' && styles.flyer]}>
            {thumbnail ? (
              <Image
                aria-hidden
                source={{uri: thumbnail}}
                // Without this, Android decodes a whole photo for a thumbnail.
                resizeMethod="resize"
                style={StyleSheet.absoluteFill}
                testID={`${testID}.thumbnail`}
              />
            ) : (
              <Icon
                name={
                  FILE_ICONS[FILE_TYPES[mime]?.extension] ?? 'image-outline'
                }
                size={32}
              />
            )}
          </View>
          <View style={styles.fill}>
            <BodyText>{name}</BodyText>
            <View style={styles.details}>
              <BodyText small tone="quiet">
                {`${size} ·`}
              </BodyText>
              <BodyText
                small
                tone={hasFailed ? 'error' : 'quiet'}
                style={styles.state}
              >
                {state}
              </BodyText>
            </View>
          </View>
        </Touchable>
        {onRemove && (
          <IconAction
            icon="close"
            size={22}
            label={t('common.remove', {name})}
            onPress={() => onRemove(item)}
          />
        )}
      </View>
      {hasFailed && (
        <Notice tone="error" message={item.problem}>
          <ActionButton
            small
            kind="secondary"
            icon="refresh"
            label={t('attachments.retry')}
            name={t('attachments.retryNamed', {name})}
            onPress={() => onRetry(item)}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: {gap: 6, paddingVertical: 2},
  row: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  fill: {flex: 1},
  details: {columnGap: 4, flexDirection: 'row', flexWrap: 'wrap'},
  state: {maxWidth: '100%'},
  picture: {
    alignItems: 'center',
    backgroundColor: palette.seafoam,
    borderRadius: 6,
    height: 56,
    justifyContent: 'center',
    overflow: 'hidden',
    width: 56,
  },
  flyer: {height: 76},
});
