import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** How an enum value is shown: always an icon and a word, never colour alone. */
export type Presentation = { label: string; icon: IconName; tone: Tone };
