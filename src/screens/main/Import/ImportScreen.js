import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Header, Notice, Screen} from '../../../components';
import {useStores, useWorkspace} from '../../../hooks';
import {ImportFlow} from '../../../models/import/import-flow';
import {getErrorMessage} from '../../../utils/errors';
import {formatNumber} from '../../../utils/format-number';
import {runWithToast} from '../../../utils/toasts';
import {ColumnsStep} from './ColumnsStep';
import {DoneStep} from './DoneStep';
import {FileStep} from './FileStep';
import {ImportProgress} from './ImportProgress';
import {PreviewStep} from './PreviewStep';

const STEP_VIEWS = {
  file: FileStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  done: DoneStep,
};

const describeMainButton = (t, flow, navigation) => {
  const fileButton = {
    icon: 'file-upload-outline',
    onPress: () => runWithToast(() => flow.chooseFile()),
  };
  switch (flow.step) {
    case 'file':
      return {...fileButton, title: t('imports.chooseFile')};
    case 'columns':
      return {title: t('imports.preview'), onPress: () => flow.showPreview()};
    case 'preview':
      return flow.changeCount > 0
        ? {
            title: t('imports.submit', {
              count: flow.changeCount,
              total: formatNumber(flow.changeCount),
            }),
            onPress: () => flow.importRows(),
          }
        : {...fileButton, title: t('imports.chooseAnotherFile')};
    default:
      return {title: t('common.done'), onPress: () => navigation.goBack()};
  }
};

const Footer = observer(({flow, navigation}) => {
  const {t} = useTranslation();
  const {isOnline} = useStores().connectivity;
  const {error, step} = flow;
  // With no reply, the rows may or may not have been saved.
  const isOutcomeUnknown = step === 'preview' && error?.status === 0;
  return (
    <Column grow>
      {error && <Notice tone="danger" text={getErrorMessage(error)} />}
      {isOutcomeUnknown && <Notice text={t('imports.retryIsSafe')} />}
      {!isOnline && !error && step !== 'done' && (
        <Notice tone="warning" text={t('imports.needsConnection')} />
      )}
      <Button {...describeMainButton(t, flow, navigation)} />
    </Column>
  );
});

/** Imports a spreadsheet of `route.params.kind`. Going back returns to the previous step. */
const ImportScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const [flow] = useState(() => new ImportFlow(workspace, route.params.kind));
  const {kind, step, request} = flow;
  const StepView = STEP_VIEWS[step];
  usePreventRemove(flow.canGoBack && !request, () => flow.goBack());

  return (
    <Screen
      header={
        <Header
          title={t(`imports.titles.${kind}`)}
          subtitle={step !== 'done' && t(`imports.steps.${step}`)}
        />
      }
      footer={!request && <Footer flow={flow} navigation={navigation} />}>
      {request ? <ImportProgress {...request} /> : <StepView flow={flow} />}
    </Screen>
  );
});

export default ImportScreen;
