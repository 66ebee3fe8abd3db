import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, Notice, Photo, ValueRow} from '../../../components';
import {useServices} from '../../../hooks';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatDateTime} from '../../../utils/dates';

export const DeliveryProofCard = ({proof, retailerName}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {lat, lng, shortReason} = proof;
  return (
    <Card title={t('orderDetail.proof')}>
      {proof.photoUrl && (
        <Photo
          url={proof.photoUrl}
          label={t('delivery.photo')}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {shortReason && (
        <Notice
          tone="warning"
          text={t('orderDetail.shortReason', {
            reason: translateReason(shortReason),
          })}
        />
      )}
      <ValueRow label={t('delivery.receivedBy')} value={proof.receivedBy} />
      <ValueRow
        label={t('orderDetail.deliveredBy')}
        value={proof.deliveryUserName}
      />
      <ValueRow
        label={t('orderDetail.deliveredAt')}
        value={formatDateTime(proof.deliveredAt)}
      />
      <Button
        compact
        variant="secondary"
        icon="map-marker-check-outline"
        title={t('orderDetail.showDeliveryLocation')}
        onPress={() => links.openMaps({lat, lng, label: retailerName})}
      />
    </Card>
  );
};

const styles = StyleSheet.create({photo: {aspectRatio: 4 / 3}});
