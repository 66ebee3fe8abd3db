import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog, ReasonSheet} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {runWithToast, showErrorToast, showToast} from '../../../utils/toasts';

const FOOTER_ACTIONS = ['cancel', 'reject', 'accept'];

export const hasOrderActions = order =>
  FOOTER_ACTIONS.some(action => order.allowedActions.includes(action));

export const OrderActions = ({order: {id, number, allowedActions}}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(OrderBookStore);
  const [pendingAction, setPendingAction] = useState(null);
  const close = () => setPendingAction(null);

  const reject = async reason => {
    try {
      await store.rejectOrder(id, reason);
      showToast(t('orderDetail.rejectedToast', {number}));
    } catch (error) {
      // A conflict reloads the order and removes the sheet, so the message needs a toast.
      if (error.status !== 409) {
        throw error;
      }
      showErrorToast(error);
    }
  };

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
        onClose={close}
      />
      {pendingAction === 'reject' && (
        <ReasonSheet
          title={t('orderDetail.rejectTitle', {number})}
          suggestions={t('orderDetail.rejectReasons', {returnObjects: true})}
          submitTitle={t('orderDetail.rejectConfirm')}
          onSubmit={reject}
          onClose={close}
        />
      )}
    </>
  );
};
