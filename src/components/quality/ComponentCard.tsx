import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoView } from '../../sync/qualityFileView';
import { spacing, tones } from '../../theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';
import { PhotoSlots } from '../media/PhotoSlots';

type Props = {
  component: string;
  photos: PhotoView[];
  isBusy: boolean;
  /** Shows a missing photo as an error. */
  isValidated: boolean;
  /** Both are omitted if the stage is read-only. */
  onAdd?: () => void;
  onRemove?: (photo: PhotoView) => Promise<void>;
};

export function ComponentCard({
  component,
  photos,
  isValidated,
  ...slotProps
}: Props): ReactElement {
  const hasPhoto = photos.length > 0;
  const isMissing = isValidated && !hasPhoto;
  const hasSlots = hasPhoto || slotProps.onAdd !== undefined;

  return (
    <Card style={[styles.card, isMissing && styles.missingCard]}>
      <Row isSpread>
        <AppText variant="row">{component}</AppText>
        {hasPhoto && <Icon name="checkmark-circle" color={tones.success.solid} />}
        {isMissing && <StatusChip label="Photo needed" icon="alert-circle" tone="error" />}
        {!hasSlots && <StatusChip label="No photo yet" icon="time" tone="neutral" />}
      </Row>
      {hasSlots && (
        <PhotoSlots subject={component} items={photos} isMissing={isMissing} {...slotProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  missingCard: { borderColor: tones.error.solid },
});
