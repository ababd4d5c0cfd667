import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors } from '../../theme';

type Props = {
  children: ReactNode;
  /** `light` for a screen with a gradient or camera behind the status bar. */
  statusBarStyle?: 'dark' | 'light';
  backgroundColor?: string;
};

/** The root of every screen. Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */
export function Screen({
  children,
  statusBarStyle = 'dark',
  backgroundColor = colors.background,
}: Props): ReactElement {
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
