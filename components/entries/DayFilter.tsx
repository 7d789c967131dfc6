import {useState} from 'react';
import type {Day} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {Chip} from '../ui/Chip';
import {DayPicker} from './DayPicker';

type Props = {
  label: string;
  day: Day | undefined;
  opensOn?: Day;
  onChange: (day: Day | undefined) => void;
};

/** A date that may be left open. */
export const DayFilter = ({label, day, opensOn, onChange}: Props) => {
  const [isPicking, setPicking] = useState(false);
  const pick = async (picked?: Day) => {
    onChange(picked);
    setPicking(false);
  };
  return (
    <>
      <Chip
        label={day ? `${label}: ${formatDay(day)}` : label}
        icon="calendar"
        isOn={!!day}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <DayPicker
          title={label}
          day={day ?? opensOn}
          onPick={pick}
          onClear={() => pick()}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
};
