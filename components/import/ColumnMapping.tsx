import {t} from 'i18next';
import {FIELDS, SIZE_UNITS, type Field, type SizeUnit} from '../../models/log-list/column-words';
import {headerChoices, withHeaderRow, type LogList} from '../../models/log-list/log-list';
import {assignColumn, type Mapping} from '../../models/log-list/mapping';
import type {SheetRow} from '../../models/log-list/sheet';
import {isSizeField} from '../../models/log-list/size-cell';
import {Choices} from '../ui/Choices';
import {Heading} from '../ui/Heading';
import {ListRow} from '../ui/ListRow';
import {Select} from '../ui/Select';
import {columnName, rowSample, sampleValues} from './column-labels';
import type {ChangeDraft} from './use-draft';

type Props = {list: LogList; mapping: Mapping; onChange: ChangeDraft};

const FieldColumn = ({list, mapping, field, onChange}: Props & {field: Field}) => {
  const label = t(`field.${field}`);
  const chosen = mapping.columns[field];
  const isRequired = field === 'logNumber' || field === 'volume';
  const unset = t(isRequired ? 'common.notChosen' : 'import.notUsed');
  const optionOf = (column: number | null) => ({
    label: column === null ? unset : columnName(list, column),
    detail: column === null ? undefined : sampleValues(list, column, mapping),
    isChosen: column === chosen,
    onPress: () => onChange({mapping: assignColumn(list, mapping, field, column)}),
  });
  const setUnit = (unit: SizeUnit) =>
    onChange({mapping: {...mapping, units: {...mapping.units, [field]: unit}}});
  const {label: value, detail} = optionOf(chosen);

  return (
    <>
      <Select
        testID={`map-${field}`}
        {...{label, value, detail}}
        tone={chosen !== null ? 'text' : isRequired ? 'error' : 'muted'}
        options={() => [...(isRequired ? [] : [null]), ...list.headers.keys()].map(optionOf)}
      />
      {isSizeField(field) && chosen !== null && (
        <ListRow
          testID={`unit-${field}`}
          title={
            <Choices
              label={t('import.unitOf', {field: label})}
              options={SIZE_UNITS}
              value={mapping.units[field]}
              onChange={setUnit}
            />
          }
        />
      )}
    </>
  );
};

/** Lets the clerk say which column is which, and where the headings are. */
export const ColumnMapping = (props: Props) => {
  const {list, onChange} = props;
  const nameOf = (row: number | null) =>
    row ? t('import.rowNumber', {row}) : t('import.noHeader');
  const optionOf = (source: SheetRow | undefined) => {
    const row = source?.number ?? null;
    const isChosen = row === list.headerRow;
    const onPress = () =>
      isChosen || onChange({list: withHeaderRow(list, row), mapping: undefined});
    return {label: nameOf(row), detail: source && rowSample(source), isChosen, onPress};
  };
  return (
    <>
      <Heading title={t('import.columns')} />
      {list.rows.length > 0 && FIELDS.map(key => <FieldColumn key={key} field={key} {...props} />)}
      <Select
        testID="map-header"
        label={t('import.headerRow')}
        value={nameOf(list.headerRow)}
        options={() => [undefined, ...headerChoices(list)].map(optionOf)}
      />
    </>
  );
};
