import {useTranslation} from 'react-i18next';
import type {LoadEntry} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {keepEnding} from '../../translation/figures';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {useServices} from '../app/services-context';

type Props = {
  entry: LoadEntry;
  /** In place of the repository's own delete. */
  remove?: (entry: LoadEntry) => Promise<void>;
  onDeleted: () => void;
  onDismiss: () => void;
};

export const DeleteEntryDialog = ({entry, remove, onDeleted, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {logs} = useServices();
  return (
    <ConfirmDialog
      title={t('common.deleteEntryTitle', {logNumber: keepEnding(entry.logNumber)})}
      body={t('common.deleteEntryBody', {unit: entry.unit.name, date: formatDay(entry.date)})}
      confirmLabel={t('common.delete')}
      onConfirm={() => (remove?.(entry) ?? logs.deleteEntry(entry.id)).then(onDeleted)}
      onDismiss={onDismiss}
    />
  );
};
