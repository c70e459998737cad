import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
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
import { NoticesOffBanner } from './NoticesOffBanner';
import { useGreeting } from './useGreeting';

export function ParentHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren();
  const addChild = () => navigation.navigate('ChildForm', {});
  const prompted = useRef(false);
  const count = children.data?.length;
  useEffect(() => {
    if (count === 0 && !prompted.current) {
      navigation.navigate('ChildForm', {});
    }
    prompted.current ||= count !== undefined;
  }, [count, navigation]);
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
      <NoticesOffBanner />
      <DeviceLocks />
      <FamilyBalance />
      <Loaded live={children} rows={2}>
        {all => (
          <Section
            title={t('home.children.title')}
            action={{
              icon: 'plus',
              label: t('home.children.add'),
              onPress: addChild,
            }}
          >
            {all.map(child => (
              <ChildCard key={child.id} child={child} />
            ))}
          </Section>
        )}
      </Loaded>
      <AccountReminders />
    </Screen>
  );
}
