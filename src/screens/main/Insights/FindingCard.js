import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Icon, IconTile, Row, Text} from '../../../components';
import {spacing} from '../../../theme';

const OVERDUE_EVIDENCE = 'overdue-retailers';
const COLORS_BY_TONE = {
  negative: 'danger',
  warning: 'warning',
  positive: 'success',
  neutral: 'primary',
};
const ICONS_BY_TONE = {
  negative: 'trending-down',
  warning: 'alert-outline',
  positive: 'trending-up',
  neutral: 'chart-box-outline',
};
const ICONS_BY_KIND = {
  competitor_presence: 'tag-multiple-outline',
  competitor_top_shelf: 'tag-multiple-outline',
  coverage_gap: 'map-marker-off-outline',
  coverage_summary: 'store-check-outline',
  forecast: 'chart-timeline-variant',
  high_day: 'calendar-star',
  low_compliance: 'map-marker-alert-outline',
  low_day: 'calendar-alert',
  low_fill_rate: 'truck-alert-outline',
  many_overdue: 'store-clock-outline',
  scheme_uplift: 'tag-outline',
  some_overdue: 'store-clock-outline',
  top_product: 'package-variant-closed',
};

/** One finding. A press opens its evidence for the same dates. */
export const FindingCard = ({finding}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, from, to, areaId, areaName} = finding.evidence;
  const isOverdueList = name === OVERDUE_EVIDENCE;
  const color = COLORS_BY_TONE[finding.tone];
  const openEvidence = () =>
    isOverdueList
      ? navigation.navigate('OverdueRetailers')
      : navigation.navigate('Report', {
          name,
          areaId,
          title: areaName,
          period: {from, to},
        });

  return (
    <Card onPress={openEvidence} style={styles.card}>
      <Row gap={spacing.gap}>
        <IconTile
          icon={ICONS_BY_KIND[finding.kind] ?? ICONS_BY_TONE[finding.tone]}
          tone={color}
        />
        <Text variant="rowTitle" style={styles.title}>
          {finding.title}
        </Text>
        <Text
          variant="figure"
          color={color}
          align="right"
          style={styles.metric}>
          {finding.metric}
        </Text>
      </Row>
      <Text>{finding.detail}</Text>
      <Row gap={4}>
        <Text variant="label" color="primary">
          {isOverdueList ? t('insights.seeShops') : t(`reports.${name}.title`)}
        </Text>
        <Icon name="chevron-right" size={16} color="primary" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.inner},
  title: {flex: 1},
  metric: {maxWidth: '45%'},
});
