import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import type { Stock } from '../../../domain/catalogs';
import { Amount } from '../../components/Amount';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';

type Props = PropsWithChildren<{
  childId: string;
  stock: Stock;
  description: string;
  cents: number;
}>;

export function StockRow({
  childId,
  stock: { symbol, name },
  cents,
  ...row
}: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...row}
      title={name}
      leading={<Avatar id={symbol} name={name} />}
      trailing={<Amount cents={cents} />}
      onPress={() => navigation.navigate('Stock', { childId, symbol, name })}
    />
  );
}
