import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Chips, Sheet, TextField} from '../../../components';
import {MAX_LABEL_LENGTH} from '../../../constants/limits';
import {isSameBrand} from '../../../models/survey/brands';
import {requiredRules} from '../../../utils/validation';

const MAX_SUGGESTION_COUNT = 8;

export const AddBrandSheet = ({knownBrands, onAdd, onClose}) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({defaultValues: {brand: ''}});
  const query = useWatch({control, name: 'brand'}).trim().toLowerCase();
  const suggestions = knownBrands
    .filter(brand => brand.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
  const addBrand = brand => {
    onAdd(knownBrands.find(known => isSameBrand(known, brand)) ?? brand);
    onClose();
  };
  const submit = handleSubmit(({brand}) => addBrand(brand.trim()));
  return (
    <Sheet isOpen title={t('surveyForm.addBrand')} onClose={onClose}>
      <TextField
        control={control}
        name="brand"
        rules={requiredRules}
        label={t('surveyForm.brandName')}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
      {suggestions.length > 0 && (
        <Chips
          wrap
          options={suggestions.map(value => ({value, label: value}))}
          onChange={addBrand}
        />
      )}
      <Button title={t('common.add')} onPress={submit} />
    </Sheet>
  );
};
