import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_FROM_CENTS } from '../../../domain/calls/requests';
import { Families, type Family } from '../../../domain/records/family';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { expectChange } from '../../store/expectChange';
import { areaLooks } from '../../theme/areas';
import { space } from '../../theme/scales';

function useRule<Name extends 'requireSaveApproval' | 'stockArea'>(name: Name) {
  const family = useFamily();
  const { run, error } = useCall('updateSettings');
  function set(value: Family[Name]) {
    const changes = { [name]: value };
    run(changes, { expect: [expectChange(Families, family, changes)] });
  }
  return { value: family[name], set, error };
}

export function ApprovalRules() {
  const { t } = useTranslation();
  const offline = useOfflineReason();
  const guardSave = useRule('requireSaveApproval');
  const stockArea = useRule('stockArea');
  return (
    <Section
      title={t('household.rules.title')}
      hint={t('household.rules.hint', { amountCents: TEXT_FROM_CENTS })}
    >
      <ErrorBanner text={guardSave.error ?? stockArea.error} />
      <Card variant="list">
        <SwitchRow
          icon={areaLooks.save.icon}
          tone="emerald"
          title={t('household.rules.save')}
          description={offline ?? t('household.rules.saveHint')}
          disabled={Boolean(offline)}
          value={guardSave.value}
          onChange={guardSave.set}
        />
        <ListRow
          icon="chart-line"
          tone="indigo"
          title={t('household.rules.stock')}
          description={offline ?? t('household.rules.stockHint')}
        >
          <View style={styles.choice}>
            <ChipGroup
              label={t('household.rules.stock')}
              options={Families.schema.shape.stockArea.options.map(area => ({
                value: area,
                icon: areaLooks[area].icon,
                label: t(`common.areas.${area}`),
                disabled: Boolean(offline),
              }))}
              value={stockArea.value}
              onChange={stockArea.set}
            />
          </View>
        </ListRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { marginTop: space.sm } });
