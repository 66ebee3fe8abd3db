import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, Defs, G, Line, LinearGradient, Stop} from 'react-native-svg';
// The package's root would add every chart type to the bundle.
import {VictoryArea} from 'victory-native/lib/components/victory-area';
import {VictoryAxis} from 'victory-native/lib/components/victory-axis';
import {createStyles, fonts, radii, useColors} from '../../theme';
import {formatWithPattern} from '../../utils/dates';
import {formatAxisValue, formatWholeAmount} from '../../utils/format-figures';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {ChartCanvas} from './ChartCanvas';

const HEIGHT = 108;
const PADDING = {top: 16, right: 6, bottom: 8};
const TICK_CHARACTER_WIDTH = 6;
const TICK_GAP = 6;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ROUND_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** Returns the smallest round step of which two reach `maxValue`. */
const chooseTickStep = maxValue => {
  const minStep = Math.max(maxValue / 2, 50);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude * ROUND_FACTORS.find(factor => factor * magnitude >= minStep)
  );
};

/** Returns the three ticks of the value axis, and the width that their labels need. */
const buildAxis = (values, currency) => {
  const step = chooseTickStep(Math.max(...values));
  const ticks = [0, step, 2 * step];
  const labels = ticks.map(tick => formatAxisValue(tick, currency));
  const labelLength = Math.max(...labels.map(label => label.length));
  return {
    ticks,
    labels,
    width: 2 * TICK_GAP + TICK_CHARACTER_WIDTH * labelLength,
  };
};

const getPlotWidth = (width, axis) => width - axis.width - PADDING.right;

const Plot = ({canvasProps, values, axis, markedIndex, isSelected}) => {
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  const maxValue = axis.ticks.at(-1);
  const lastIndex = values.length - 1;
  const sharedProps = {
    ...canvasProps,
    padding: {...PADDING, left: axis.width},
    domain: {x: [0, lastIndex], y: [0, maxValue]},
  };
  const baseline = HEIGHT - PADDING.bottom;
  const x =
    axis.width +
    (getPlotWidth(canvasProps.width, axis) * markedIndex) / lastIndex;
  const y =
    baseline - ((baseline - PADDING.top) * values[markedIndex]) / maxValue;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <VictoryAxis
        {...sharedProps}
        dependentAxis
        crossAxis={false}
        tickValues={axis.ticks}
        tickFormat={axis.labels}
        style={{
          axis: {stroke: 'none'},
          grid: {stroke: colors.border},
          tickLabels: {
            fill: colors.muted,
            fontFamily: fonts.regular,
            fontSize: 11,
            padding: TICK_GAP,
          },
        }}
      />
      <VictoryArea
        {...sharedProps}
        data={values}
        interpolation="monotoneX"
        groupComponent={<G />}
        style={{
          data: {
            fill: `url(#${gradientId})`,
            stroke: colors.primary,
            strokeWidth: 2.5,
          },
        }}
      />
      {isSelected && (
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2={baseline}
          stroke={colors.muted}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
};

/** The line of `days`, each `{date, orderValue}`. A touch shows the value of the nearest day. */
export const SalesChart = ({days, currency}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const values = days.map(day => Number(day.orderValue));
  const axis = buildAxis(values, currency);
  const lastIndex = days.length - 1;
  const markedIndex = selectedIndex ?? lastIndex;
  const {date, orderValue} = days[markedIndex];
  const dayText = `${formatWithPattern(date, 'EEE d MMM')} · ${formatWholeAmount(orderValue, currency)}`;

  const selectDay = index =>
    setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  const handleTouch = ({nativeEvent}) =>
    selectDay(
      Math.round(
        ((nativeEvent.locationX - axis.width) / getPlotWidth(width, axis)) *
          lastIndex,
      ),
    );
  const handleAdjust = ({nativeEvent}) =>
    selectDay(markedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <View
      accessible
      role="slider"
      aria-label={t('dashboard.salesLine')}
      aria-valuetext={dayText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjust}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouch}
      onResponderMove={handleTouch}
      style={styles.chart}>
      <ChartCanvas height={HEIGHT} onWidthChange={setWidth}>
        {canvasProps => (
          <Plot
            canvasProps={canvasProps}
            values={values}
            axis={axis}
            markedIndex={markedIndex}
            isSelected={selectedIndex !== null}
          />
        )}
      </ChartCanvas>
      <Row spread style={{paddingLeft: axis.width}}>
        {[0, Math.round(lastIndex / 2), lastIndex].map(index => (
          <Text key={index} variant="caption" style={styles.date}>
            {formatWithPattern(days[index].date, 'd MMM')}
          </Text>
        ))}
      </Row>
      {selectedIndex !== null && (
        <Row gap={0} style={styles.tooltipTrack}>
          <View style={{flex: selectedIndex}} />
          <Text variant="badge" color="onInverse" style={styles.tooltip}>
            {dayText}
          </Text>
          <View style={{flex: lastIndex - selectedIndex}} />
        </Row>
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  // Touches are measured from this view's edge, so no child may be their target.
  chart: {pointerEvents: 'box-only'},
  date: {fontSize: 11},
  tooltipTrack: {
    position: 'absolute',
    top: -10,
    left: 20,
    right: 0,
  },
  tooltip: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.inverse,
  },
}));
