import { type ReactElement, type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { FieldMessage } from './FieldMessage';
import { FieldRegistryContext } from './fieldRegistry';

export type FieldProps = {
  name: string;
  label: string;
  /** Shown opposite the label, such as the source of a prefilled value. */
  labelAccessory?: ReactNode;
  error?: string;
  /** A remark that does not block submitting. */
  warning?: string;
  hint?: string;
};

type Props = FieldProps & { inputRef?: RefObject<TextInput | null>; children: ReactNode };

/** A label above any input, with its error, warning or hint below. */
export function Field({
  name,
  label,
  labelAccessory,
  error,
  warning,
  hint,
  inputRef,
  children,
}: Props): ReactElement {
  const registry = use(FieldRegistryContext);
  const containerRef = useRef<View>(null);
  useEffect(
    () => registry?.registerField(name, { containerRef, inputRef }),
    [registry, name, inputRef],
  );

  function renderMessage(): ReactNode {
    if (error) return <FieldMessage tone="error" message={error} />;
    if (warning) return <FieldMessage tone="warning" message={warning} />;
    if (!hint) return null;
    return (
      <AppText variant="caption" color={colors.textSecondary}>
        {hint}
      </AppText>
    );
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <Row isSpread isWrapping>
        <AppText variant="label">{label}</AppText>
        {labelAccessory}
      </Row>
      {children}
      {renderMessage()}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
