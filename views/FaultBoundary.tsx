import {Component} from 'react';
import type {FC, PropsWithChildren} from 'react';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {common} from '../components/messages';
import {Screen} from '../components/Screen';
import {useTranslate} from '../helpers/locale';
import {useNavigation} from '../helpers/navigation';
import {messages} from './messages';

const Fault: FC<{onRetry(): void}> = ({onRetry}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        icon="warning"
        title={t(messages['crash.title'])}
        text={t(messages['crash.text'])}
      />
      <Button kind="primary" label={t(common.retry)} onPress={onRetry} />
      {/* A tab's first screen has nothing to go back to. */}
      <Button
        label={t(messages.back)}
        onPress={() => navigation.back().catch(onRetry)}
      />
    </Screen>
  );
};

/** Keeps a fault in one screen from closing the app. */
export class FaultBoundary extends Component<PropsWithChildren> {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    return this.state.failed ? (
      <Fault onRetry={() => this.setState({failed: false})} />
    ) : (
      this.props.children
    );
  }
}
