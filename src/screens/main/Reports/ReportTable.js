import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {
  Column,
  Icon,
  List,
  MAX_FONT_SCALE,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {sizes, spacing} from '../../../theme';
import {formatField} from './report-fields';

const DIGIT_WIDTH = 9.5;
const MIN_COLUMN_WIDTH = 64;
// With less room than this for its name, a row has its figures on a second line.
const MIN_NAME_WIDTH = 96;
const HEADER_ITEM = {key: 'header', type: 'header'};
const TOTALS_ITEM = {key: 'totals', type: 'totals'};

const useFontScale = () =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

const SortButton = ({title, field, sort, onSort, style}) => {
  const {t} = useTranslation();
  const isSorted = sort?.field === field;
  return (
    <Touchable
      label={t('reports.sortBy', {title})}
      aria-selected={isSorted}
      onPress={() => onSort(field)}
      style={[styles.sortButton, style]}>
      <Text
        variant="caption"
        align={field === 'label' ? 'left' : 'right'}
        style={styles.shrinking}>
        {title}
      </Text>
      {isSorted && (
        <Icon
          name={sort.isDescending ? 'arrow-down' : 'arrow-up'}
          size={14}
          color="muted"
        />
      )}
    </Touchable>
  );
};

const TableRow = ({
  name,
  caption,
  cells,
  isTotal,
  hasChevronColumn,
  onPress,
}) => {
  const flexBasis = MIN_NAME_WIDTH * useFontScale();
  const Container = onPress ? Touchable : Row;
  return (
    <Container
      accessible
      onPress={onPress}
      style={[styles.row, styles.wrapping]}>
      <Column gap={0} style={[styles.name, {flexBasis}]}>
        <Text variant={isTotal ? 'rowTitle' : 'body'} numberOfLines={2}>
          {name}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </Column>
      <Row>
        {cells.map(({field, text, width}, index) => (
          <Text
            key={field}
            tabular
            align="right"
            variant={
              isTotal || index === cells.length - 1 ? 'rowTitle' : 'body'
            }
            style={{minWidth: width}}>
            {text}
          </Text>
        ))}
        {hasChevronColumn && (
          <View style={styles.chevron}>
            {onPress && <Icon name="chevron-right" size={18} color="muted" />}
          </View>
        )}
      </Row>
    </Container>
  );
};

/** The sortable, virtualized table. `getRowAction(row)` returns a row's press handler, if any. */
export const ReportTable = ({
  name,
  definition,
  report,
  rows,
  nameTitle,
  sort,
  onSort,
  getRowAction,
  ...listProps
}) => {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const {totals, currency} = report;
  const hasChevronColumn = rows.some(getRowAction);
  // A total is the longest text of its column, so it sets the width.
  const columns = definition.columns.map(field => ({
    field,
    width:
      fontScale *
      Math.max(
        MIN_COLUMN_WIDTH,
        DIGIT_WIDTH * formatField(totals, field, currency).length,
      ),
  }));

  const renderHeader = () => (
    <Row style={styles.wrapping}>
      <SortButton
        title={nameTitle}
        field="label"
        sort={sort}
        onSort={onSort}
        style={styles.nameTitle}
      />
      <Row>
        {columns.map(({field, width}) => (
          <SortButton
            key={field}
            title={t(`columns.${field}`)}
            field={field}
            sort={sort}
            onSort={onSort}
            style={{minWidth: width}}
          />
        ))}
        {hasChevronColumn && <View style={styles.chevron} />}
      </Row>
    </Row>
  );

  const renderItem = item => {
    if (item === HEADER_ITEM) {
      return renderHeader();
    }
    const isTotal = item === TOTALS_ITEM;
    const figures = isTotal ? totals : item;
    return (
      <TableRow
        name={
          isTotal ? t([`reports.${name}.total`, 'reports.total']) : item.label
        }
        caption={definition.getCaption?.(figures, t)}
        cells={columns.map(column => ({
          ...column,
          text: formatField(figures, column.field, currency),
        }))}
        isTotal={isTotal}
        hasChevronColumn={hasChevronColumn}
        onPress={isTotal ? undefined : getRowAction(item)}
      />
    );
  };

  return (
    <List
      isGrouped
      items={[HEADER_ITEM, ...rows, TOTALS_ITEM]}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
  },
  wrapping: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.inner,
    rowGap: 0,
  },
  name: {flexGrow: 1},
  sortButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  nameTitle: {flexGrow: 1, justifyContent: 'flex-start'},
  chevron: {width: 18, marginLeft: -6, marginRight: -6},
  shrinking: {flexShrink: 1},
});
