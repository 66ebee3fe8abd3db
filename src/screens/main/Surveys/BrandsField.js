import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {
  isSameBrand,
  removeDuplicateBrands,
} from '../../../models/survey/brands';
import {ScoutStore} from '../../../models/survey/scout-store';
import {sizes, spacing} from '../../../theme';
import {AddBrandSheet} from './AddBrandSheet';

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
  const {field: presentField} = useController({control, name: 'brandsPresent'});
  const {field: topField} = useController({control, name: 'topBrand'});
  const [addedBrands, setAddedBrands] = useState([]);
  const [isAdding, setIsAdding] = useState(false);
  const brands = removeDuplicateBrands([
    ...scout.listedBrands,
    ...addedBrands,
    ...presentField.value,
  ]);

  const isPresent = brand =>
    presentField.value.some(other => isSameBrand(other, brand));
  const checkBrand = brand =>
    presentField.onChange(
      removeDuplicateBrands([...presentField.value, brand]),
    );
  const uncheckBrand = brand => {
    presentField.onChange(
      presentField.value.filter(other => !isSameBrand(other, brand)),
    );
    if (isSameBrand(brand, topField.value)) {
      topField.onChange(null);
    }
  };
  const addBrand = brand => {
    setAddedBrands([...addedBrands, brand]);
    checkBrand(brand);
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
            isTop={isSameBrand(brand, topField.value)}
            onToggle={() =>
              isPresent(brand) ? uncheckBrand(brand) : checkBrand(brand)
            }
            onToggleTop={() =>
              topField.onChange(
                isSameBrand(brand, topField.value) ? null : brand,
              )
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
          onAdd={addBrand}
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
