import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import type {VolumeSource} from '../../models/import/batches';
import type {ImportPlan, PlanRow} from '../../models/import/plan';
import {layout, themedStyles} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {renderChange} from './BeforeAfter';
import {noteSections, type Note, type NoteSection} from './note-sections';
import {canOverride, isTaken, NoteRow, type OnOverride} from './NoteRow';

type Key = NoteSection['key'];

const FEW = 5;
const OVERRIDDEN_AT_ONCE: Key[] = ['dismissed', 'outside', 'hidden', 'struck', 'notLogs'];

/** What is no fault starts out of sight, as do the many entries of an export that has come back. */
const rowsWhenFolded = ({key, notes}: NoteSection) =>
  key === 'notLogs' || key === 'imported' || (key === 'recorded' && notes.length > FEW) ? 0 : FEW;

const useStyles = themedStyles(colors => ({heading: {backgroundColor: colors.panel}}));

type HeadingProps = {
  section: NoteSection;
  isOpen: boolean;
  onToggle: () => void;
  onOverride?: OnOverride;
};

const SectionHeading = ({section, isOpen, onToggle, onOverride}: HeadingProps) => {
  const {t} = useTranslation();
  const {key, notes} = section;
  const canFold = notes.length > rowsWhenFolded(section);
  const tone = key === 'invalid' || key === 'clash' ? 'error' : 'accent';
  const isShown = isOpen || rowsWhenFolded(section) > 0;
  const rows =
    isShown && OVERRIDDEN_AT_ONCE.includes(key) ? (notes as PlanRow[]).filter(canOverride) : [];
  const areTaken = rows.every(isTaken);
  return (
    <>
      <ListRow
        testID={`notes-${key}`}
        aria-expanded={isOpen}
        style={useStyles().heading}
        onPress={canFold ? onToggle : undefined}
        title={
          <View style={layout.row}>
            <AppText
              role={canFold ? undefined : 'heading'}
              size="bold"
              tone={tone}
              style={layout.shrink}>
              {t(`noteSection.${key}`)}
            </AppText>
            <CountPill count={notes.length} />
          </View>
        }
        right={canFold && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
      />
      {onOverride && rows.length > 1 && (
        <ActionButton
          kind="plain"
          label={t(areTaken ? 'import.leaveOutAll' : 'import.takeInAll', {count: rows.length})}
          onPress={() => onOverride(rows, !areTaken)}
        />
      )}
    </>
  );
};

type Props = {
  plan: ImportPlan | undefined;
  volumes: VolumeSource | undefined;
  /** The sections that show all their rows at first. */
  opened?: Key[];
  onOverride?: OnOverride;
  testID?: string;
  children: ReactNode;
  below?: ReactNode;
};

/** Every row that needs the clerk's eye, under `children`. Virtualised: there may be 50,000. */
export const RowNotes = (props: Props) => {
  const {plan, volumes, opened = [], onOverride, testID, children, below} = props;
  const [open, setOpen] = useState(opened);
  const all = useMemo(() => (plan ? noteSections(plan, volumes) : []), [plan, volumes]);
  const sections = all.map(section => ({
    ...section,
    data: open.includes(section.key)
      ? section.notes
      : section.notes.slice(0, rowsWhenFolded(section)),
  }));
  const toggle = (key: Key) =>
    setOpen(open.includes(key) ? open.filter(other => other !== key) : [...open, key]);
  const renderItem = ({item}: {item: Note}) =>
    'source' in item ? <NoteRow row={item} onOverride={onOverride} /> : renderChange(item);

  return (
    <SectionList<Note, NoteSection>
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
          {...{section, onOverride}}
          isOpen={open.includes(section.key)}
          onToggle={() => toggle(section.key)}
        />
      )}
      renderItem={renderItem}
    />
  );
};
