import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ImportPlan} from '../../models/import/plan';
import {FIELDS} from '../../models/log-list/column-words';
import type {LogList} from '../../models/log-list/log-list';
import type {Mapping} from '../../models/log-list/mapping';
import {themedStyles} from '../../stylesheets';
import {AppText, type Tone} from '../ui/AppText';
import {columnName, PREVIEW_ROWS, shortenMiddle, shownCell} from './column-labels';

const MAX_PREVIEW_COLUMNS = 26;
// Keeps an empty cell as high as its neighbours.
const BLANK = '\u00A0';

const useStyles = themedStyles(colors => ({
  table: {flexDirection: 'row'},
  head: {paddingHorizontal: 10, paddingVertical: 4, backgroundColor: colors.panel},
  mappedHead: {backgroundColor: colors.brand},
  cell: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
}));

type ColumnProps = {
  title: string;
  subtitle?: string;
  isMapped?: boolean;
  cells: {text: string; tone: Tone}[];
};

// Laid out by column, so that each is as wide as its text at any font size.
const Column = ({title, subtitle, isMapped, cells}: ColumnProps) => {
  const styles = useStyles();
  const tone = isMapped ? 'onBrand' : 'muted';
  return (
    <View>
      <View style={[styles.head, isMapped && styles.mappedHead]}>
        <AppText size="smallBold" tone={tone} numberOfLines={1}>
          {title}
        </AppText>
        <AppText size="small" tone={tone} numberOfLines={1}>
          {subtitle ?? BLANK}
        </AppText>
      </View>
      {cells.map((cell, index) => (
        <AppText key={index} tone={cell.tone} numberOfLines={1} style={styles.cell}>
          {cell.text || BLANK}
        </AppText>
      ))}
    </View>
  );
};

type Props = {list: LogList; mapping: Mapping; plan: ImportPlan | undefined};

/** The row numbers stay put, and the mapped columns come first, where a phone shows them. */
export const PreviewTable = memo(({list, mapping, plan}: Props) => {
  const {t} = useTranslation();
  const rows = list.rows.slice(0, PREVIEW_ROWS);
  const invalid = new Set(
    plan?.rows.slice(0, PREVIEW_ROWS).map(row => row.status === 'invalid' && row.source.number),
  );
  const fieldAt = (column: number) => FIELDS.find(field => mapping.columns[field] === column);
  const columns = new Set([
    ...FIELDS.flatMap(field => mapping.columns[field] ?? []),
    ...Array(Math.min(list.headers.length, MAX_PREVIEW_COLUMNS)).keys(),
  ]);

  return (
    <View testID="import-preview" style={useStyles().table}>
      <Column
        title={t('import.row')}
        cells={rows.map(({number}) =>
          invalid.has(number)
            ? {text: `${number} ×`, tone: 'error'}
            : {text: String(number), tone: 'muted'},
        )}
      />
      <ScrollView horizontal tabIndex={0}>
        {[...columns].map(column => {
          const field = fieldAt(column);
          const name = shortenMiddle(columnName(list, column));
          return (
            <Column
              key={column}
              title={field ? t(`field.${field}`) : BLANK}
              subtitle={name}
              isMapped={!!field}
              cells={rows.map(row => ({
                text: shownCell(row, column, mapping),
                tone: field ? 'text' : 'muted',
              }))}
            />
          );
        })}
      </ScrollView>
    </View>
  );
});
