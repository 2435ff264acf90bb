// Catches a screen that throws, and offers a fresh navigator that starts at Home.
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { screenListProps } from '@/components/ui/ScreenLayout';
import { StateMessage } from '@/components/ui/StateMessage';

type ScreenErrorBoundaryProps = PropsWithChildren<{ onReset: () => void }>;

interface ScreenErrorBoundaryState {
  hasError: boolean;
}

export class ScreenErrorBoundary extends Component<
  ScreenErrorBoundaryProps,
  ScreenErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasError: true };
  }

  private readonly resetNavigator = (): void => {
    this.setState({ hasError: false });
    this.props.onReset();
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView {...screenListProps}>
        <StateMessage
          icon="warning-outline"
          tone="warning"
          title="This screen stopped working"
          message="The call buttons above still work, and your entries are kept."
        >
          <ActionButton label="Back to Home" icon="home-outline" onPress={this.resetNavigator} />
        </StateMessage>
      </ScrollView>
    );
  }
}
