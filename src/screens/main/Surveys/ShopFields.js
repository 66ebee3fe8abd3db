import {observer} from 'mobx-react-lite';
import {useEffect, useEffectEvent, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  CategoryField,
  Field,
  LocationErrorNotice,
  Notice,
  RetailerNameField,
} from '../../../components';
import {useLocationAction, useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {formatDistance} from '../../../utils/distance';

const PositionField = ({form, isRequired, capturesOnMount}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const {runAction, errorCode} = useLocationAction();
  const [isLocating, setIsLocating] = useState(false);
  const {field, fieldState} = useController({
    control: form.control,
    name: 'position',
    rules: {required: isRequired && t('surveyForm.locationRequired')},
  });

  const capture = async () => {
    setIsLocating(true);
    await runAction(async () => {
      // As the new default, the position alone does not count as an unsaved change.
      form.resetField('position', {
        defaultValue: await scout.capturePosition(),
      });
    });
    setIsLocating(false);
  };
  const handleMount = useEffectEvent(() => capturesOnMount && capture());
  useEffect(() => {
    handleMount();
  }, []);

  if (isLocating) {
    return <Notice icon="crosshairs" text={t('surveyForm.locating')} />;
  }
  const accuracyM = field.value?.accuracyM;
  return (
    <Field error={fieldState.error?.message}>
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
          action={{title: t('surveyForm.updateLocation'), onPress: capture}}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="crosshairs-gps"
          title={t('surveyForm.captureLocation')}
          onPress={capture}
        />
      )}
    </Field>
  );
};

export const SimilarShopNotice = observer(({name, position, editedItem}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const shop = position && scout.findSimilarShop(name, position, editedItem);
  return shop ? (
    <Notice
      tone="warning"
      text={t('surveyForm.similarShop', {
        name: shop.name,
        distance: formatDistance(shop.distanceM),
      })}
    />
  ) : null;
});

/** The fields `name`, `position` and `category`. Other props go to the position's field. */
export const ShopFields = ({form, editedItem, ...positionProps}) => {
  const {control} = form;
  const [name, position] = useWatch({control, name: ['name', 'position']});
  return (
    <Card>
      <RetailerNameField control={control} returnKeyType="done" />
      <PositionField form={form} {...positionProps} />
      <SimilarShopNotice
        name={name}
        position={position}
        editedItem={editedItem}
      />
      <CategoryField control={control} />
    </Card>
  );
};
