import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Portal} from 'react-native-paper';
import type {Device, Services} from '../../models/app-services';
import {DamageError} from '../../models/errors';
import {BarePage} from './BarePage';
import {FailureScreen} from './FailureScreen';
import {ReadStatus} from './ReadStatus';
import {RenderGuard} from './RenderGuard';
import {RescueScreen} from './RescueScreen';
import {ServicesContext} from './services-context';

type Props = {
  device: Device;
  /** Forgets whatever was kept from the erased database. */
  onCleared: () => void;
  children: ReactNode;
};

/** Shows nothing that could touch the database until it is open, or once it proves damaged. */
export const ServicesGate = ({device, onCleared, children}: Props) => {
  const [{services, error}, setState] = useState<{services?: Services; error?: unknown}>({});

  const erase = useCallback(() => device.storedData.erase().then(onCleared), [device, onCleared]);

  const open = useCallback(async () => {
    const fail = (failure: unknown) => setState({error: failure});
    // A failed erase has closed the database too.
    const clearAll = (): Promise<void> => erase().finally(open);
    await device.storedData
      .open(fail)
      .then(repositories => setState({services: {...device, ...repositories, clearAll}}), fail);
  }, [device, erase]);

  const retry = () => {
    setState({});
    void open();
  };

  useEffect(() => {
    // What cannot be removed now is tried again at the next start.
    device.exporter.clearCache().catch(() => {});
    void open();
  }, [device, open]);

  if (error instanceof DamageError) {
    return <RescueScreen damage={error} device={device} onStartAfresh={() => erase().then(open)} />;
  }
  if (error !== undefined) {
    return <FailureScreen error={error} onRetry={retry} />;
  }
  return services ? (
    <ServicesContext value={services}>
      <RenderGuard>
        {/* Dialogs are drawn here, where they too have the services. */}
        <Portal.Host>{children}</Portal.Host>
      </RenderGuard>
    </ServicesContext>
  ) : (
    <BarePage>
      <ReadStatus reload={retry} />
    </BarePage>
  );
};
