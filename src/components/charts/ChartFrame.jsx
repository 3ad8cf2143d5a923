import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import ChartTooltip from './ChartTooltip';

/**
 * The touch surface of a chart. While a finger is down, `findSelection(touchX)` returns `{ title, lines }`
 * for the tooltip, and `children(selection)` draws with it. Screen readers get `summary`.
 */
export default function ChartFrame({ summary, width, height, onLayout, findSelection, children }) {
  const [touchX, setTouchX] = useState(null);
  const selection = touchX === null ? null : findSelection(touchX);
  const trackTouch = ({ nativeEvent }) => setTouchX(nativeEvent.locationX);
  const clearTouch = () => setTouchX(null);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      onResponderRelease={clearTouch}
      onResponderTerminate={clearTouch}
      style={[styles.frame, { height }]}
    >
      <View style={styles.content}>
        <Svg width={width} height={height}>
          {children(selection)}
        </Svg>
        {selection ? (
          <ChartTooltip
            title={selection.title}
            lines={selection.lines}
            side={touchX > width / 2 ? 'left' : 'right'}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The first frame is drawn before the width is measured.
  frame: { overflow: 'hidden' },
  // Touches must target the frame itself, because locationX is relative to the touched view.
  content: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
