import {useEffect, useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {today} from '../../models/day';
import {PARTY_KINDS, type Day, type PartyKind, type Session} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {SelectRow} from '../ui/SelectRow';
import {DayPicker} from './DayPicker';
import {PartyPicker} from './PartyPicker';

type Props = Pick<ComponentProps<typeof PartyPicker>, 'isDraft' | 'onMiss'> & {
  session: Partial<Session> & {date: Day};
  /** If it rejects, the picker stays open and says why. */
  onChange: (change: Partial<Session>) => Promise<void>;
  onPickingChange?: (picker: Picker) => void;
  /** Shown under the unit. */
  children?: ReactNode;
};

export type Picker = 'name' | 'date' | undefined;

type Picking = {kind: PartyKind} | {futureDate: Day} | 'date';

/** The date and the four names, each with its picker. The unit leads: it changes most often. */
export const SessionFields = ({session, onChange, onPickingChange, children, ...picker}: Props) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState<Picking>();
  const close = () => setPicking(undefined);
  const change = (changed: Partial<Session>) => onChange(changed).then(close);

  const opened = picking && (typeof picking === 'object' && 'kind' in picking ? 'name' : 'date');
  useEffect(() => {
    onPickingChange?.(opened);
    return () => onPickingChange?.(undefined);
  }, [opened, onPickingChange]);

  const dialogFor = (open: Picking) => {
    if (open === 'date') {
      const pick = async (date: Day) =>
        date > today() ? setPicking({futureDate: date}) : change({date});
      return (
        <DayPicker title={t('common.date')} day={session.date} onPick={pick} onDismiss={close} />
      );
    }
    if ('kind' in open) {
      const {kind} = open;
      return (
        <PartyPicker
          {...picker}
          kind={kind}
          current={session[kind]}
          onPick={party => change({[kind]: party})}
          onDismiss={close}
        />
      );
    }
    const dates = {date: formatDay(open.futureDate), today: formatDay(today())};
    return (
      <ConfirmDialog
        title={t('calendar.futureTitle')}
        body={t('calendar.futureBody', dates)}
        confirmLabel={t('calendar.futureConfirm', dates)}
        onConfirm={() => change({date: open.futureDate})}
        onDismiss={close}
      />
    );
  };

  const partyRow = (kind: PartyKind) => (
    <SelectRow
      key={kind}
      testID={`pick-${kind}`}
      label={t(`party.${kind}`)}
      value={session[kind]?.name ?? t('common.notChosen')}
      tone={session[kind] ? 'text' : 'accent'}
      onPress={() => setPicking({kind})}
    />
  );
  return (
    <>
      {partyRow('unit')}
      {children}
      <SelectRow
        testID="pick-date"
        label={t('common.date')}
        value={formatDay(session.date)}
        onPress={() => setPicking('date')}
      />
      {PARTY_KINDS.filter(kind => kind !== 'unit').map(partyRow)}
      {picking && dialogFor(picking)}
    </>
  );
};
