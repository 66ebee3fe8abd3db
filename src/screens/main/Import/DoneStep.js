import {useTranslation} from 'react-i18next';
import {Card, EmptyState, Notice, ValueRow} from '../../../components';
import {formatNumber} from '../../../utils/format-number';
import {countOutcomes} from './OutcomeTabs';

export const DoneStep = ({flow: {file, result}}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="check-bold"
      tone="success"
      title={t('imports.doneTitle')}
      message={t('imports.doneMessage', {name: file.name})}>
      <Card>
        {Object.entries(countOutcomes(result)).map(([outcome, count]) => (
          <ValueRow
            key={outcome}
            label={t(`imports.outcomes.${outcome}`)}
            value={formatNumber(count)}
            color="title"
          />
        ))}
      </Card>
      {result.errorCount > 0 && (
        <Notice tone="warning" text={t('imports.refusedHint')} />
      )}
    </EmptyState>
  );
};
