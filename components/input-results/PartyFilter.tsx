import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Party, PartyKind} from '../../models/entities';
import {PartyPicker} from '../entries/PartyPicker';
import {Chip} from '../ui/Chip';

type Props = {
  kind: PartyKind;
  party: Party | undefined;
  onChange: (party: Party | undefined) => void;
};

export const PartyFilter = ({kind, party, onChange}: Props) => {
  const {t} = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const label = t(`party.${kind}`);
  const pick = (picked?: Party) => {
    onChange(picked);
    setPicking(false);
  };
  return (
    <>
      <Chip
        label={party ? `${label}: ${party.name}` : label}
        isOn={!!party}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PartyPicker
          kind={kind}
          current={party}
          onPick={pick}
          onClear={() => pick()}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
};
