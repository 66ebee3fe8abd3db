import i18next from 'i18next';
import {useTranslation} from 'react-i18next';
import {Button, Column, IconTile, ListRow, Sheet} from '../../../components';
import {getErrorMessage} from '../../../utils/errors';

/** Returns a text such as "Accepted 2 of 3". */
export const summarizeResults = (action, results) =>
  i18next.t('selection.resultTitle', {
    outcome: i18next.t(`selection.outcomes.${action}`),
    done: results.filter(({error}) => !error).length,
    total: results.length,
  });

/** `results` are `{order, error}`. Failures come first, since they need attention. */
export const BulkResultSheet = ({action, results, onClose}) => {
  const {t} = useTranslation();
  const failures = results.filter(result => result.error);
  const successes = results.filter(result => !result.error);
  const outcome = t(`selection.outcomes.${action}`);
  return (
    <Sheet
      isOpen
      title={summarizeResults(action, results)}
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
