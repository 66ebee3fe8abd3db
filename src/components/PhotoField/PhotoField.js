import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePhotoCapture} from '../../hooks';
import {spacing} from '../../theme';
import {Button} from '../Button/Button';
import {Field} from '../Field/Field';
import {IconButton} from '../IconButton/IconButton';
import {Photo} from '../Photo/Photo';
import {Row} from '../Stack/Stack';
import {PhotoErrorNotice} from './PhotoErrorNotice';

const PREVIEW_SIZE = 72;

/**
 * Its value is null, `{path}` for a new photo, or `{url}` for one on the server. `title` is the
 * text of the capture button. `canPick` also offers the photo library.
 */
export const PhotoField = ({control, name, rules, label, title, canPick}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name, rules});
  const {capturePhoto, pickPhoto, errorCode} = usePhotoCapture();

  const replaceWith = requestPhoto => async () => {
    const path = await requestPhoto();
    if (path) {
      field.onChange({path});
    }
  };

  return (
    <Field label={label} error={fieldState.error?.message}>
      {field.value ? (
        <Row gap={spacing.inner}>
          <Photo
            {...field.value}
            label={label ?? t('photos.photo')}
            style={styles.preview}
          />
          <Button
            grow
            compact
            variant="secondary"
            icon="camera-outline"
            title={t('photos.retake')}
            onPress={replaceWith(capturePhoto)}
          />
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('photos.remove')}
            onPress={() => field.onChange(null)}
          />
        </Row>
      ) : (
        <Button
          variant="dashed"
          icon="camera-outline"
          title={title}
          onPress={replaceWith(capturePhoto)}
          style={styles.capture}
        />
      )}
      {canPick && (
        <Button
          variant="link"
          icon="image-outline"
          title={t('photos.pick')}
          onPress={replaceWith(pickPhoto)}
          style={styles.pick}
        />
      )}
      <PhotoErrorNotice errorCode={errorCode} />
    </Field>
  );
};

const styles = StyleSheet.create({
  capture: {minHeight: PREVIEW_SIZE},
  preview: {width: PREVIEW_SIZE, height: PREVIEW_SIZE, marginRight: 4},
  pick: {alignSelf: 'flex-start', marginVertical: -spacing.inner / 2},
});
