import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  HeroCard,
  Icon,
  ProgressBar,
  Row,
  Text,
  describeChange,
} from '../../../components';
import {
  calculateChange,
  calculatePointChange,
} from '../../../models/report/report';
import {radii, spacing, useColors} from '../../../theme';
import {
  formatCompactAmount,
  formatPercent,
} from '../../../utils/format-figures';
import {formatNumber} from '../../../utils/format-number';
import {tileStyles} from './tile-styles';

const describeTile = (title, value, change) =>
  [`${title}: ${value}`, change?.label].filter(Boolean).join(', ');

const ChangeText = ({
  change,
  color = change.tone,
  text = change.text,
  style,
}) => (
  <Row gap={4} style={style}>
    <Icon name={change.icon} size={14} color={color} />
    <Text variant="badge" color={color} style={styles.shrinking}>
      {text}
    </Text>
  </Row>
);

const ValueTile = ({dashboard, preset, onPress}) => {
  const {t} = useTranslation();
  const {heroOverlay} = useColors();
  const title = t('figures.orderValue');
  const value = formatCompactAmount(dashboard.orderValue, dashboard.currency);
  const change = describeChange(
    calculateChange(dashboard.orderValue, dashboard.previous.orderValue),
  );
  return (
    <HeroCard
      label={describeTile(title, value, change)}
      onPress={onPress}
      style={tileStyles.hero}>
      <Row gap={6}>
        <Icon name="wallet" size={18} color="onHero" />
        <Text variant="label" color="onHero">
          {title}
        </Text>
      </Row>
      <Text
        variant="display"
        color="onHero"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </Text>
      <ChangeText
        change={change ?? {icon: 'trending-neutral'}}
        color="onHero"
        text={
          change
            ? t(`dashboard.comparison.${preset}`, {change: change.text})
            : t('dashboard.noComparison')
        }
        style={[styles.heroChange, {backgroundColor: heroOverlay}]}
      />
    </HeroCard>
  );
};

const CountTile = ({title, count, change, icon, fill, color, onPress}) => (
  <Card
    label={describeTile(title, formatNumber(count), change)}
    onPress={onPress}
    style={[tileStyles.countTile, {backgroundColor: useColors()[fill]}]}>
    <Row spread wrap gap={0}>
      <Text variant="badge" color={color}>
        {title}
      </Text>
      {change && <ChangeText change={change} color={color} />}
    </Row>
    <Row spread gap={0}>
      <Text
        variant="figure"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.shrinking}>
        {formatNumber(count)}
      </Text>
      <Icon name={icon} size={18} color={color} />
    </Row>
  </Card>
);

const RateTile = ({dashboard, field, tone, onPress}) => {
  const {t} = useTranslation();
  const [title, rate] = [t(`figures.${field}`), dashboard[field]];
  const change = describeChange(
    calculatePointChange(rate, dashboard.previous[field]),
    {isPoints: true},
  );
  return (
    <Card
      label={describeTile(title, formatPercent(rate), change)}
      onPress={onPress}
      style={tileStyles.rateTile}>
      <Column gap={0}>
        <Text variant="caption">{title}</Text>
        <Row spread wrap gap={0}>
          <Text variant="figure">{formatPercent(rate)}</Text>
          {change && <ChangeText change={change} />}
        </Row>
      </Column>
      <ProgressBar progress={(rate ?? 0) / 100} tone={tone} />
    </Card>
  );
};

export const DashboardTiles = ({dashboard, preset, onOpenReport}) => {
  const {t} = useTranslation();
  return (
    <>
      <Row gap={spacing.gap} style={tileStyles.row}>
        <ValueTile
          dashboard={dashboard}
          preset={preset}
          onPress={() => onOpenReport('sales-by-product')}
        />
        <Column style={tileStyles.counts}>
          <CountTile
            title={t('figures.orderCount')}
            count={dashboard.orderCount}
            change={describeChange(
              calculateChange(
                dashboard.orderCount,
                dashboard.previous.orderCount,
              ),
            )}
            icon="receipt-text"
            fill="indigo"
            color="onHero"
            onPress={() => onOpenReport('order-status')}
          />
          <CountTile
            title={t('figures.activeRetailerCount')}
            count={dashboard.activeRetailerCount}
            icon="store"
            fill="amber"
            color="onAmber"
            onPress={() => onOpenReport('coverage')}
          />
        </Column>
      </Row>
      <Row gap={spacing.gap} style={tileStyles.row}>
        <RateTile
          dashboard={dashboard}
          field="fillRate"
          tone="success"
          onPress={() => onOpenReport('order-status')}
        />
        <RateTile
          dashboard={dashboard}
          field="coverage"
          tone="primary"
          onPress={() => onOpenReport('coverage')}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  heroChange: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.badge,
  },
  shrinking: {flexShrink: 1},
});
