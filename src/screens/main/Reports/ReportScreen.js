import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chips,
  Header,
  PeriodControl,
  ResourceView,
  Screen,
  Toolbar,
} from '../../../components';
import {useWorkspaceStore} from '../../../hooks';
import {DEFAULT_PERIOD} from '../../../models/report/period';
import {toggleSort} from '../../../models/report/report';
import {ReportStore} from '../../../models/report/report-store';
import {formatDateRange} from '../../../utils/format-figures';
import {REPORT_DEFINITIONS} from './report-definitions';
import {ReportContent} from './ReportContent';
import {ReportSkeleton} from './ReportSkeleton';
import {ShareCsvButton} from './ShareCsvButton';

const ALL_COMPANIES = 'all';

/** Lets a distributor choose among its companies, and all of them if their amounts add up. */
const CompanyChips = ({report, companyId, onChange}) => {
  const {t} = useTranslation();
  if (!report || report.companies.length < 2) {
    return null;
  }
  const options = report.companies.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  const allOption = {value: ALL_COMPANIES, label: t('reports.allCompanies')};
  return (
    <Chips
      options={report.canCombineCompanies ? [allOption, ...options] : options}
      value={
        companyId ??
        (report.canCombineCompanies ? ALL_COMPANIES : report.companyId)
      }
      onChange={value => onChange(value === ALL_COMPANIES ? undefined : value)}
    />
  );
};

/** Route parameters: the report's `name`, and optionally `period`, `areaId` and the area's `title`. */
const ReportScreen = observer(({route}) => {
  const {name, areaId, title} = route.params;
  const {t} = useTranslation();
  const store = useWorkspaceStore(ReportStore);
  const [period, setPeriod] = useState(route.params.period ?? DEFAULT_PERIOD);
  const [companyId, setCompanyId] = useState();
  const [sort, setSort] = useState(REPORT_DEFINITIONS[name].initialSort);
  const resource = useMemo(
    () => store.createReport(name, {...period, companyId, areaId}),
    [store, name, period, companyId, areaId],
  );
  const report = resource.data;
  // The chips stay while the next report loads, and when it cannot be loaded.
  const [latestReport, setLatestReport] = useState(report);
  if (report && report !== latestReport) {
    setLatestReport(report);
  }
  const filters = report && {
    from: report.from,
    to: report.to,
    companyId,
    areaId,
  };

  const header = (
    <Header
      title={t(`reports.${name}.title`)}
      subtitle={[title, report && formatDateRange(report)]
        .filter(Boolean)
        .join(' · ')}
      action={
        report?.rows.length > 0 && (
          <ShareCsvButton onShare={() => store.shareReport(name, filters)} />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <Toolbar>
        <PeriodControl period={period} onChange={setPeriod} />
        <CompanyChips
          report={latestReport}
          companyId={companyId}
          onChange={setCompanyId}
        />
      </Toolbar>
      <ResourceView resource={resource} skeleton={<ReportSkeleton />}>
        {data => (
          <ReportContent
            name={name}
            report={data}
            period={period}
            filters={filters}
            sort={sort}
            onSort={field => setSort(toggleSort(sort, field))}
            onRefresh={resource.load}
          />
        )}
      </ResourceView>
    </Screen>
  );
});

export default ReportScreen;
