import {useEffect, useRef, useState} from 'react';
import type {Device} from '../../models/app-services';
import type {Delivery, ExportOutcome, Parcel} from '../../models/device';
import type {Task} from '../../models/task';

export type MakeParcel = (task: Task) => Parcel | Promise<Parcel>;

export type ExportState = {
  /** Only while the files are written: a share sheet may never say that it has closed. */
  isBusy?: boolean;
  fraction?: number;
  outcome?: ExportOutcome;
  error?: unknown;
  /** Saves what could not be shared. */
  saveInstead?: () => Promise<void>;
};

/** Writes a parcel and hands it over. Leaving the screen stops the writing, and opens nothing. */
export const useExport = ({exporter, screenLock}: Pick<Device, 'exporter' | 'screenLock'>) => {
  const [state, setState] = useState<ExportState>({});
  const latest = useRef<AbortController>(null);
  useEffect(() => () => latest.current?.abort(), []);
  const isWriting = useRef(false);

  const handOver =
    (how: keyof Delivery) =>
    async (makeParcel: MakeParcel): Promise<void> => {
      if (isWriting.current) {
        return;
      }
      // An earlier sheet's late answer is not about this export.
      latest.current?.abort();
      const {signal} = (latest.current = new AbortController());
      const show = (next: ExportState) => signal.aborted || setState(next);
      const write = async () =>
        exporter.write(
          await makeParcel({signal, onProgress: fraction => show({isBusy: true, fraction})}),
        );

      isWriting.current = true;
      show({isBusy: true, fraction: 0});
      try {
        const delivery = await write()
          .finally(screenLock.stayAwake())
          .finally(() => (isWriting.current = false));
        show({});
        if (!signal.aborted) {
          show({outcome: await delivery[how](), saveInstead: () => handOver('save')(makeParcel)});
        }
      } catch (error) {
        show({error});
      }
    };

  return {...state, share: handOver('share'), save: handOver('save')};
};
