import {useCallback, useEffect, useRef, useState, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import type {Party, PartyKind} from '../../models/entities';
import {partyNameKey} from '../../models/party-name';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {OptionRow} from '../ui/OptionRow';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {TextField} from '../ui/TextField';
import {useRead} from '../app/use-read';
import {useWrite} from '../app/use-write';

type Props = {
  kind: PartyKind;
  current: Party | undefined;
  /** If it rejects, the picker stays, with what was typed. */
  onPick: (party: Party) => Promise<void>;
  onDismiss: () => void;
};

export const PartyPicker = inPortal(({kind, current, onPick, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {parties} = useServices();
  const known = useRead(useCallback(() => parties.list(kind), [parties, kind]));
  const {run, error} = useWrite();
  const [typed, setTyped] = useState('');

  // With names to tap, a keyboard would only cover them.
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const isFirst = known.data?.length === 0;
  useEffect(() => {
    if (isFirst) {
      input.current?.focus();
    }
  }, [isFirst]);

  const pick = (name: string) => run(async () => onPick(await parties.findOrCreate(kind, name)));

  const names = known.data?.map(({name}) => name) ?? [];
  const none = t('partyPicker.none');
  // A raft has no driver, and a truck no captain.
  const offersNone =
    (kind === 'driver' || kind === 'captain') &&
    !names.some(name => partyNameKey(name) === partyNameKey(none));
  const matches = [...names, ...(offersNone ? [none] : [])].filter(name =>
    partyNameKey(name).includes(partyNameKey(typed)),
  );

  return (
    <AppDialog
      title={t(`party.${kind}`)}
      error={error}
      onDismiss={onDismiss}
      actions={
        <ActionButton
          testID="party-save"
          label={t('partyPicker.use')}
          onPress={() => pick(typed)}
        />
      }>
      <View style={layout.block}>
        <TextField
          testID="party-name"
          ref={input}
          label={t('partyPicker.name')}
          autoCapitalize="words"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => pick(typed)}
        />
        {isFirst && <AppText tone="muted">{t('partyPicker.hint')}</AppText>}
      </View>
      {known.hasFailed && <ReadStatus {...known} />}
      {known.data &&
        matches.map(name => (
          <OptionRow
            key={name}
            label={name}
            isChosen={name === current?.name}
            onPress={() => pick(name)}
          />
        ))}
    </AppDialog>
  );
});
