import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../controls/Button';
import { MessageState } from '../states/MessageState';

type Props = { title: string; listRouteName: 'ManualList' | 'CommonFaultList' };

/** Shown when a link names an entry that its catalogue no longer has. */
export function RemovedEntryState({ title, listRouteName }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <MessageState
      icon="document-outline"
      tone="neutral"
      title={title}
      message="It may have been removed or replaced."
      actions={<Button label="Show the list" onPress={() => navigation.popTo(listRouteName)} />}
    />
  );
}
