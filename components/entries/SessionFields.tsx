import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PARTY_KINDS, type Day, type PartyKind, type Session} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {DayPicker} from './DayPicker';
import {PartyPicker} from './PartyPicker';
import {SelectRow} from '../ui/SelectRow';

type Props = {
  session: Partial<Session> & {date: Day};
  /** If it rejects, the picker stays open and says why. */
  onChange: (change: Partial<Session>) => Promise<void>;
};

/** The date, route, driver, captain and unit, each with its picker. */
export const SessionFields = ({session, onChange}: Props) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState<PartyKind | 'date'>();
  const close = () => setPicking(undefined);
  const change = (changed: Partial<Session>) => onChange(changed).then(close);

  return (
    <>
      <SelectRow
        testID="pick-date"
        label={t('common.date')}
        value={formatDay(session.date)}
        onPress={() => setPicking('date')}
      />
      {PARTY_KINDS.map(kind => (
        <SelectRow
          key={kind}
          testID={`pick-${kind}`}
          label={t(`party.${kind}`)}
          value={session[kind]?.name ?? t('common.notChosen')}
          tone={session[kind] ? 'text' : 'accent'}
          onPress={() => setPicking(kind)}
        />
      ))}
      {picking === 'date' && (
        <DayPicker
          title={t('common.date')}
          day={session.date}
          onPick={date => change({date})}
          onDismiss={close}
        />
      )}
      {picking && picking !== 'date' && (
        <PartyPicker
          kind={picking}
          current={session[picking]}
          onPick={party => change({[picking]: party})}
          onDismiss={close}
        />
      )}
    </>
  );
};
