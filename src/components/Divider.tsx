import { Divider as PaperDivider } from 'react-native-paper';
import { useAppTheme } from '../theme/useAppTheme';

export function Divider() {
  const { colors } = useAppTheme();
  return <PaperDivider bold style={{ backgroundColor: colors.hairline }} />;
}
