import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELDS, SIZE_UNITS, type Field} from '../../models/log-list/column-words';
import type {LogList} from '../../models/log-list/log-list';
import {assignColumn, type Mapping} from '../../models/log-list/mapping';
import {isSizeField} from '../../models/log-list/size-cell';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {Choices} from '../ui/Choices';
import {ListRow} from '../ui/ListRow';
import {OptionRow} from '../ui/OptionRow';
import {SelectRow} from '../ui/SelectRow';
import {columnName, sampleValues} from './column-labels';
import type {ChangeDraft} from './use-draft';

type Props = {list: LogList; mapping: Mapping; onChange: ChangeDraft};

const isRequired = (field: Field) => field === 'logNumber' || field === 'volume';

const ColumnPicker = inPortal(
  ({list, mapping, onChange, field, onClose}: Props & {field: Field; onClose: () => void}) => {
    const {t} = useTranslation();
    const option = (column: number | null) => ({
      isChosen: mapping.columns[field] === column,
      onPress: () => {
        onChange({mapping: assignColumn(list, mapping, field, column)});
        onClose();
      },
    });
    return (
      <AppDialog title={t(`field.${field}`)} onDismiss={onClose}>
        {!isRequired(field) && <OptionRow label={t('import.notUsed')} {...option(null)} />}
        {Array.from({length: list.headers.length}, (_, column) => (
          <OptionRow
            key={column}
            label={columnName(list, column)}
            detail={sampleValues(list, column, mapping)}
            {...option(column)}
          />
        ))}
      </AppDialog>
    );
  },
);

export const ColumnMapping = (props: Props) => {
  const {list, mapping, onChange} = props;
  const {t} = useTranslation();
  const [picking, setPicking] = useState<Field>();

  const shown = (field: Field, column: number | null) => {
    if (column !== null) {
      return {value: columnName(list, column), detail: sampleValues(list, column, mapping)};
    }
    return isRequired(field)
      ? ({value: t('common.notChosen'), tone: 'error'} as const)
      : ({value: t('import.notUsed'), tone: 'muted'} as const);
  };

  return (
    <>
      {FIELDS.map(field => (
        <Fragment key={field}>
          <SelectRow
            testID={`map-${field}`}
            label={t(`field.${field}`)}
            {...shown(field, mapping.columns[field])}
            onPress={() => setPicking(field)}
          />
          {isSizeField(field) && mapping.columns[field] !== null && (
            <ListRow
              testID={`unit-${field}`}
              title={
                <Choices
                  label={t('import.unitOf', {field: t(`field.${field}`)})}
                  options={SIZE_UNITS}
                  value={mapping.units[field]}
                  onChange={unit =>
                    onChange({mapping: {...mapping, units: {...mapping.units, [field]: unit}}})
                  }
                />
              }
            />
          )}
        </Fragment>
      ))}
      {picking && <ColumnPicker {...props} field={picking} onClose={() => setPicking(undefined)} />}
    </>
  );
};
