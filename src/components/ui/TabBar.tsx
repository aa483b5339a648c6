import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const MAX_BADGE_COUNT = 99;

/** Draws each route's `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const colors = { backgroundColor: palette.background, borderTopColor: palette.border };

  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={{ title: route.name, ...descriptors[route.key]?.options }}
          isFocused={state.index === index}
          onPress={() => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

function TabBarItem({ options, isFocused, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  const { title: label = '', tabBarIcon, tabBarBadge: badge } = options;
  const color = isFocused ? palette.accent : palette.textMuted;
  const isBadgeCapped = typeof badge === 'number' && badge > MAX_BADGE_COUNT;

  return (
    <AppPressable
      role="tab"
      aria-label={badge ? t('tabWithBadge', { label, badge }) : label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.item}
    >
      <View aria-hidden>{tabBarIcon?.({ focused: isFocused, color, size: 22 })}</View>
      <AppText
        variant="overline"
        tone={isFocused ? 'default' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge ? (
        <View style={[styles.badge, { backgroundColor: palette.accent }]}>
          <AppText variant="badge" tone="onAccent" align="center" allowFontScaling={false}>
            {isBadgeCapped ? `${String(MAX_BADGE_COUNT)}+` : badge}
          </AppText>
        </View>
      ) : null}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  item: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  label: { letterSpacing: 0.4 },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 18,
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
