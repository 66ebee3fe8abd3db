import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FormScreen,
  IconTile,
  ListCard,
  TextField,
  ToggleField,
} from '../../../components';
import {MAX_NOTE_LENGTH} from '../../../constants/limits';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {ScoutStore} from '../../../models/survey/scout-store';
import {showToast} from '../../../utils/toasts';
import {BrandsField} from './BrandsField';
import {ShopFields} from './ShopFields';

const buildDefaultValues = survey => ({
  name: survey?.shopName ?? '',
  position: survey ? {lat: survey.lat, lng: survey.lng} : null,
  category: survey?.category ?? 'grocery',
  brandsPresent: survey?.brandsPresent ?? [],
  topBrand: survey?.topBrand ?? null,
  notes: survey?.notes ?? '',
  addsRetailer: false,
});

/** A new survey, or with `route.params.item` the correction of a refused one. */
const SurveyFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const item = route.params?.item;
  const form = useServerForm(buildDefaultValues(item?.payload));
  const {control} = form;
  const addsRetailer = useWatch({control, name: 'addsRetailer'});

  const saveSurvey = ({
    name,
    position: {lat, lng},
    category,
    brandsPresent,
    topBrand,
    notes,
  }) =>
    scout.saveSurvey(
      {
        shopName: name.trim(),
        lat,
        lng,
        category,
        brandsPresent,
        topBrand,
        notes: notes.trim(),
      },
      item,
    );
  const handleSaved = survey => {
    if (addsRetailer) {
      navigation.replace('NewRetailer', {survey});
    } else {
      showToast(t('surveyForm.saved'));
      navigation.goBack();
    }
  };
  const saveTitle = addsRetailer
    ? t('surveyForm.continue')
    : t('surveyForm.save');

  return (
    <FormScreen
      form={form}
      title={item ? t('surveyForm.editTitle') : t('surveys.add')}
      submitTitle={item ? t('sync.resend') : saveTitle}
      onSubmit={saveSurvey}
      onSaved={handleSaved}>
      <ShopFields form={form} isRequired capturesOnMount={!item} />
      <BrandsField control={control} />
      {!item && (
        <ListCard>
          <ToggleField
            control={control}
            name="addsRetailer"
            leading={<IconTile icon="store-plus-outline" />}
            title={t('surveys.convert')}
            subtitle={t('surveyForm.convertHint')}
          />
        </ListCard>
      )}
      <Card>
        <TextField
          multiline
          control={control}
          name="notes"
          label={t('surveyForm.notes')}
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
    </FormScreen>
  );
};

export default SurveyFormScreen;
