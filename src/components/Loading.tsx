import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { makeStyles } from '../theme/makeStyles';
import { circle, radius, space } from '../theme/scales';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

/** The outline of rows to come. It fades in, so a quick load doesn't flash. */
export function Loading({ rows = 3 }: { rows?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useEased(1, { from: 0, duration: 900 });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, { opacity }]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.picture} />
            <Stack grow gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rows: { gap: space.md },
  picture: { ...circle(44), backgroundColor: colors.track },
  line: {
    width: '75%',
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  shortLine: { width: '40%' },
}));
