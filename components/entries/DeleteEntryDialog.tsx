import {useTranslation} from 'react-i18next';
import type {LoadEntry} from '../../models/entities';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {useServices} from '../app/services-context';

type Props = {entry: LoadEntry; onDeleted: () => void; onDismiss: () => void};

export const DeleteEntryDialog = ({entry, onDeleted, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {logs} = useServices();
  return (
    <ConfirmDialog
      title={t('common.deleteEntryTitle', {logNumber: entry.logNumber})}
      body={t('common.deleteEntryBody', {unit: entry.unit.name})}
      confirmLabel={t('common.delete')}
      onConfirm={() => logs.deleteEntry(entry.id).then(onDeleted)}
      onDismiss={onDismiss}
    />
  );
};
