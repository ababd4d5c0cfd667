import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { colors, radii, sizes, spacing, type Tone, tones } from '../../theme';
import type { IconName } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Flex';

export type MessageStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  actions?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** Fills the content area for an empty, failed or permission-denied state. */
export function MessageState({
  icon,
  tone = 'info',
  title,
  message,
  actions,
  onRefresh,
}: MessageStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.illustration, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size="illustration" color={tones[tone].text} />
      </View>
      <Column style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </Column>
      <Column>{actions}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
    paddingBottom: sizes.bottomClearance,
  },
  illustration: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { alignSelf: 'stretch' },
});
