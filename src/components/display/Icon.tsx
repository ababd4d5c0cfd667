import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, iconSizes } from '../../theme';
import type { IconName } from '../../types/presentation';

type Props = { name: IconName; size?: keyof typeof iconSizes; color?: string };

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 'regular', color = colors.text }: Props): ReactElement {
  return <Ionicons name={name} size={iconSizes[size]} color={color} aria-hidden />;
}
