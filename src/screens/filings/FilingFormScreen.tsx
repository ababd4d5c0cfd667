import type { ReactElement } from 'react';
import { FilingForm } from '../../components/filings/FilingForm';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/states/toast';
import type { ScreenProps } from '../../navigation/types';
import type { Filing } from '../../types/api';

export function FilingFormScreen({ navigation }: ScreenProps<'FilingForm'>): ReactElement {
  function handleFiled({ status }: Filing): void {
    if (navigation.isFocused()) navigation.popTo('FilingList');
    showToast(status === 'duplicate' ? 'That company is already on record' : 'Filing submitted');
  }

  return (
    <Screen>
      <LargeTitleHeader title="File a company" subtitle="Once approved, it becomes your customer" />
      <FilingForm onFiled={handleFiled} />
    </Screen>
  );
}
