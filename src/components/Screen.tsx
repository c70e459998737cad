import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { contentColumn, space } from '../theme/scales';
import { LoadProblems } from './LoadProblems';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TAB_ACTION_RISE } from './TabBar';

/** What every screen shows under its header, such as that the device is offline. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** A screen's gutters, for the `contentContainerStyle` of a list that scrolls by itself. */
export const screenContent: ViewStyle = {
  ...contentColumn,
  flexGrow: 1,
  padding: space.lg,
  paddingBottom: space.lg + TAB_ACTION_RISE,
};

interface Props extends PropsWithChildren<Partial<ScreenHeaderProps>> {
  /** `false` hands the whole body, without gutters, to a list: see `screenContent`. */
  scroll?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Decoration that is drawn behind everything, out to the screen's edges. */
  backdrop?: ReactNode;
}

/** Without a title there is no header. Children are set a section apart. */
export function Screen({
  title,
  scroll = true,
  footer,
  backdrop,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };
  const body = <LoadProblems>{children}</LoadProblems>;
  return (
    <View role="main" style={[styles.screen, safeArea]}>
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        <View style={contentColumn}>{notice}</View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {body}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{body}</View>
        )}
        {footer ? (
          <View style={[styles.footer, aboveTabs && styles.footerAboveTabs]}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { ...screenContent, gap: space.xxl },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.background,
  },
  footerAboveTabs: { paddingBottom: TAB_ACTION_RISE },
  footerContent: {
    ...contentColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
