import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {layout, themedStyles} from '../../stylesheets';
import {LogNumberText} from '../entries/LogNumberText';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {noteSections, type Note, type NoteSection} from './note-sections';

type Key = NoteSection['key'];
type OnWish = (row: number, isWanted: boolean) => void;

/** Rows that are no logs are no fault, so they start out of sight. */
const rowsWhenFolded = (key: Key) => (key === 'notLogs' ? 0 : 3);
const toneOf = (key: Key) => (key === 'invalid' || key === 'clashes' ? 'error' : 'accent');

const styles = StyleSheet.create({title: {alignItems: 'baseline', rowGap: 0}});
const useHeadingStyles = themedStyles(colors => ({heading: {backgroundColor: colors.panel}}));

const NoteRow = ({note, kind, onWish}: {note: Note; kind: Key; onWish?: OnWish}) => {
  const {t} = useTranslation();
  const {row, logNumber, text, lines, isImported} = note;
  const wish = isImported ? 'leaveOut' : kind === 'notLogs' ? 'takeIn' : 'putBack';
  return (
    <ListRow
      title={
        <View style={[layout.wrap, styles.title]}>
          {row !== undefined && (
            <AppText size="bold" tone={toneOf(kind)}>
              {t('import.rowNumber', {row})}
            </AppText>
          )}
          {!!logNumber && <LogNumberText text={logNumber} size="bold" />}
          {!!text && (
            <AppText size={row === undefined ? 'bold' : 'body'} style={layout.shrink}>
              {text}
            </AppText>
          )}
        </View>
      }
      description={lines.map(line => (
        <AppText key={line} size="small" tone="muted">
          {line}
        </AppText>
      ))}
      action={
        onWish &&
        row !== undefined &&
        isImported !== undefined && (
          <ActionButton
            kind="plain"
            label={t(`import.${wish}`)}
            aria-label={`${t(`import.${wish}`)}: ${t('import.rowNumber', {row})}`}
            onPress={() => onWish(row, !isImported)}
          />
        )
      }
    />
  );
};

type HeadingProps = {section: NoteSection; isOpen: boolean; onToggle: () => void};

const SectionHeading = ({section: {key, count}, isOpen, onToggle}: HeadingProps) => {
  const {t} = useTranslation();
  const canFold = count > rowsWhenFolded(key);
  return (
    <ListRow
      testID={`notes-${key}`}
      aria-expanded={isOpen}
      style={useHeadingStyles().heading}
      onPress={canFold ? onToggle : undefined}
      title={
        <View style={layout.row}>
          <AppText
            role={canFold ? undefined : 'heading'}
            size="bold"
            tone={toneOf(key)}
            style={layout.shrink}>
            {t(`noteSection.${key}`)}
          </AppText>
          <CountPill count={count} />
        </View>
      }
      right={
        canFold && (
          <View style={layout.row}>
            {!isOpen && rowsWhenFolded(key) > 0 && (
              <AppText size="small" tone="accent">
                {t('import.showAll')}
              </AppText>
            )}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
          </View>
        )
      }
    />
  );
};

type Props = {
  plan: ImportPlan | undefined;
  /** The sections that show all their rows at first. */
  opened?: Key[];
  onWish?: OnWish;
  testID?: string;
  children: ReactNode;
  below?: ReactNode;
};

/** Every row that needs the clerk's eye, under `children`. Virtualised: there may be 50,000. */
export const RowNotes = ({plan, opened = [], onWish, testID, children, below}: Props) => {
  const [open, setOpen] = useState(opened);
  const all = useMemo(() => (plan ? noteSections(plan) : []), [plan]);
  const sections = useMemo(
    () =>
      all.map(section => {
        const {key, count} = section;
        const shown = open.includes(key) ? count : Math.min(count, rowsWhenFolded(key));
        return {...section, data: Array<Key>(shown).fill(key)};
      }),
    [all, open],
  );
  const toggle = (key: Key) =>
    setOpen(open.includes(key) ? open.filter(other => other !== key) : [...open, key]);

  return (
    <SectionList<Key, NoteSection>
      testID={testID}
      tabIndex={0}
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={24}
      windowSize={5}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={<>{below}</>}
      keyExtractor={(_, index) => String(index)}
      renderSectionHeader={({section}) => (
        <SectionHeading
          section={section}
          isOpen={open.includes(section.key)}
          onToggle={() => toggle(section.key)}
        />
      )}
      renderItem={({section, index}) => (
        <NoteRow note={section.noteAt(index)} kind={section.key} onWish={onWish} />
      )}
    />
  );
};
