import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from './palette';
import { HaulTruck } from './parts/HaulTruck';
import { Stroke } from './parts/Stroke';

const MAX_HEIGHT = 168;
/** In a lower scene, the top edge would crop the truck. */
const MIN_TRUCK_SCENE_HEIGHT = 104;

/** Draws at the bottom of its parent, in the height that the parent has. */
export function WelcomeLandscape() {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(Math.min(nativeEvent.layout.height, MAX_HEIGHT))}
    >
      <Svg
        width="100%"
        height={height}
        viewBox="-240 -132 480 168"
        preserveAspectRatio="xMidYMax slice"
      >
        <Path
          d="M-240-130h84l12 20h62l11 20H58l11-18h70l12-22h89V0h-480z"
          fill={palette.greenLight}
          opacity={0.14}
        />
        <Path
          d="M-240-108h76l13 26h46l13 26h168l13-24h52l13-26h86V0h-480z"
          fill={palette.greenDark}
        />
        <Path
          d="M-164-108l13 26h-21zM-105-82l13 26h-21zM89-80l7 24H76zM154-106l8 26h-21z"
          fill={palette.greenDeep}
          opacity={0.5}
        />
        <Path
          d="M-240-62h74l13 24h42l10 18h208l10-18h42l13-24h68V0h-480z"
          fill={palette.greenDeep}
        />
        <Rect x={-240} y={-8} width={480} height={44} fill={palette.greenDeepest} />
        <Stroke
          d="M-210 16h26M-150 16h26M-90 16h26M-30 16h26M30 16h26M90 16h26M150 16h26"
          color={palette.greenLight}
          opacity={0.2}
          width={2}
        />
        {height >= MIN_TRUCK_SCENE_HEIGHT && (
          <>
            <Path d="M64-38L240-20V4H150z" fill={palette.yellowPale} opacity={0.12} />
            <Ellipse rx={72} ry={4} fill={palette.black} opacity={0.25} />
            <HaulTruck />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
});
