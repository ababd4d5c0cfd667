import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { Button } from '../controls/Button';
import { MessageState } from './MessageState';

type Props = { children: ReactNode };
type State = { hasError: boolean };

export class RootErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <SafeAreaView style={styles.screen}>
        <MessageState
          icon="construct-outline"
          tone="error"
          title="Plenum ran into a problem"
          message="Your drafts and unsent work are still on this phone."
          actions={
            <Button
              label="Restart Plenum"
              icon="refresh"
              onPress={() => this.setState({ hasError: false })}
            />
          }
        />
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
