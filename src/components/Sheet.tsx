import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEased } from '../hooks/useEased';
import { useModalTurn } from '../hooks/useModalTurn';
import { makeStyles } from '../theme/makeStyles';
import { contentColumn, radius, space } from '../theme/scales';
import { IconButton } from './IconButton';
import { LoadProblems } from './LoadProblems';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

function OpenSheet({
  title,
  onClose,
  footer,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useEased(1, { from: 0 });
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [320, 0],
  });
  const placement = {
    marginTop: insets.top + space.xxl,
    paddingBottom: insets.bottom,
    transform: [{ translateY }],
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Animated.View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, placement]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <LoadProblems>{children}</LoadProblems>
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetInTurn(sheet: Omit<SheetProps, 'visible'>) {
  return useModalTurn() ? <OpenSheet {...sheet} /> : null;
}

/** It closes at once, because iOS won't open a second sheet while the first is still leaving. */
export function Sheet({ visible, ...sheet }: SheetProps) {
  return visible ? <SheetInTurn {...sheet} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.backdrop },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: space.sm, paddingLeft: space.xl },
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
  },
  footer: { paddingHorizontal: space.xl, paddingBottom: space.md },
}));
