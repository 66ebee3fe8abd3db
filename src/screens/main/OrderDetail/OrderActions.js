import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog, ReasonSheet} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {listPresetReasons} from '../../../models/reason/preset-reasons';
import {runWithToast, showErrorToast, showToast} from '../../../utils/toasts';
import {AssignSheet} from '../OrderSelection/AssignSheet';
import {DeliverButton} from './DeliverButton';

const FOOTER_ACTIONS = [
  'cancel',
  'reject',
  'accept',
  'assign',
  'dispatch',
  'deliver',
];

export const hasOrderActions = order =>
  FOOTER_ACTIONS.some(action => order.allowedActions.includes(action));

export const OrderActions = ({
  order: {id, number, allowedActions, deliveryUserId},
}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(OrderBookStore);
  const [pendingAction, setPendingAction] = useState(null);
  const closeOverlay = () => setPendingAction(null);

  // A sheet shows its own errors, but a conflict reloads the order and can remove the sheet.
  const submitFromSheet = async (request, successText) => {
    try {
      await request;
      showToast(successText);
    } catch (error) {
      if (error.status !== 409) {
        throw error;
      }
      showErrorToast(error);
    }
  };
  const rejectOrder = reason =>
    submitFromSheet(
      store.rejectOrder(id, reason),
      t('orderDetail.rejectedToast', {number}),
    );
  const assignOrder = ({userId, name}) =>
    submitFromSheet(
      store.assignOrder(id, userId),
      t('orderDetail.assignedToast', {number, name}),
    );
  const canDispatch = allowedActions.includes('dispatch');

  return (
    <>
      {allowedActions.includes('cancel') && (
        <Button
          grow
          variant="danger"
          title={t('orderDetail.cancel')}
          onPress={() => setPendingAction('cancel')}
        />
      )}
      {allowedActions.includes('reject') && (
        <Button
          variant="danger"
          title={t('orderDetail.reject')}
          onPress={() => setPendingAction('reject')}
        />
      )}
      {allowedActions.includes('accept') && (
        <Button
          grow
          title={t('orderDetail.accept')}
          onPress={() =>
            runWithToast(
              () => store.acceptOrder(id),
              t('orderDetail.acceptedToast', {number}),
            )
          }
        />
      )}
      {allowedActions.includes('assign') && (
        <Button
          grow
          variant={canDispatch || deliveryUserId ? 'secondary' : 'primary'}
          title={
            deliveryUserId ? t('assignment.reassign') : t('assignment.assign')
          }
          onPress={() => setPendingAction('assign')}
        />
      )}
      {canDispatch && (
        <Button
          grow
          title={t('orderDetail.dispatch')}
          onPress={() =>
            runWithToast(
              () => store.dispatchOrder(id),
              t('orderDetail.dispatchedToast', {number}),
            )
          }
        />
      )}
      {allowedActions.includes('deliver') && <DeliverButton orderId={id} />}
      {pendingAction === 'assign' && (
        <AssignSheet
          title={t('assignment.assignOrder', {number})}
          onAssign={assignOrder}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={pendingAction === 'cancel'}
        title={t('orderDetail.cancelTitle', {number})}
        message={t('orderDetail.cancelMessage')}
        confirmTitle={t('orderDetail.cancel')}
        cancelTitle={t('orderDetail.keep')}
        onConfirm={() =>
          runWithToast(
            () => store.cancelOrder(id),
            t('orderDetail.cancelledToast', {number}),
          )
        }
        onClose={closeOverlay}
      />
      {pendingAction === 'reject' && (
        <ReasonSheet
          title={t('orderDetail.rejectTitle', {number})}
          suggestions={listPresetReasons('rejection')}
          submitTitle={t('orderDetail.rejectConfirm')}
          onSubmit={rejectOrder}
          onClose={closeOverlay}
        />
      )}
    </>
  );
};
