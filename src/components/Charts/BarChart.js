import {StyleSheet} from 'react-native';
import {Rect} from 'react-native-svg';
// The package's root would add every chart type to the bundle.
import {VictoryBar} from 'victory-native/lib/components/victory-bar';
import {useColors} from '../../theme';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {ChartCanvas} from './ChartCanvas';

const BAR_HEIGHT = 12;
const CORNER_RADIUS = 4;
// Victory deforms the corners of a shorter bar.
const MIN_BAR_LENGTH = 2 * CORNER_RADIUS + 1;

/** `share` runs from 0 to 1. */
const Bar = ({share, tone = 'primary', hasTrack}) => {
  const colors = useColors();
  return (
    <ChartCanvas height={BAR_HEIGHT}>
      {canvasProps => (
        <>
          {hasTrack && (
            <Rect
              width="100%"
              height="100%"
              rx={CORNER_RADIUS}
              fill={colors.mutedTint}
            />
          )}
          {share > 0 && (
            <VictoryBar
              {...canvasProps}
              horizontal
              data={[
                {x: 0, y: Math.max(share, MIN_BAR_LENGTH / canvasProps.width)},
              ]}
              domain={{x: [-1, 1], y: [0, 1]}}
              padding={0}
              barWidth={BAR_HEIGHT}
              cornerRadius={{top: CORNER_RADIUS, bottom: CORNER_RADIUS}}
              style={{data: {fill: colors[tone]}}}
            />
          )}
        </>
      )}
    </ChartCanvas>
  );
};

/** Labelled horizontal `bars`, each `{id, name, value, text, tone?}`. `max` fixes the scale. */
export const BarChart = ({bars, max}) => {
  const scale = max ?? Math.max(...bars.map(bar => bar.value));
  return bars.map(bar => (
    <Column key={bar.id} accessible gap={4}>
      <Row spread>
        <Text
          variant="caption"
          color="text"
          numberOfLines={1}
          style={styles.name}>
          {bar.name}
        </Text>
        <Text variant="caption" tabular>
          {bar.text}
        </Text>
      </Row>
      <Bar share={bar.value / scale} tone={bar.tone} hasTrack={Boolean(max)} />
    </Column>
  ));
};

const styles = StyleSheet.create({name: {flexShrink: 1}});
