import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Chips,
  EmptyState,
  List,
  Notice,
  Text,
  ValueRow,
} from '../../../components';
import {formatAreaName} from '../../../models/area/area';
import {formatCategory} from '../../../models/retailer/category';
import {formatNumber} from '../../../utils/format-number';
import {OutcomeTabs, countOutcomes} from './OutcomeTabs';
import {ChangedRow, RefusedRow} from './PreviewRows';

const describeDefault = (t, field, value) => {
  if (value === null) {
    return t(`imports.defaults.${field}`);
  }
  switch (field) {
    case 'unit':
      return t(`units.${value}`);
    case 'category':
      return formatCategory(value);
    case 'area':
      return formatAreaName(value);
    default:
      return value;
  }
};

const describeUnchanged = (t, count) =>
  t('imports.unchanged', {count, total: formatNumber(count)});

const DefaultsCard = ({defaults}) => {
  const {t} = useTranslation();
  return (
    <Card title={t('imports.defaultsTitle')}>
      {defaults.map(({field, value, rowCount}) => (
        <ValueRow
          key={`${field} ${value}`}
          label={t('imports.defaultRows', {
            name: t(`imports.fields.${field}`),
            count: rowCount,
            total: formatNumber(rowCount),
          })}
          value={describeDefault(t, field, value)}
          color="title"
        />
      ))}
    </Card>
  );
};

const SeparatorCard = observer(({flow}) => {
  const {t} = useTranslation();
  return (
    <Card title={t('imports.separatorTitle')}>
      <Chips
        wrap
        options={[
          {value: '.', label: t('imports.separatorPoint')},
          {value: ',', label: t('imports.separatorComma')},
        ]}
        value={flow.decimalSeparator}
        onChange={separator => flow.chooseDecimalSeparator(separator)}
      />
    </Card>
  );
});

const PreviewHeader = observer(({flow, outcome, onChange}) => {
  const {t} = useTranslation();
  const {result, decimalSeparator} = flow;
  const {unchangedCount, errorCount, errors, defaults} = result;
  const isAmbiguous = errors.some(
    ({code}) => code === 'import_ambiguous_number',
  );
  return (
    <>
      <OutcomeTabs result={result} value={outcome} onChange={onChange} />
      {unchangedCount > 0 && (
        <Notice tone="success" text={describeUnchanged(t, unchangedCount)} />
      )}
      {(isAmbiguous || decimalSeparator) && <SeparatorCard flow={flow} />}
      {outcome === 'create' && defaults.length > 0 && (
        <DefaultsCard defaults={defaults} />
      )}
      {outcome === 'refuse' && errorCount > 0 && (
        <Notice tone="warning" text={t('imports.refusedHint')} />
      )}
    </>
  );
});

const NothingToImport = ({unchangedCount}) => {
  const {t} = useTranslation();
  const isUpToDate = unchangedCount > 0;
  return (
    <EmptyState
      icon={isUpToDate ? 'check-bold' : 'file-table-outline'}
      tone="success"
      title={t('imports.nothingToImport')}
      message={
        isUpToDate
          ? describeUnchanged(t, unchangedCount)
          : t('imports.onlyHeaders')
      }
    />
  );
};

const RowList = observer(({flow}) => {
  const {t} = useTranslation();
  const {rows, errors} = flow.result;
  const counts = countOutcomes(flow.result);
  const [outcome, setOutcome] = useState(
    Object.keys(counts).find(key => counts[key] > 0) ?? 'create',
  );
  const items =
    outcome === 'refuse'
      ? errors
      : rows.filter(({action}) => action === outcome);

  let footerText = null;
  if (items.length === 0) {
    footerText = t('imports.noRows');
  } else if (items.length < counts[outcome]) {
    footerText = t('imports.truncated', {
      shown: formatNumber(items.length),
      total: formatNumber(counts[outcome]),
    });
  }

  return (
    <List
      isGrouped
      items={items}
      keyExtractor={item => String(item.row)}
      header={
        <PreviewHeader flow={flow} outcome={outcome} onChange={setOutcome} />
      }
      renderItem={item =>
        item.action ? (
          <ChangedRow preview={item} />
        ) : (
          <RefusedRow error={item} />
        )
      }
      footer={
        footerText && (
          <Text variant="caption" align="center">
            {footerText}
          </Text>
        )
      }
    />
  );
});

export const PreviewStep = observer(({flow}) => {
  const {errorCount, unchangedCount} = flow.result;
  // A chosen separator can be wrong, so its card stays on screen.
  return flow.changeCount + errorCount > 0 || flow.decimalSeparator ? (
    <RowList flow={flow} />
  ) : (
    <NothingToImport unchangedCount={unchangedCount} />
  );
});
