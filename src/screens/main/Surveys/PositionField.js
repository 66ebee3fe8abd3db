import {useEffect, useEffectEvent, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Field, LocationErrorNotice, Notice} from '../../../components';
import {useLocationAction, useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {formatDistance} from '../../../utils/distance';

export const PositionField = ({form, isRequired, capturesOnMount}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const {runAction, errorCode} = useLocationAction();
  const [isLocating, setIsLocating] = useState(false);
  const {field, fieldState} = useController({
    control: form.control,
    name: 'position',
    rules: {required: isRequired && t('surveyForm.locationRequired')},
  });

  const capturePosition = async () => {
    setIsLocating(true);
    await runAction(async () => {
      // As the new default, the position alone does not count as an unsaved change.
      form.resetField('position', {
        defaultValue: await scout.capturePosition(),
      });
    });
    setIsLocating(false);
  };
  const handleMount = useEffectEvent(
    () => capturesOnMount && capturePosition(),
  );
  useEffect(() => {
    handleMount();
  }, []);

  if (isLocating) {
    return <Notice icon="crosshairs" text={t('surveyForm.locating')} />;
  }
  const accuracyM = field.value?.accuracyM;
  return (
    <Field
      hint={!isRequired && !field.value && t('newRetailer.locationHint')}
      error={fieldState.error?.message}>
      {errorCode && <LocationErrorNotice code={errorCode} />}
      {field.value ? (
        <Notice
          tone="success"
          icon="crosshairs-gps"
          text={
            accuracyM
              ? t('surveyForm.locationAccuracy', {
                  distance: formatDistance(accuracyM),
                })
              : t('surveyForm.locationCaptured')
          }
          action={{
            title: t('surveyForm.updateLocation'),
            onPress: capturePosition,
          }}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="crosshairs-gps"
          title={t('surveyForm.captureLocation')}
          onPress={capturePosition}
        />
      )}
    </Field>
  );
};
