import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PARTY_KINDS, type Day, type PartyKind, type SessionHeader} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {DayPicker} from './DayPicker';
import {PartyPicker} from './PartyPicker';
import {SelectRow} from './SelectRow';

type Props = {
  header: Partial<SessionHeader> & {date: Day};
  /** If it rejects, the picker stays open and says why. */
  onChange: (change: Partial<SessionHeader>) => Promise<void>;
};

/** The date, route, driver, captain and unit, each with its picker. */
export const HeaderFields = ({header, onChange}: Props) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState<PartyKind | 'date'>();
  const close = () => setPicking(undefined);
  const change = (changed: Partial<SessionHeader>) => onChange(changed).then(close);

  return (
    <>
      <SelectRow
        testID="pick-date"
        label={t('common.date')}
        value={formatDay(header.date)}
        onPress={() => setPicking('date')}
      />
      {PARTY_KINDS.map(kind => (
        <SelectRow
          key={kind}
          testID={`pick-${kind}`}
          label={t(`party.${kind}`)}
          value={header[kind]?.name ?? t('common.notChosen')}
          tone={header[kind] ? 'text' : 'accent'}
          onPress={() => setPicking(kind)}
        />
      ))}
      {picking === 'date' && (
        <DayPicker
          title={t('common.date')}
          day={header.date}
          onPick={date => change({date})}
          onDismiss={close}
        />
      )}
      {picking && picking !== 'date' && (
        <PartyPicker
          kind={picking}
          current={header[picking]}
          onPick={party => change({[picking]: party})}
          onDismiss={close}
        />
      )}
    </>
  );
};
