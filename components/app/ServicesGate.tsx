import {useEffect, useState, type ReactNode} from 'react';
import type {Services} from '../../models/app-services';
import {FailureScreen} from './FailureScreen';
import {ServicesContext} from './services-context';

type Props = {open: () => Promise<Services>; children: ReactNode};

/** Shows nothing that could read the database until it is open and migrated. */
export const ServicesGate = ({open, children}: Props) => {
  const [services, setServices] = useState<Services>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!error) {
      open().then(setServices, setError);
    }
  }, [open, error]);

  if (error) {
    return <FailureScreen error={error} onRetry={() => setError(undefined)} />;
  }
  return services ? <ServicesContext value={services}>{children}</ServicesContext> : null;
};
