import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

/** An SVG as wide as its parent. `children` receives the props that a Victory component needs. */
export const ChartCanvas = ({height, onWidthChange, children}) => {
  const [width, setWidth] = useState(0);
  const handleLayout = ({nativeEvent}) => {
    setWidth(nativeEvent.layout.width);
    onWidthChange?.(nativeEvent.layout.width);
  };
  return (
    <View
      aria-hidden
      testID="chart-canvas"
      onLayout={handleLayout}
      style={[styles.canvas, {height}]}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          {children({standalone: false, width, height})}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: {pointerEvents: 'none'},
  drawing: {position: 'absolute'},
});
