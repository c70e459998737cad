import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AREA_KINDS } from '../../../domain/money';
import { PennyMark } from '../../components/PennyMark';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { areaLooks } from '../../theme/areas';
import { makeStyles } from '../../theme/makeStyles';
import { centered, circle, space } from '../../theme/scales';

export function Pitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.pitch}>
      <View style={styles.picture}>
        <PennyMark size={108} />
      </View>
      <Text
        variant="display"
        tone="primary"
        role="heading"
        maxFontSizeMultiplier={1.3}
      >
        {t('common.appName')}
      </Text>
      <Text muted align="center">
        {t('signIn.welcome.pitch')}
      </Text>
      <Row gap="sm" justify="center" wrap>
        {AREA_KINDS.map(area => (
          <Tag
            key={area}
            label={t(`common.areas.${area}`)}
            icon={areaLooks[area].icon}
            tone={areaLooks[area].tone}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  pitch: { ...centered, flexGrow: 1, paddingHorizontal: space.lg },
  picture: { ...circle(160), backgroundColor: tones.amber.tint },
}));
