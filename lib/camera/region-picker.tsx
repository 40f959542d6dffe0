import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { GestureResponderEvent, ViewStyle } from 'react-native';

import { boxBetween, linesWithin } from '@/core/camera/regions';
import type { Point } from '@/core/geometry';
import type { Box, OcrLines } from '@/core/protocol/ocr';

import { useText } from '../i18n/text-context';
import { View } from '../platform/primitives';
import { SQUARE } from './viewfinder';

const placed = ({ left, top, right, bottom }: Box): ViewStyle => ({
  left: `${100 * left}%`,
  top: `${100 * top}%`,
  width: `${100 * (right - left)}%`,
  height: `${100 * (bottom - top)}%`,
});

interface RegionPickerProps {
  /** A square JPEG in base64. */
  image: string;
  lines: OcrLines;
  chosen: OcrLines;
  onSelect: (chosen: OcrLines) => void;
  /** A list around the picker must not scroll under a stroke. */
  onDrawing: (isDrawing: boolean) => void;
}

/** The photo, on which a stroke marks the words to translate. */
export function RegionPicker({
  image,
  lines,
  chosen,
  onSelect,
  onDrawing,
}: RegionPickerProps): ReactElement {
  const t = useText();
  const side = useRef(1);
  const start = useRef({ locationX: 0, locationY: 0, pageX: 0, pageY: 0 });
  const [drawn, setDrawn] = useState<Box | null>(null);
  // Only the first touch is sure to be located in this view: later ones may have left it.
  const pointOf = ({ pageX, pageY }: { pageX: number; pageY: number }): Point => ({
    x: (start.current.locationX + pageX - start.current.pageX) / side.current,
    y: (start.current.locationY + pageY - start.current.pageY) / side.current,
  });
  const strokeTo = ({ nativeEvent }: GestureResponderEvent): Box =>
    boxBetween(pointOf(start.current), pointOf(nativeEvent));
  const finish = (): void => {
    setDrawn(null);
    onDrawing(false);
  };
  return (
    <View
      role="img"
      aria-label={t('camera.photo')}
      className={`${SQUARE} web:cursor-crosshair web:touch-none web:select-none`}
      onLayout={({ nativeEvent }) => (side.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
        start.current = { locationX, locationY, pageX, pageY };
        onDrawing(true);
      }}
      onResponderMove={(event) => setDrawn(strokeTo(event))}
      onResponderTerminate={finish}
      onResponderRelease={(event) => {
        onSelect(linesWithin(lines, strokeTo(event)));
        finish();
      }}
    >
      <View className="pointer-events-none absolute inset-0">
        <Image
          source={{ uri: `data:image/jpeg;base64,${image}` }}
          style={StyleSheet.absoluteFill}
        />
        {(drawn === null ? chosen : linesWithin(lines, drawn)).flat().map(({ box }, place) => (
          <View
            key={place}
            className="absolute rounded-sm bg-accent opacity-30"
            style={placed(box)}
          />
        ))}
        {drawn !== null && (
          <View className="absolute border-2 border-accent" style={placed(drawn)} />
        )}
      </View>
    </View>
  );
}
