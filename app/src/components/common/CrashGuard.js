import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { i18n } from '../../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** In place of a blank screen after a rendering fault: a way to start again, which returns to any live ride. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState icon={TriangleAlert} title={i18n.t('common.crashed')} text={i18n.t('common.crashedText')}>
        <Button title={i18n.t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
