import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useChildren } from '../../hooks/useFamily';
import { useOnline } from '../../hooks/useOnline';

const ACTIONS = [
  { screen: 'Fund', icon: 'bank-plus', tone: 'primary' },
  { screen: 'Bonus', icon: 'gift', tone: 'amber' },
  { screen: 'MoveMoney', icon: 'swap-horizontal', tone: 'cyan' },
  { screen: 'ChoreForm', icon: 'broom', tone: 'emerald' },
] as const;

type ActionScreen = (typeof ACTIONS)[number]['screen'];

export function QuickActionsSheet(
  sheet: Pick<SheetProps, 'visible' | 'onClose'>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const childless = useChildren().data?.length === 0;

  function obstacleTo(screen: ActionScreen) {
    if (childless && screen !== 'Fund') {
      return t('home.quick.needsChild');
    }
    return online || screen === 'ChoreForm'
      ? undefined
      : t('common.offline.moneyDisabled');
  }

  return (
    <Sheet {...sheet} title={t('home.quick.title')}>
      {ACTIONS.map(({ screen, icon, tone }) => (
        <SheetRow
          key={screen}
          icon={icon}
          tone={tone}
          label={t(`home.quick.${screen}.label`)}
          description={t(`home.quick.${screen}.hint`)}
          disabledReason={obstacleTo(screen)}
          onPress={() => {
            sheet.onClose();
            navigation.navigate(screen, {});
          }}
        />
      ))}
    </Sheet>
  );
}
