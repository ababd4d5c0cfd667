import type { ReactElement } from 'react';
import type { Search } from '../../hooks/useSearch';
import { Button } from '../controls/Button';
import { MessageState } from './MessageState';

type Props = { search: Search };

export function NoResultsState({ search }: Props): ReactElement {
  return (
    <MessageState
      icon="search-outline"
      tone="neutral"
      title="No results"
      message={`Nothing matches “${search.query}”. Check the spelling or try fewer characters.`}
      actions={
        <Button label="Clear search" variant="secondary" onPress={() => search.setText('')} />
      }
    />
  );
}
