import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Row, Text} from '../../../components';
import {MAX_SELECTED_ORDER_COUNT} from '../../../constants/limits';
import {spacing} from '../../../theme';

/** Shows `summary` and "Select", or while selecting the number of selected orders. */
export const SelectionBar = ({selection, summary, isSelectable = true}) => {
  const {t} = useTranslation();
  const count = selection.selectedOrders.length;
  const countText =
    count === MAX_SELECTED_ORDER_COUNT
      ? t('selection.limitReached', {count})
      : t('common.selectedCount', {count});
  return (
    <Row gap={spacing.screen} style={styles.bar}>
      <Text
        variant={selection.isActive ? 'label' : 'caption'}
        numberOfLines={2}
        style={styles.summary}>
        {selection.isActive ? countText : summary}
      </Text>
      {selection.isActive ? (
        <>
          <Button
            variant="link"
            title={t('selection.selectAll')}
            onPress={selection.addAll}
          />
          <Button
            variant="link"
            title={t('common.cancel')}
            onPress={selection.stop}
            style={styles.lastLink}
          />
        </>
      ) : (
        isSelectable && (
          <Button
            variant="link"
            title={t('selection.select')}
            onPress={selection.start}
            style={styles.lastLink}
          />
        )
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: 48, marginTop: -8, marginBottom: -10},
  summary: {flex: 1},
  lastLink: {justifyContent: 'flex-end'},
});
