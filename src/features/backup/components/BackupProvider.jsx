import { useEffect, useState } from 'react';

import { useAppStateChange } from '../../../shared/hooks/useAppStateChange';
import { useServices } from '../../../shared/hooks/useServices';
import { AccountProvider } from '../../account/components/AccountProvider';
import { useAccountSession } from '../../account/hooks/useAccountSession';
import { BackupControllerContext } from '../hooks/useBackupController';
import { createBackupController } from '../lib/backupController';

function ControllerProvider({ children }) {
  const services = useServices();
  const session = useAccountSession();
  const [controller] = useState(() => createBackupController(services, session));

  useEffect(() => controller.startScheduling(), [controller]);
  useAppStateChange(controller.handleAppStateChange);

  return <BackupControllerContext value={controller}>{children}</BackupControllerContext>;
}

export function BackupProvider({ children }) {
  return (
    <AccountProvider>
      <ControllerProvider>{children}</ControllerProvider>
    </AccountProvider>
  );
}
