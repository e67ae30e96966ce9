import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Row } from '@/components';
import { LightThemeProvider, useAppTheme } from '@/lib/theme';

import { BandedSections, FieldGrid, Page, TitleBlock, type DocumentProps } from './DocumentParts';

function HazardPictogram() {
  const { colors, tones } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={68} height={68}>
        <Path
          d="M34 4 64 34 34 64 4 34z"
          fill={colors.surface}
          stroke={tones.danger.solid}
          strokeWidth={5}
        />
        <Path d="M29.5 22a4.5 4 0 0 1 9 0L36 38h-4z" fill={colors.onSurface} />
        <Circle cx={34} cy={45} r={3.5} fill={colors.onSurface} />
      </Svg>
    </View>
  );
}

export function SafetyDataSheet({ document }: DocumentProps) {
  const { tones } = useAppTheme();
  return (
    <Page>
      <Row gap="md">
        <TitleBlock document={document} />
        <LightThemeProvider>
          <HazardPictogram />
        </LightThemeProvider>
      </Row>
      <FieldGrid document={document} />
      <BandedSections document={document} bandColor={tones.neutral.solid} />
    </Page>
  );
}
