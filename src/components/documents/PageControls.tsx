import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagePosition, ViewerCommand } from '../../pdfViewer/messages';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { GoToPageSheet } from './GoToPageSheet';

const ZOOM_STEP = 1.5;

type Props = { position: PagePosition; onCommand: (command: ViewerCommand) => void };

/** Floats over the document: the page number, which opens "Go to page", and the zoom buttons. */
export function PageControls({ position, onCommand }: Props): ReactElement {
  const [isChoosingPage, setIsChoosingPage] = useState(false);

  function handlePageChoice(pageNumber: number): void {
    setIsChoosingPage(false);
    onCommand({ type: 'go_to_page', pageNumber });
  }

  return (
    <>
      <Touchable
        accessibilityHint="Goes to another page"
        onPress={() => setIsChoosingPage(true)}
        style={[styles.control, styles.pageButton]}
      >
        <AppText variant="label" color={colors.textInverse}>
          {`Page ${position.pageNumber} of ${position.pageCount}`}
        </AppText>
        <Icon name="chevron-expand" size="small" color={colors.textInverseSecondary} />
      </Touchable>
      <View style={[styles.control, styles.zoomButtons]}>
        <IconButton
          icon="remove"
          accessibilityLabel="Zoom out"
          color={colors.textInverse}
          onPress={() => onCommand({ type: 'zoom', factor: 1 / ZOOM_STEP })}
        />
        <IconButton
          icon="add"
          accessibilityLabel="Zoom in"
          color={colors.textInverse}
          onPress={() => onCommand({ type: 'zoom', factor: ZOOM_STEP })}
        />
      </View>
      {isChoosingPage && (
        <GoToPageSheet
          pageCount={position.pageCount}
          onSubmit={handlePageChoice}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    bottom: spacing.md,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.control,
  },
  pageButton: {
    left: spacing.lg,
    maxWidth: '56%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  zoomButtons: { right: spacing.lg, paddingHorizontal: spacing.xs },
});
