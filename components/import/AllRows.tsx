import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlanRow} from '../../models/import/plan';
import {normaliseLogNumber} from '../../models/log-number';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {SearchField} from '../ui/SearchField';
import {NoteRow, type OnOverride} from './NoteRow';

type Props = {rows: PlanRow[]; onOverride: OnOverride};

const RowsDialog = inPortal(({rows, onOverride, onDismiss}: Props & {onDismiss: () => void}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = normaliseLogNumber(search);
  const items = useMemo(() => rows.filter(row => row.logNumber.includes(query)), [rows, query]);
  const renderItem = (row: PlanRow) => <NoteRow {...{row, onOverride}} />;
  return (
    <AppDialog
      title={t('import.allRows')}
      list={{items, renderItem}}
      dismissLabel={t('common.close')}
      onDismiss={onDismiss}>
      <View style={layout.block}>
        <SearchField label={t('common.searchLog')} value={search} onChangeText={setSearch} />
      </View>
    </AppDialog>
  );
});

export const AllRows = (props: Props) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={layout.block}>
      <ActionButton kind="outlined" label={t('import.allRows')} onPress={() => setOpen(true)} />
      {isOpen && <RowsDialog {...props} onDismiss={() => setOpen(false)} />}
    </View>
  );
};
