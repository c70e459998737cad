import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { AreaKind } from '../../../domain/money';
import { Answered } from '../../components/Answered';
import { AreaTile } from '../../components/AreaTile';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, screenContent } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import type { Answer } from '../../hooks/useAnswer';
import { useAreas } from '../../hooks/useBalances';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme/scales';
import { MyRequestsButton } from '../Requests/MyRequestsButton';
import type { HubTab } from './routes';

type Props<Item> = PropsWithChildren<{
  tab: HubTab;
  /** The area that pays for what the tab offers. */
  area: AreaKind;
  offers: Answer<Item[]>;
  keyOf(item: Item): string;
  show(item: Item): ReactElement;
  columns?: number;
  /** Given while a search or a category narrows the offers. */
  onShowAll?(): void;
}>;

function HubActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId: childId } = useSession();
  return (
    <>
      <MyRequestsButton />
      <IconButton
        icon="wallet-outline"
        label={t('spend.wallet.title.child')}
        onPress={() =>
          navigation.navigate('Wallet', { childId }, { pop: true })
        }
      />
    </>
  );
}

function NoOffers({ onShowAll }: Pick<Props<unknown>, 'onShowAll'>) {
  const { t } = useTranslation();
  return onShowAll ? (
    <EmptyState
      icon="magnify"
      title={t('spend.hub.noMatch')}
      hint={t('spend.hub.noMatchHint')}
      action={{ label: t('spend.hub.showAll'), onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={t('spend.hub.emptyTitle')}
      hint={t('spend.hub.emptyHint')}
    />
  );
}

/** One tab of the Spend Hub: the paying area, then the children, then a provider's offers. */
export function HubScreen<Item>({
  tab,
  area,
  offers,
  keyOf,
  show,
  columns = 1,
  onShowAll,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  const balance = useAreas(useSession().userId).data?.[area];
  const header = { title: t(`spend.hub.${tab}`), actions: <HubActions /> };
  if (offers.cause?.code === 'unavailable') {
    return (
      <Screen {...header}>
        <EmptyState
          icon="storefront-remove-outline"
          tone="amber"
          title={t(`spend.unavailable.${tab}`)}
          hint={t('spend.unavailable.hint')}
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} scroll={false}>
      <FlatList
        key={columns}
        data={offers.data}
        numColumns={columns}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            {show(item)}
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenContent, styles.list]}
        ListHeaderComponent={
          <Stack style={styles.cell}>
            {balance && (
              <AreaTile wide area={area} cents={balance.balanceCents} />
            )}
            {children}
          </Stack>
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <Answered answer={offers}>
              {() => <NoOffers onShowAll={onShowAll} />}
            </Answered>
          </View>
        }
      />
    </Screen>
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  list: { padding: space.lg - HALF_GAP },
  cell: { padding: HALF_GAP },
});
