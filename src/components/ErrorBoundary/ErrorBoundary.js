import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';

const RecoveryScreen = ({onRecover}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('recovery.title')}
      message={t('recovery.message')}>
      <Button title={t('recovery.action')} onPress={onRecover} />
    </EmptyState>
  );
};

/** Reports a rendering error and offers to mount the screens again. The stores live on. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.crashReporter.recordError(error);
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRecover={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
