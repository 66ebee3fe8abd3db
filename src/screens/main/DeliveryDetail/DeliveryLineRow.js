import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ListRow,
  ProductThumbnail,
  QuantitySheet,
  QuantityStepper,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useIsNarrow} from '../../../hooks';
import {formatNumber} from '../../../utils/format-number';

/** `delivered` comes from `calculateDeliveredLine`. Without `onChange`, the row is read-only. */
export const DeliveryLineRow = ({line, delivered, onChange}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const [isEditingFreeQty, setIsEditingFreeQty] = useState(false);
  const {name} = line;
  const {deliveredQty, deliveredFreeQty, earnedFreeQty} = delivered;
  const qty = formatNumber(line.qty);
  const shortQty = line.qty - deliveredQty;
  const isFreeQtyShort = deliveredFreeQty < line.freeQty;
  const freeUnits = isFreeQtyShort
    ? t('orderDetail.deliveredFreeQty', {
        delivered: formatNumber(deliveredFreeQty),
        qty: formatNumber(line.freeQty),
      })
    : `+ ${t('orderDetail.free', {qty: formatNumber(line.freeQty)})}`;
  const canEditFreeQty = Boolean(onChange) && earnedFreeQty > 0;

  return (
    <ListRow
      leading={!isNarrow && <ProductThumbnail product={line} size={44} />}
      title={name}
      subtitle={
        shortQty > 0
          ? t('delivery.shortBy', {short: formatNumber(shortQty), qty})
          : t('delivery.toDeliver', {qty})
      }
      subtitleColor={shortQty > 0 ? 'warning' : 'muted'}
      action={
        onChange && (
          <QuantityStepper
            name={name}
            value={deliveredQty}
            max={line.qty}
            onChange={value => onChange({qty: value})}
          />
        )
      }>
      {line.freeQty > 0 && (
        <Row wrap style={styles.freeUnits}>
          <Text
            variant="caption"
            color={isFreeQtyShort ? 'warning' : 'success'}>
            {freeUnits}
          </Text>
          {canEditFreeQty && (
            <Touchable
              label={t('delivery.freeUnitsOf', {name})}
              hitSlop={15}
              onPress={() => setIsEditingFreeQty(true)}>
              <Text variant="label" color="primary">
                {t('delivery.changeFreeUnits')}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      {isEditingFreeQty && (
        <QuantitySheet
          name={t('delivery.freeUnitsOf', {name})}
          value={deliveredFreeQty}
          min={0}
          max={earnedFreeQty}
          onChange={freeQty => onChange({qty: deliveredQty, freeQty})}
          onClose={() => setIsEditingFreeQty(false)}
        />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({freeUnits: {rowGap: 0}});
