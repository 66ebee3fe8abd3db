import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, ListRow, Text} from '../../../components';
import {getErrorMessage} from '../../../utils/errors';
import {formatAmount, formatNumber} from '../../../utils/format-number';

const describeRow = (t, row, detail) =>
  [t('imports.row', {row: formatNumber(row)}), detail]
    .filter(Boolean)
    .join(' · ');

export const ChangedRow = ({preview}) => {
  const {t} = useTranslation();
  const {row, name, key, price, previousPrice, currency, changedFields} =
    preview;
  const names = changedFields
    .map(field => t(`imports.fields.${field}`))
    .join(', ');
  return (
    <ListRow
      title={name}
      subtitle={describeRow(t, row, key)}
      trailing={
        price && (
          <Column gap={1} style={styles.prices}>
            <Text variant="rowTitle">{formatAmount(price, currency)}</Text>
            {previousPrice && previousPrice !== price && (
              <Text variant="caption" style={styles.previousPrice}>
                {formatAmount(previousPrice, currency)}
              </Text>
            )}
          </Column>
        )
      }>
      {preview.action === 'update' && (
        <Text variant="caption" color="primary">
          {t('imports.changed', {names})}
        </Text>
      )}
    </ListRow>
  );
};

export const RefusedRow = ({error}) => {
  const {t} = useTranslation();
  const {row, column, value, code, params, message} = error;
  return (
    <ListRow
      title={describeRow(t, row, value ? `${column} “${value}”` : column)}>
      <Text variant="caption" color="danger">
        {getErrorMessage({code, params, serverMessage: message})}
      </Text>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  prices: {alignItems: 'flex-end'},
  previousPrice: {textDecorationLine: 'line-through'},
});
