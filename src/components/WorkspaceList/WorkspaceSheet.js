import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../hooks';
import {Sheet} from '../Sheet/Sheet';
import {SetUpCompanyButton} from './SetUpCompanyButton';
import {WorkspaceList} from './WorkspaceList';

export const WorkspaceSheet = ({isOpen, onClose}) => {
  const {t} = useTranslation();
  const {memberships} = useAccount();
  useEffect(() => {
    if (isOpen) {
      memberships.load();
    }
  }, [isOpen, memberships]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('workspaces.switch')}>
      <WorkspaceList onChosen={onClose} />
      <SetUpCompanyButton onLeave={onClose} />
    </Sheet>
  );
};
