import {memo, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {
  InvalidReason,
  RowNote,
  SkippedRow,
  WarningReason,
} from '../../models/log-list/row-notes';
import {formatLogVolume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {Row} from '../ui/Row';
import {shorten} from './column-labels';

type Note = RowNote<InvalidReason | WarningReason> | SkippedRow;
type Section = {key: 'invalidRows' | 'warnings' | 'otherVolume'; data: Note[]};

const NoteRow = memo(({note, isInvalid}: {note: Note; isInvalid: boolean}) => {
  const {t} = useTranslation();
  return (
    <Row>
      <View accessible style={layout.fill}>
        <View style={layout.wrap}>
          <AppText size="bold" tone={isInvalid ? 'error' : 'accent'}>
            {t('import.rowNumber', {row: note.row})}
          </AppText>
          <AppText size="bold" style={layout.shrink}>
            {'reason' in note ? shorten(note.text) : note.logNumber}
          </AppText>
        </View>
        <AppText size="small" tone="muted">
          {'reason' in note
            ? t(`rowNote.${note.reason}`)
            : t('import.otherVolumeReason', {
                volume: formatLogVolume(note.volume),
                kept: formatLogVolume(note.keptVolume),
              })}
        </AppText>
      </View>
    </Row>
  );
});

const sectionsOf = (plan: ImportPlan): Section[] => [
  {key: 'invalidRows', data: plan.invalid},
  {key: 'warnings', data: plan.warnings},
  {key: 'otherVolume', data: plan.skipped.filter(({volume, keptVolume}) => volume !== keptVolume)},
];

type Props = {plan: ImportPlan | undefined; testID?: string; children: ReactNode};

/** Every row that needs the clerk's eye, under `children`. Virtualised: there may be 50,000. */
export const RowNotes = ({plan, testID, children}: Props) => {
  const {t} = useTranslation();
  const sections = useMemo(
    () => (plan ? sectionsOf(plan).filter(({data}) => data.length > 0) : []),
    [plan],
  );
  return (
    <SectionList<Note, Section>
      testID={testID}
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      ListHeaderComponent={<>{children}</>}
      keyExtractor={(_, index) => String(index)}
      renderSectionHeader={({section}) => (
        <Heading title={t(`import.${section.key}`)} count={section.data.length} />
      )}
      renderItem={({item, section}) => (
        <NoteRow note={item} isInvalid={section.key === 'invalidRows'} />
      )}
    />
  );
};
