import {useEffect, useState, type ReactNode} from 'react';
import type {Services} from '../../models/app-services';
import {OpenError, type OpenFault} from '../../models/errors';
import {FailureScreen} from './FailureScreen';
import {ServicesContext} from './services-context';

type Props = {open: () => Promise<Services>; children: ReactNode};

/** Shows nothing that could read the database until it is open and migrated. */
export const ServicesGate = ({open, children}: Props) => {
  const [services, setServices] = useState<Services>();
  const [fault, setFault] = useState<OpenFault>();

  useEffect(() => {
    if (!fault) {
      open().then(setServices, error =>
        setFault(error instanceof OpenError ? error.fault : 'cannot-open'),
      );
    }
  }, [open, fault]);

  if (fault) {
    return <FailureScreen fault={fault} onRetry={() => setFault(undefined)} />;
  }
  return services ? <ServicesContext value={services}>{children}</ServicesContext> : null;
};
