import {useTranslation} from 'react-i18next';
import {Button, Column, IconTile, ListRow, Sheet} from '../../../components';
import {getErrorMessage} from '../../../utils/errors';

/** `results` are `{order, error}`. Failures come first, since they need attention. */
export const BulkResultSheet = ({action, results, onClose}) => {
  const {t} = useTranslation();
  const failures = results.filter(result => result.error);
  const successes = results.filter(result => !result.error);
  const outcome = t(`selection.outcomes.${action}`);
  return (
    <Sheet
      isOpen
      title={t('selection.resultTitle', {
        outcome,
        done: successes.length,
        total: results.length,
      })}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={onClose} />}>
      <Column gap={0}>
        {[...failures, ...successes].map(({order, error}) => (
          <ListRow
            key={order.id}
            leading={
              <IconTile
                icon={error ? 'alert-circle-outline' : 'check'}
                tone={error ? 'danger' : 'success'}
              />
            }
            title={order.retailerName}
            subtitle={`${order.number} · ${error ? getErrorMessage(error) : outcome}`}
            subtitleColor={error ? 'danger' : 'muted'}
          />
        ))}
      </Column>
    </Sheet>
  );
};
