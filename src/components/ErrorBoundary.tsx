import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {i18n} from '../i18n/i18n';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScrollScreen} from './ScrollScreen';

type ErrorBoundaryProps = PropsWithChildren<{onError(error: Error): void}>;

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen>
        <View className="grow justify-center">
          <EmptyState
            scene="error"
            title={i18n.t('crash.title')}
            message={i18n.t('crash.message')}>
            <Button
              label={i18n.t('crash.action')}
              onPress={() => this.setState({hasError: false})}
            />
          </EmptyState>
        </View>
      </ScrollScreen>
    );
  }
}
