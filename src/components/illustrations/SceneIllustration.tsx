import type { WorkSetting } from '@caplamp/domain/common';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse, G, Rect } from 'react-native-svg';

import { useAppTheme } from '@/lib/theme';

import { selectBackdrop } from './backdrops/select-backdrop';
import { palette } from './palette';
import { SUBJECTS, type SubjectName } from './subjects';

interface SceneIllustrationProps {
  setting: WorkSetting;
  subject: SubjectName;
  /** Selects the backdrop variant. Pass the scenario id. */
  seed: string;
  /** Grays out the scene of a locked item. */
  muted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Fills its parent and crops the backdrop. The whole subject is visible at aspect ratios from 1.1
 * to 3.8. The origin of the view box is on the ground below the subject.
 */
export const SceneIllustration = memo(function SceneIllustration({
  setting,
  subject,
  seed,
  muted = false,
  style,
}: SceneIllustrationProps) {
  const { Backdrop, isMirrored } = selectBackdrop(setting, subject, seed);
  const Subject = SUBJECTS[subject];
  const mutedColor = useAppTheme().dark ? palette.charcoal : palette.steelLight;
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-224 -120 448 140"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={`scale(${isMirrored ? -1 : 1} 1)`}>
          <Backdrop />
        </G>
        <Ellipse rx={76} ry={4.5} fill={palette.black} opacity={0.22} />
        <Subject />
        {muted && (
          <Rect x={-224} y={-120} width={448} height={140} fill={mutedColor} opacity={0.68} />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { width: '100%', height: '100%', overflow: 'hidden' },
});
