import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Portal} from 'react-native-paper';
import type {Device, Services} from '../../models/app-services';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {BarePage} from './BarePage';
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
  const {t} = useTranslation();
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

  if (error !== undefined) {
    return (
      <RescueScreen {...{error, device}} onRetry={retry} onStartAfresh={() => erase().then(open)} />
    );
  }
  return services ? (
    <ServicesContext value={services}>
      <RenderGuard onFailure={failure => setState({error: failure})}>
        {/* Dialogs are drawn here, where they too have the services. */}
        <Portal.Host>{children}</Portal.Host>
      </RenderGuard>
    </ServicesContext>
  ) : (
    <BarePage>
      <ReadStatus reload={retry} />
      <AppText tone="muted" style={layout.centredText}>
        {t('failure.checking')}
      </AppText>
    </BarePage>
  );
};
