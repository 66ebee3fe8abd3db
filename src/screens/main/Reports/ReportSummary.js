import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BarChart,
  Card,
  ChangeBadge,
  Column,
  Row,
  Text,
  describeChange,
} from '../../../components';
import {
  calculateChange,
  calculatePointChange,
} from '../../../models/report/report';
import {formatCompactAmount} from '../../../utils/format-figures';
import {formatField, isPercentField} from './report-fields';

const MAX_BAR_COUNT = 5;

/** The headline figures, and a chart of the first of `rows`. */
export const ReportSummary = ({name, definition, report, rows}) => {
  const {t} = useTranslation();
  const {totals, previousTotals, currency} = report;
  const {
    chartField,
    headline: [field, secondField],
  } = definition;
  const isPoints = isPercentField(field);
  const change = (isPoints ? calculatePointChange : calculateChange)(
    totals[field],
    previousTotals?.[field],
  );
  const bars = rows.slice(0, MAX_BAR_COUNT).map(row => ({
    id: row.key,
    name: row.label,
    value: Number(row[chartField]),
    text: formatField(row, chartField, currency, formatCompactAmount),
    tone: definition.getTone?.(row),
  }));

  return (
    <Card>
      <Row spread wrap={!secondField}>
        <Column accessible gap={0} style={styles.figure}>
          <Text variant="caption">
            {t([`reports.${name}.headline`, `figures.${field}`])}
          </Text>
          <Row wrap>
            <Text variant="display">
              {formatField(totals, field, currency)}
            </Text>
            {secondField && (
              <ChangeBadge change={describeChange(change, {isPoints})} />
            )}
          </Row>
        </Column>
        {secondField ? (
          <Column accessible gap={6} style={styles.secondFigure}>
            <Text variant="caption" align="right">
              {t(`figures.${secondField}`)}
            </Text>
            <Text variant="figure" align="right">
              {formatField(totals, secondField, currency)}
            </Text>
          </Column>
        ) : (
          <ChangeBadge change={describeChange(change)} />
        )}
      </Row>
      <BarChart
        bars={bars}
        max={isPercentField(chartField) ? 100 : undefined}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  figure: {flexShrink: 1},
  secondFigure: {alignSelf: 'flex-start', maxWidth: '55%'},
});
