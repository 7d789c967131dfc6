import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Party, PartyKind} from '../../models/entities';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {Chip} from '../ui/Chip';
import {OptionRow} from '../ui/OptionRow';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';

type Props = {
  kind: PartyKind;
  party: Party | undefined;
  onChange: (party: Party | undefined) => void;
};

const PartyOptions = inPortal(
  ({kind, party, onChange, onDismiss}: Props & {onDismiss: () => void}) => {
    const {t} = useTranslation();
    const {parties} = useServices();
    const {data: known, ...status} = useRead(
      useCallback(() => parties.list(kind), [parties, kind]),
    );
    const pick = (picked?: Party) => {
      onChange(picked);
      onDismiss();
    };
    return (
      <AppDialog title={t(`party.${kind}`)} onDismiss={onDismiss}>
        <OptionRow label={t('common.all')} isChosen={!party} onPress={() => pick()} />
        {known?.map(option => (
          <OptionRow
            key={option.id}
            label={option.name}
            isChosen={option.id === party?.id}
            onPress={() => pick(option)}
          />
        )) ?? <ReadStatus {...status} />}
      </AppDialog>
    );
  },
);

export const PartyFilter = (props: Props) => {
  const {t} = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const label = t(`party.${props.kind}`);
  return (
    <>
      <Chip
        label={props.party ? `${label}: ${props.party.name}` : label}
        isOn={!!props.party}
        onPress={() => setPicking(true)}
      />
      {isPicking && <PartyOptions {...props} onDismiss={() => setPicking(false)} />}
    </>
  );
};
