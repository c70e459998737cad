import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import { makeStyles } from '../theme/makeStyles';
import { contentColumn, space } from '../theme/scales';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Makes it a home header: this small line over the title, which is then a name. */
  greeting?: string;
  /** By default the arrow shows when there is a screen beneath. `false` hides it. */
  onBack?: (() => void) | false;
  /** IconButtons, at the right. */
  actions?: ReactNode;
}

// The header never scrolls away, so at the largest text sizes it must leave room for the content.
const MOST_TEXT_SCALE = 1.4;

export function ScreenHeader({
  title,
  greeting,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const back = onBack ?? goBack;
  return (
    <View style={styles.header}>
      <Row gap="xs" style={[styles.bar, back && styles.barWithBack]}>
        {back && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={back}
          />
        )}
        <Stack grow gap="none">
          {greeting ? (
            <Text variant="small" muted maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {greeting}
            </Text>
          ) : null}
          <Text
            variant={greeting ? 'headline' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
          >
            {title}
          </Text>
        </Stack>
        <Row gap="none">{actions}</Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  bar: {
    ...contentColumn,
    minHeight: 64,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  barWithBack: { paddingLeft: space.xs },
}));
