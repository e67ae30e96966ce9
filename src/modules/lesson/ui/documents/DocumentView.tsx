import { View } from 'react-native';

import { LightThemeProvider } from '@/lib/theme';

import { DangerTag } from './DangerTag';
import type { DocumentProps } from './DocumentParts';
import { Permit } from './Permit';
import { Procedure } from './Procedure';
import { Report } from './Report';
import { SafetyDataSheet } from './SafetyDataSheet';
import { ShiftLog } from './ShiftLog';
import { SiteSign } from './SiteSign';

const LAYOUTS = {
  tag: DangerTag,
  sign: SiteSign,
  permit: Permit,
  safety_data_sheet: SafetyDataSheet,
  shift_log: ShiftLog,
  procedure: Procedure,
  report: Report,
};

export function DocumentView({ document }: DocumentProps) {
  const Layout = LAYOUTS[document.kind];
  const content = <Layout document={document} />;
  // Workers recognize a tag or a sign by its colors.
  const hasFixedColors = document.kind === 'tag' || document.kind === 'sign';

  // A document has no control, so it takes focus itself to be scrollable by keyboard.
  return (
    <View tabIndex={0} accessibilityLanguage="en">
      {hasFixedColors ? <LightThemeProvider>{content}</LightThemeProvider> : content}
    </View>
  );
}
