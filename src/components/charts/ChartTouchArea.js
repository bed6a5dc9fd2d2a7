import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/**
 * Covers its parent and calls `onTouch({x, y})` on a tap or a horizontal drag. A vertical drag
 * is left to the enclosing scroll view.
 */
export const ChartTouchArea = ({ onTouch }) => {
  const handleEvent = ({ x, y }) => onTouch({ x, y });
  const tap = useTapGesture({ runOnJS: true, onActivate: handleEvent });
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: handleEvent,
  });
  const gesture = useCompetingGestures(drag, tap);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
};
