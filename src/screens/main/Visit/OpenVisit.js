import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Column,
  ConfirmDialog,
  IconTile,
  ListCard,
  ListRow,
  PhotoErrorNotice,
  ReasonSheet,
  Row,
  Screen,
  ScreenContent,
  SuggestedOrderCard,
} from '../../../components';
import {usePhotoCapture, useWorkspace, useWorkspaceStore} from '../../../hooks';
import {listPresetReasons} from '../../../models/reason/preset-reasons';
import {VisitStore} from '../../../models/visit/visit-store';
import {spacing} from '../../../theme';
import {runWithToast, showToast} from '../../../utils/toasts';
import {describeOrders} from '../Route/stop-labels';
import {StopBadge} from '../Route/StopRow';
import {CheckInCard} from './CheckInCard';
import {CheckOutButton} from './CheckOutButton';
import {RecentOrders} from './RecentOrders';
import {VisitHeader} from './VisitHeader';

const PhotoRow = ({hasPhoto, onCapture}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="camera-outline" tone="violet" />}
      title={t('visit.photo')}
      subtitle={!hasPhoto && t('visit.optional')}
      trailing={
        hasPhoto ? (
          <Badge tone="success" icon="check" text={t('visit.photoSaved')} />
        ) : undefined
      }
      onPress={hasPhoto ? undefined : onCapture}
    />
  );
};

export const OpenVisit = observer(({visit, retailer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visits = useWorkspaceStore(VisitStore);
  const {currency} = useWorkspace().membership;
  const {capturePhoto, errorCode: photoErrorCode} = usePhotoCapture();
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const orders = visits.listOrders(visit);
  const hasOrder = orders.length > 0;

  const checkOut = async (outcome, reason) => {
    await visits.checkOut(visit, {outcome, reason});
    showToast(t('visit.checkedOut'));
    navigation.goBack();
  };
  const addPhoto = async () => {
    const path = await capturePhoto();
    if (path) {
      await runWithToast(() => visits.addPhoto(visit, path));
    }
  };
  const openShop = () => navigation.navigate('Shop', {retailer});

  const buttons = hasOrder ? (
    <>
      <Button
        variant="secondary"
        title={t('visit.bookMore')}
        onPress={openShop}
      />
      <CheckOutButton visit={visit} />
    </>
  ) : (
    <>
      <Button
        variant="secondary"
        title={t('visit.checkOut')}
        onPress={() => setChosenOutcome('no_order')}
      />
      <Button
        grow
        icon="cart-plus"
        title={t('visit.bookOrder')}
        onPress={openShop}
      />
    </>
  );
  const footer = (
    <Column grow>
      <PhotoErrorNotice errorCode={photoErrorCode} />
      <Row gap={spacing.gap}>{buttons}</Row>
    </Column>
  );

  return (
    <Screen header={<VisitHeader retailer={retailer} />} footer={footer}>
      <ScreenContent>
        <CheckInCard visit={visit} retailer={retailer} />
        {!hasOrder && (
          <SuggestedOrderCard retailer={retailer} onStart={openShop} />
        )}
        <ListCard>
          {hasOrder && (
            <ListRow
              leading={<IconTile icon="cart-check" tone="success" />}
              title={t('visit.orderBooked', {count: orders.length})}
              subtitle={describeOrders(orders, currency)}
              trailing={<StopBadge status="ordered" />}
            />
          )}
          {!hasOrder && (
            <ListRow
              leading={<IconTile icon="cart-off" tone="warning" />}
              title={t('visitOutcome.no_order')}
              subtitle={t('visit.noOrderHint')}
              onPress={() => setChosenOutcome('no_order')}
            />
          )}
          <PhotoRow
            hasPhoto={visit.hasPhoto || Boolean(visit.photoUrl)}
            onCapture={addPhoto}
          />
          {!hasOrder && (
            <ListRow
              leading={<IconTile icon="store-off-outline" tone="muted" />}
              title={t('visitOutcome.closed')}
              subtitle={t('visit.closedHint')}
              onPress={() => setChosenOutcome('closed')}
            />
          )}
        </ListCard>
        <RecentOrders retailer={retailer} />
      </ScreenContent>
      {chosenOutcome === 'no_order' && (
        <ReasonSheet
          title={t('visit.noOrderTitle')}
          suggestions={listPresetReasons('noOrder')}
          submitTitle={t('visit.checkOut')}
          variant="primary"
          onSubmit={reason => checkOut('no_order', reason)}
          onClose={() => setChosenOutcome(null)}
        />
      )}
      <ConfirmDialog
        isOpen={chosenOutcome === 'closed'}
        variant="primary"
        title={t('visit.closedTitle')}
        message={t('visit.closedMessage', {name: retailer.name})}
        confirmTitle={t('visit.checkOut')}
        onConfirm={() => runWithToast(() => checkOut('closed'))}
        onClose={() => setChosenOutcome(null)}
      />
    </Screen>
  );
});
