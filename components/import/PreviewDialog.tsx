import {t} from 'i18next';
import type {ComponentProps} from 'react';
import type {Repositories} from '../../models/app-services';
import type {TallyChange} from '../../models/repositories';
import {Confirmation} from '../app/ConfirmDialog';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {asList, unitChanges, type LogNote} from './BeforeAfter';

export type Question = Omit<ComponentProps<typeof Confirmation>, 'onDismiss'> & {
  preview: (repos: Repositories) => Promise<TallyChange & {kept?: number}>;
  /** The logs that it is about. Without them, the list's total is shown. */
  logs?: LogNote[];
};

/** Asks before a write that may change loaded totals, and shows them as it would leave them. */
export const PreviewDialog = inPortal((props: Question & {onDismiss: () => void}) => {
  const {preview, logs, ...dialog} = props;
  const {data, ...status} = useRead(preview);
  const units = data ? unitChanges(data.before.units, data.after.units) : [];
  const list = data
    ? [{name: t('takeBack.list'), before: data.before.logs, after: data.after.logs}]
    : [];
  return (
    <Confirmation
      {...dialog}
      canConfirm={!!data}
      list={asList(logs ? [...units, ...logs] : [...list, ...units])}>
      {!data && <ReadStatus {...status} />}
      {data && units.length === 0 && <AppText>{t('volumes.noChange')}</AppText>}
      {!!data?.kept && <AppText size="bold">{t('takeBack.staying', {count: data.kept})}</AppText>}
    </Confirmation>
  );
});
