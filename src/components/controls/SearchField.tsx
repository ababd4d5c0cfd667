import type { ReactElement } from 'react';
import type { Search } from '../../hooks/useSearch';
import { colors } from '../../theme';
import { InputBox } from '../forms/InputBox';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 200;

type Props = { search: Search; placeholder: string };

export function SearchField({ search, placeholder }: Props): ReactElement {
  return (
    <InputBox
      icon="search"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        search.text !== '' && (
          <IconButton
            icon="close"
            color={colors.textSecondary}
            accessibilityLabel="Clear text"
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}
