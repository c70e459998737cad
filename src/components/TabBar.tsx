import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { brand } from '../theme/brand';
import { makeStyles } from '../theme/makeStyles';
import {
  centered,
  circle,
  contentColumn,
  radius,
  space,
} from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_SIZE = 70;

/** How far the centre button stands above the bar, and so over the screen. */
export const TAB_ACTION_RISE = 18;

/** For a tab's `tabBarIcon`. */
export const tabIcon =
  (name: IconName) =>
  ({ color }: { color: string }) =>
    <Icon name={name} color={color} />;

interface TabProps {
  label: string;
  options: BottomTabNavigationOptions;
  badge: number | undefined;
  focused: boolean;
  onPress(): void;
}

function Tab({ label, options, badge, focused, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAppTheme().tones[focused ? 'primary' : 'neutral'].ink;
  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={badge ? t('common.withBadge', { label, badge }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, focused && styles.pillFocused]}>
        <View>
          {options.tabBarIcon?.({ focused, color, size: 24 })}
          {badge ? <CountBadge count={badge} /> : null}
        </View>
      </View>
      <Text
        variant="tag"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface Props extends BottomTabBarProps {
  /** The raised centre button. It needs an even number of tabs. */
  action?: { label: string; onPress(): void };
  /** By tab. As a navigator's option, a new count would render every tab's screen again. */
  badges?: Record<string, number | undefined>;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  action,
  badges,
}: Props) {
  const styles = useStyles();
  const tabs = state.routes.map(({ key, name, params }, index) => {
    const options = descriptors[key]?.options ?? {};
    const focused = index === state.index;
    const open = () => {
      const press = navigation.emit({
        type: 'tabPress',
        target: key,
        canPreventDefault: true,
      });
      if (!focused && !press.defaultPrevented) {
        navigation.navigate(name, params);
      }
    };
    return (
      <Tab
        key={key}
        label={options.title ?? name}
        options={options}
        badge={badges?.[name]}
        focused={focused}
        onPress={open}
      />
    );
  });
  const middle = Math.ceil(tabs.length / 2);
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middle)}
        {action && <View style={styles.actionGap} />}
        {tabs.slice(middle)}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name="plus" size={32} color={brand.onDeep} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { ...centered, flex: 1, gap: space.xxs, paddingVertical: space.sm },
  pill: { ...centered, width: 52, height: 30, borderRadius: radius.round },
  pillFocused: { backgroundColor: tones.primary.tint },
  label: { fontSize: 11, letterSpacing: -0.1 },
  actionGap: { width: ACTION_SIZE },
  action: {
    ...circle(ACTION_SIZE),
    position: 'absolute',
    top: -TAB_ACTION_RISE,
    alignSelf: 'center',
    borderWidth: 3,
    borderColor: tones.emerald.accent,
    backgroundColor: brand.charcoal,
    boxShadow: shadows.raised,
  },
}));
