import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { type ReactElement, type ReactNode, use } from 'react';
import { spacing } from '../../theme';
import { FieldRegistryContext } from './fieldRegistry';

type Props = { children: ReactNode; contentStyle?: StyleProp<ViewStyle> };

/** The scrolling part of a form. It keeps the focused field in view when the keyboard opens. */
export function FormBody({ children, contentStyle }: Props): ReactElement {
  const registry = use(FieldRegistryContext);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    registry?.updateViewport({ height: nativeEvent.layout.height });
    registry?.revealFocusedField();
  }

  return (
    <ScrollView
      ref={(scrollView) => registry?.updateViewport({ scrollView })}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) =>
        registry?.updateViewport({ offset: nativeEvent.contentOffset.y })
      }
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View
        ref={(content) => registry?.updateViewport({ content })}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
