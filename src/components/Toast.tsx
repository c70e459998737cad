import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEased } from '../hooks/useEased';
import { ToastContext } from '../hooks/useToast';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/scales';
import { Text } from './Text';

const SHOWN_MS = 4000;
/** Clears a tab bar with its raised button, or a screen's footer. */
const CLEARANCE = 96;

function Toast({ text }: { text: string }) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + CLEARANCE;
  const translateY = useEased(0, { from: space.xxl });
  useAnnouncement(text);
  return (
    <Animated.View
      role="status"
      style={[styles.toast, { marginBottom, transform: [{ translateY }] }]}
    >
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </Animated.View>
  );
}

/** A toast confirms what just happened. It never takes a tap meant for what is beneath it. */
export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const [shown, setShown] = useState<{ text: string }>();
  const toast = useMemo(
    () => ({ show: (text: string) => setShown({ text }) }),
    [],
  );
  useEffect(() => {
    if (shown) {
      const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [shown]);
  return (
    <ToastContext value={toast}>
      {children}
      <View style={styles.layer}>
        {shown && <Toast key={shown.text} text={shown.text} />}
      </View>
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  text: { color: colors.inverseOnSurface },
}));
