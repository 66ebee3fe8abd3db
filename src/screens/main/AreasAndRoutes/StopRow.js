import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, IconTile, ListRow, Row} from '../../../components';
import {hasPin} from '../../../utils/distance';

export const StopRow = memo(({stop, index, isLast, onMove, onOpen}) => {
  const {t} = useTranslation();
  const {name, active} = stop;
  const warnings = [
    !active && t('common.inactive'),
    !hasPin(stop) && t('salesRoutes.noPin'),
  ];
  return (
    <ListRow
      leading={<IconTile text={String(index + 1)} size={32} />}
      title={name}
      subtitle={warnings.filter(Boolean).join(' · ')}
      subtitleColor="warning"
      action={
        <Row gap={0} style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            size={20}
            label={t('salesRoutes.moveUp', {name})}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            size={20}
            label={t('salesRoutes.moveDown', {name})}
            disabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </Row>
      }
      onPress={() => onOpen(index)}
    />
  );
});

const styles = StyleSheet.create({arrows: {marginRight: -12}});
