import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Headphones from 'lucide-react-native/icons/headphones';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  Column,
  Icon,
  IconDisc,
  MAX_CHROME_FONT_SCALE,
  Row,
  SaveError,
  SwitchRow,
  Text,
  Touchable,
} from '@/components';
import { SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

import { useRadioPreferences } from '../../data/use-radio-preferences';

/** Any other channel name, such as "Emergency", is shown as its author wrote it. */
const NUMBERED_CHANNEL = /^Channel (\d+)$/;

const OPTIONS = [
  { name: 'squelch', icon: Radio },
  { name: 'noise', icon: AudioWaveform },
  { name: 'listenOnly', icon: Headphones },
] as const;

export function RadioStrip({ channel, callSign }: { channel: string; callSign: string }) {
  const { t } = useTranslation('roleplay');
  const { colors } = useAppTheme();
  const { preferences, update } = useRadioPreferences();
  const [showsOptions, setShowsOptions] = useState(false);
  const channelNumber = NUMBERED_CHANNEL.exec(channel)?.[1];
  const channelLabel = channelNumber ? t('radio.channel', { number: channelNumber }) : channel;
  const callSignLabel = t('radio.callSign', { callSign });

  return (
    <>
      <Touchable
        aria-label={`${channelLabel}. ${callSignLabel}. ${t('radio.options')}`}
        onPress={() => setShowsOptions(true)}
        style={[
          styles.frame,
          { backgroundColor: colors.radioDisplay, borderColor: colors.outlineVariant },
        ]}
      >
        <Row gap="sm" style={styles.strip}>
          <RadioTower color={colors.onRadioDisplay} size={18} />
          <Column flex={1}>
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={[styles.display, { color: colors.onRadioDisplay }]}
            >
              {channelLabel}
            </Text>
          </Column>
          <Text
            variant="labelMedium"
            color="highlight"
            align="right"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={[styles.display, styles.callSign]}
          >
            {callSignLabel}
          </Text>
          <Icon icon={SlidersHorizontal} color="onSolid" size={18} />
        </Row>
      </Touchable>
      <BottomSheet
        visible={showsOptions}
        title={t('radio.options')}
        onDismiss={() => setShowsOptions(false)}
      >
        <Column style={styles.options}>
          {OPTIONS.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              title={t(`radio.${name}.title`)}
              subtitle={t(`radio.${name}.description`)}
              leading={<IconDisc square icon={icon} size={40} />}
              value={preferences[name]}
              disabled={name === 'noise' && !preferences.squelch}
              onChange={(isOn) => update.mutate({ [name]: isOn })}
            />
          ))}
        </Column>
        <SaveError error={update.error} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: 1 },
  strip: {
    minHeight: TARGET_SIZES.minimum,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  display: { fontSize: 13, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  callSign: { maxWidth: '45%' },
  options: { marginHorizontal: -SPACING.lg },
});
