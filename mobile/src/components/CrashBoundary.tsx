import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { EmptyView } from './EmptyView';

type Props = { onRecover: () => void; children: ReactNode };
type State = { hasCrashed: boolean };

/** Catches a render error and offers to mount the app again from its first screen. */
export class CrashBoundary extends Component<Props, State> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  private remountChildren = (): void => {
    this.props.onRecover();
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-4">
        <EmptyView
          icon="construct"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{ label: i18n.t('common.crashAction'), onPress: this.remountChildren }}
        />
      </View>
    );
  }
}
