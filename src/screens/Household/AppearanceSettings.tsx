import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceChanged } from '../../store/device';

const CHOICES = [
  { value: 'system', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('household.appearance.title');
  return (
    <Section title={title}>
      <Segmented
        label={title}
        options={CHOICES.map(choice => ({
          ...choice,
          label: t(`household.appearance.${choice.value}`),
        }))}
        value={useAppSelector(state => state.device.appearance)}
        onChange={appearance => dispatch(deviceChanged({ appearance }))}
      />
    </Section>
  );
}
