import type { ReactElement } from 'react';
import { StatusChip } from '../display/StatusChip';

export function DraftChip(): ReactElement {
  return <StatusChip label="Draft" icon="pencil" tone="orange" />;
}
