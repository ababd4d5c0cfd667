import type { ReactElement } from 'react';
import type { ListedManual } from '../../hooks/toolbox/useManuals';
import { formatFileSize } from '../../utils/fileSizes';
import { joinDetails } from '../../utils/text';
import { IconBadge } from '../display/IconBadge';
import { StatusChip } from '../display/StatusChip';
import { CatalogueCard } from './CatalogueCard';

type Props = { manual: ListedManual; onPress: () => void };

export function ManualCard({ manual, onPress }: Props): ReactElement {
  return (
    <CatalogueCard
      badge={
        <IconBadge icon={manual.isDownloaded ? 'book' : 'cloud-download-outline'} tone="violet" />
      }
      title={manual.model}
      summary={joinDetails(manual.title, formatFileSize(manual.sizeBytes))}
      chip={
        manual.isDownloaded && (
          <StatusChip label="On this phone" icon="checkmark-circle" tone="success" />
        )
      }
      onPress={onPress}
    />
  );
}
