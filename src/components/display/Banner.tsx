import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, tones } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Touchable } from '../controls/Touchable';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { icon: IconName; tone: Tone; title: string; message?: string; onPress?: () => void };

export function Banner({ icon, tone, title, message, onPress }: Props): ReactElement {
  const { tint, text } = tones[tone];
  const style = [styles.banner, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} size="small" color={text} />
      <Column gap="xxs" isFlexible>
        <AppText variant="label" color={text}>
          {title}
        </AppText>
        {Boolean(message) && <AppText color={text}>{message}</AppText>}
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="alert" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size="small" color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
