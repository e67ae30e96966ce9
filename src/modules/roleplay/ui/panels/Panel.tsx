import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import {
  Card,
  Column,
  Icon,
  MAX_CHROME_FONT_SCALE,
  Row,
  Text,
  Touchable,
  useIsKeyboardVisible,
} from '@/components';
import { SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';

/** Below this window height, an open panel would leave no room for the prompt and the task. */
const MIN_EXPANDED_WINDOW_HEIGHT = 780;
const DEFAULT_BODY_HEIGHT_RATIO = 0.24;
/** For a panel that the learner has opened. */
const OPENED_BODY_HEIGHT_RATIO = 0.36;

interface PanelProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  summary?: string;
  action?: ReactNode;
  /** Stays in view below the scrolling body while the panel is open. */
  footer?: ReactNode;
  /** Closes the panel, until the learner opens it, so that a safety banner has room. */
  isCompact: boolean;
}

/** A collapsible card that is pinned above the conversation. */
export function Panel({ icon, title, summary, action, footer, isCompact, children }: PanelProps) {
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasRoom =
    !isCompact && !isKeyboardVisible && height / fontScale >= MIN_EXPANDED_WINDOW_HEIGHT;
  // The learner's choice is kept for each layout, so an opened panel still closes for a banner.
  const layoutKey = `${isCompact}:${isKeyboardVisible}`;
  const [expansionByLayout, setExpansionByLayout] = useState<Record<string, boolean>>({});
  const isExpanded = expansionByLayout[layoutKey] ?? hasRoom;
  const heightRatio =
    expansionByLayout[layoutKey] && !isKeyboardVisible
      ? OPENED_BODY_HEIGHT_RATIO
      : DEFAULT_BODY_HEIGHT_RATIO;

  return (
    <Column style={[styles.frame, { borderBottomColor: colors.outlineVariant }]}>
      <Card padded={false}>
        <Row>
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setExpansionByLayout({ ...expansionByLayout, [layoutKey]: !isExpanded })}
            style={styles.toggle}
          >
            <Row gap="sm">
              <Icon icon={icon} color="success" />
              <Column flex={1}>
                <Text
                  variant="titleSmall"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {title}
                </Text>
              </Column>
              {summary ? (
                <Text
                  variant="bodyMedium"
                  color="muted"
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                  {summary}
                </Text>
              ) : null}
              <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
            </Row>
          </Touchable>
          {action}
        </Row>
        {/* The body stays mounted, because it opens again in the same frame as the next prompt. */}
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          style={{
            display: isExpanded ? 'flex' : 'none',
            maxHeight: height * heightRatio,
          }}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {isExpanded && footer ? (
          <Row style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>{footer}</Row>
        ) : null}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  toggle: {
    flex: 1,
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
});
