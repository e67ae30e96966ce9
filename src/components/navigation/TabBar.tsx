import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Text } from '../text/Text';

const ICON_SIZE = 22;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useAppTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;
        const color = focused ? colors.primary : colors.onSurfaceVariant;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={selectTab}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.indicator,
                    { backgroundColor: pressed ? colors.surfaceVariant : colors.surface },
                    focused && { backgroundColor: colors.primaryContainer },
                  ]}
                >
                  {options?.tabBarIcon?.({ focused, color, size: ICON_SIZE })}
                </View>
                <Text
                  variant="labelSmall"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  style={{ color }}
                >
                  {options?.title}
                </Text>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
