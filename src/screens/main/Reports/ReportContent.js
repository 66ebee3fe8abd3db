import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Text} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {sortRows} from '../../../models/report/report';
import {REPORT_DEFINITIONS} from './report-definitions';
import {ReportSummary} from './ReportSummary';
import {ReportTable} from './ReportTable';

/** A loaded report. `filters` are the query parameters that reproduce it. */
export const ReportContent = ({
  name,
  report,
  period,
  filters,
  sort,
  onSort,
  onRefresh,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useWorkspace().membership;
  const definition = REPORT_DEFINITIONS[name];
  const rows = useMemo(() => {
    const namedRows = report.rows.map((row, index) => ({
      ...row,
      key: row.id ?? String(index),
      label: (definition.getName?.(row, t) ?? row.name) || t('reports.unnamed'),
    }));
    return sort ? sortRows(namedRows, sort) : namedRows;
  }, [report, definition, sort, t]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={definition.icon}
        tone={definition.tone}
        title={t([`reports.${name}.emptyTitle`, 'reports.emptyTitle'])}
        message={t([`reports.${name}.emptyMessage`, 'reports.emptyMessage'])}
        onRefresh={onRefresh}
      />
    );
  }

  const getRowAction = row => {
    const [route, params] = definition.getDrillDown?.(row, filters) || [];
    return route && (() => navigation.push(route, {period, ...params}));
  };
  const sharedProps = {name, definition, report, rows};
  return (
    <ReportTable
      {...sharedProps}
      nameTitle={t(`reports.${name}.rowName`, {context: role})}
      sort={sort}
      onSort={onSort}
      getRowAction={getRowAction}
      onRefresh={onRefresh}
      header={<ReportSummary {...sharedProps} />}
      footer={
        <Text variant="caption">
          {t([`reports.${name}.note`, 'reports.note'])}
        </Text>
      }
    />
  );
};
