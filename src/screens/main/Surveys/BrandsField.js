import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Chips,
  Icon,
  IconButton,
  Row,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '../../../components';
import {MAX_LABEL_LENGTH} from '../../../constants/limits';
import {useWorkspaceStore} from '../../../hooks';
import {
  isSameBrand,
  removeDuplicateBrands,
} from '../../../models/survey/brands';
import {ScoutStore} from '../../../models/survey/scout-store';
import {sizes, spacing} from '../../../theme';
import {requiredRules} from '../../../utils/validation';

const MAX_SUGGESTION_COUNT = 8;

const AddBrandSheet = ({knownBrands, onAdd, onClose}) => {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({defaultValues: {brand: ''}});
  const query = useWatch({control, name: 'brand'}).trim().toLowerCase();
  const suggestions = knownBrands
    .filter(brand => brand.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
  const add = brand => {
    onAdd(knownBrands.find(known => isSameBrand(known, brand)) ?? brand);
    onClose();
  };
  const submit = handleSubmit(({brand}) => add(brand.trim()));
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
          onChange={add}
        />
      )}
      <Button title={t('common.add')} onPress={submit} />
    </Sheet>
  );
};

const BrandRow = ({brand, isPresent, isTop, onToggle, onToggleTop}) => {
  const {t} = useTranslation();
  return (
    <Row>
      <Touchable
        role="checkbox"
        label={brand}
        aria-checked={isPresent}
        onPress={onToggle}
        style={styles.checkbox}>
        <Icon
          name={isPresent ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isPresent ? 'primary' : 'muted'}
        />
        <Text numberOfLines={1} style={styles.brand}>
          {brand}
        </Text>
      </Touchable>
      {isPresent && (
        <IconButton
          role="radio"
          aria-checked={isTop}
          label={t('surveyForm.topBrandLabel', {brand})}
          icon={isTop ? 'star' : 'star-outline'}
          color={isTop ? 'amber' : 'muted'}
          onPress={onToggleTop}
          style={styles.star}
        />
      )}
    </Row>
  );
};

/** The fields `brandsPresent` and `topBrand`, which is always one of those present. */
export const BrandsField = observer(({control}) => {
  const {t} = useTranslation();
  const scout = useWorkspaceStore(ScoutStore);
  const {field: present} = useController({control, name: 'brandsPresent'});
  const {field: top} = useController({control, name: 'topBrand'});
  const [addedBrands, setAddedBrands] = useState([]);
  const [isAdding, setIsAdding] = useState(false);
  const brands = removeDuplicateBrands([
    ...scout.listedBrands,
    ...addedBrands,
    ...present.value,
  ]);

  const isPresent = brand =>
    present.value.some(other => isSameBrand(other, brand));
  const check = brand =>
    present.onChange(removeDuplicateBrands([...present.value, brand]));
  const uncheck = brand => {
    present.onChange(present.value.filter(other => !isSameBrand(other, brand)));
    if (isSameBrand(brand, top.value)) {
      top.onChange(null);
    }
  };
  const add = brand => {
    setAddedBrands([...addedBrands, brand]);
    check(brand);
  };

  return (
    <Card
      title={t('surveyForm.brands')}
      accessory={
        <Row gap={2}>
          <Icon name="star" size={14} color="muted" />
          <Text variant="caption">{t('surveyForm.largestShare')}</Text>
        </Row>
      }>
      <View style={styles.rows}>
        {brands.map(brand => (
          <BrandRow
            key={brand}
            brand={brand}
            isPresent={isPresent(brand)}
            isTop={isSameBrand(brand, top.value)}
            onToggle={() => (isPresent(brand) ? uncheck(brand) : check(brand))}
            onToggleTop={() =>
              top.onChange(isSameBrand(brand, top.value) ? null : brand)
            }
          />
        ))}
        <Button
          variant="link"
          icon="plus"
          title={t('surveyForm.addBrand')}
          onPress={() => setIsAdding(true)}
          style={styles.add}
        />
      </View>
      {isAdding && (
        <AddBrandSheet
          knownBrands={scout.reference.competitorBrands.filter(
            known => !brands.some(brand => isSameBrand(brand, known)),
          )}
          onAdd={add}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  rows: {marginVertical: -spacing.inner},
  checkbox: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  brand: {flex: 1},
  star: {marginRight: -spacing.gap},
  add: {alignSelf: 'flex-start'},
});
