import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {headerChoices, withHeaderRow, type LogList} from '../../models/log-list/log-list';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {OptionRow} from '../ui/OptionRow';
import {SelectRow} from '../ui/SelectRow';
import {rowSample} from './column-labels';
import type {ChangeDraft} from './use-draft';

type Props = {list: LogList; onChange: ChangeDraft};

const HeaderPicker = inPortal(({list, onChange, onClose}: Props & {onClose: () => void}) => {
  const {t} = useTranslation();
  const [error, setError] = useState<unknown>();
  const option = (row: number | null) => ({
    isChosen: list.headerRow === row,
    onPress: () => {
      try {
        if (row !== list.headerRow) {
          onChange({list: withHeaderRow(list, row), mapping: undefined});
        }
        onClose();
      } catch (tooManyRows) {
        setError(tooManyRows);
      }
    },
  });
  return (
    <AppDialog title={t('import.headerRow')} error={error} onDismiss={onClose}>
      <OptionRow label={t('import.noHeader')} {...option(null)} />
      {headerChoices(list).map(row => (
        <OptionRow
          key={row.number}
          label={t('import.rowNumber', {row: row.number})}
          detail={rowSample(row)}
          {...option(row.number)}
        />
      ))}
    </AppDialog>
  );
});

/** Lets the clerk say where the headings are. */
export const HeaderRow = (props: Props) => {
  const {t} = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const row = props.list.headerRow;
  return (
    <>
      <SelectRow
        testID="map-header"
        label={t('import.headerRow')}
        value={row === null ? t('import.noHeader') : t('import.rowNumber', {row})}
        onPress={() => setPicking(true)}
      />
      {isPicking && <HeaderPicker {...props} onClose={() => setPicking(false)} />}
    </>
  );
};
