import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useChildren, useFamily } from '../../hooks/useFamily';
import { AccountReminders } from '../Account/AccountReminders';
import { DeviceLocks } from '../Devices/DeviceLocks';
import { ChildCard } from './ChildCard';
import { FamilyBalance } from './FamilyBalance';
import { FirstSteps } from './FirstSteps';
import { NoticesOffBanner } from './NoticesOffBanner';
import { useFirstChildPrompt } from './useFirstChildPrompt';
import { useGreeting } from './useGreeting';
import { WaitingCard } from './WaitingCard';

export function ParentHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren();
  const hasChildren = Boolean(children.data?.length);
  const prompted = useFirstChildPrompt();
  return (
    <Screen
      greeting={useGreeting()}
      title={useFamily().name}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <DeviceLocks />
      {prompted && <NoticesOffBanner />}
      <FamilyBalance />
      {hasChildren && <WaitingCard />}
      <FirstSteps />
      <Loaded live={children} rows={2}>
        {all =>
          hasChildren && (
            <Section
              title={t('home.children.title')}
              action={{
                icon: 'plus',
                label: t('home.children.add'),
                onPress: () => navigation.navigate('ChildForm', {}),
              }}
            >
              {all.map(child => (
                <ChildCard key={child.id} child={child} />
              ))}
            </Section>
          )
        }
      </Loaded>
      {hasChildren && <AccountReminders />}
    </Screen>
  );
}
