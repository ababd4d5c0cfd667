import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type OptionKind,
  useCommissioningOptions,
} from '../../hooks/commissioning/useCommissioning';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import type { CommissioningOption } from '../../types/api';
import type { IconName } from '../../types/presentation';
import { SearchField } from '../controls/SearchField';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { AppModal } from '../layout/AppModal';
import { LargeTitleHeader } from '../layout/LargeTitleHeader';
import { Screen } from '../layout/Screen';
import { ResourceList } from '../states/ResourceList';

export const OPTION_KINDS: Record<OptionKind, { title: string; icon: IconName }> = {
  customers: { title: 'Choose a customer', icon: 'business-outline' },
  engineers: { title: 'Choose an engineer', icon: 'person-outline' },
};

type Props = {
  kind: OptionKind;
  onSelect: (option: CommissioningOption) => void;
  onClose: () => void;
};

export function OptionPicker({ kind, onSelect, onClose }: Props): ReactElement {
  const search = useSearch();
  const options = useCommissioningOptions(kind, search.query);
  const { title, icon } = OPTION_KINDS[kind];

  return (
    <AppModal accessibilityLabel={title} onClose={onClose}>
      <Screen>
        <LargeTitleHeader title={title} staleSince={options.staleSince} onBack={onClose}>
          <SearchField search={search} placeholder="Search by name" />
        </LargeTitleHeader>
        <ResourceList
          resource={options}
          search={search}
          getKey={(option) => option.id}
          renderItem={(option) => (
            <Card onPress={() => onSelect(option)} style={styles.card}>
              <CardHeader icon={icon} title={option.name} />
            </Card>
          )}
          emptyState={{
            icon,
            title: `No ${kind} yet`,
            message: 'Ask your administrator to add them.',
          }}
        />
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
