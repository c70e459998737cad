import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props
  extends Omit<InputProps, 'onChange' | 'onChangeText' | 'icon' | 'trailing'> {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ onChange, ...input }: Props) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      icon="magnify"
      placeholder={input.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...input}
    />
  );
}
