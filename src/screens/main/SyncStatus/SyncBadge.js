import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';

/** Marks a record that is still in the queue. */
export const SyncBadge = ({hasFailed}) => {
  const {t} = useTranslation();
  return hasFailed ? (
    <Badge tone="danger" text={t('sync.failed')} />
  ) : (
    <Badge icon="clock-outline" text={t('sync.waiting')} />
  );
};
