import {useCallback, useEffect, useMemo, useRef, useState, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import type {Party, PartyKind} from '../../models/entities';
import {caseless, NONE_KEY, parsePartyName, partyNameKey} from '../../models/party-name';
import {tidyText} from '../../models/text';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {useWrite} from '../app/use-write';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {buzz} from '../ui/buzz';
import {Notice} from '../ui/Notice';
import {OptionRow} from '../ui/OptionRow';
import {TextField} from '../ui/TextField';

type Props = {
  kind: PartyKind;
  current: Party | undefined;
  /** If it rejects, the picker stays, with what was typed. */
  onPick: (party: Party) => Promise<void> | void;
  /** Makes it a filter's picker, which offers All and creates no name. */
  onClear?: () => void;
  /** A new name comes without an id, to be stored with the edit that it is for. */
  isDraft?: boolean;
  /** Enter has ended a text that is no name. Resolves to whether it was a scan. */
  onMiss?: (text: string) => Promise<boolean>;
  onDismiss: () => void;
};

const isNone = (name: string) => partyNameKey(name) === NONE_KEY;

export const PartyPicker = inPortal((props: Props) => {
  const {kind, current, isDraft, onPick, onClear, onMiss, onDismiss} = props;
  const {t} = useTranslation();
  const {parties} = useServices();
  const {data: known, ...status} = useRead(useCallback(repos => repos.parties.list(kind), [kind]));
  const {run, isBusy, error} = useWrite();
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState<string>();
  const canCreate = !onClear;
  const isFirst = canCreate && known?.length === 0;

  // With names to tap, a keyboard would only cover them.
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (isFirst) {
      input.current?.focus();
    }
  }, [isFirst]);

  // A raft has no driver, and a truck no captain.
  const none = canCreate && (kind === 'driver' || kind === 'captain') && t('partyPicker.none');
  const names = useMemo(() => {
    const stored = known?.map(({name}) => name) ?? [];
    return known && none ? [none, ...stored.filter(name => !isNone(name))] : stored;
  }, [known, none]);
  const sought = caseless(typed);
  const matches = names.filter(name => caseless(name).includes(sought));

  const pick = (name: string) =>
    run(async () => {
      const stored = known?.find(party => partyNameKey(party.name) === partyNameKey(name));
      const party =
        stored ??
        (isDraft ? {id: '', name: parsePartyName(name)} : await parties.findOrCreate(kind, name));
      // The one None is called by the word of the language in which it was last picked.
      if (none && party.id && isNone(name) && party.name !== none) {
        await parties.rename(party.id, none);
        return onPick({...party, name: none});
      }
      return onPick(party);
    });

  const typedName = tidyText(typed);
  const typedInFull = names.find(name => partyNameKey(name) === partyNameKey(typed));
  const enter = async () => {
    if (typedInFull || !typedName) {
      return typedInFull && pick(typedInFull);
    }
    // A second scan lands behind the first.
    const isScan = onMiss?.(
      missed && typed.startsWith(missed) ? typed.slice(missed.length) : typed,
    );
    if (isFirst && !(await isScan)) {
      return pick(typedName);
    }
    buzz('refused');
    setMissed(typed);
  };
  const save = canCreate && (
    <ActionButton
      testID="party-save"
      label={t(typedInFull || !typedName ? 'partyPicker.use' : 'partyPicker.create')}
      disabled={!typedName}
      onPress={() => pick(typed)}
    />
  );
  const renderItem = (name: string) => (
    <OptionRow
      label={name}
      isChosen={!!current && partyNameKey(name) === partyNameKey(current.name)}
      onPress={() => pick(name)}
    />
  );

  return (
    <AppDialog
      title={t(`party.${kind}`)}
      {...{error, isBusy, onDismiss}}
      actions={save}
      list={{items: matches, renderItem}}>
      <View style={layout.block}>
        <TextField
          testID="party-name"
          ref={input}
          label={t('partyPicker.name')}
          autoCapitalize="words"
          submitBehavior="submit"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={enter}
        />
        {missed === typed && (
          <Notice
            kind="error"
            text={t(canCreate ? 'partyPicker.pickOrCreate' : 'partyPicker.pick')}
          />
        )}
        {known && (isFirst || matches.length === 0) && (
          <AppText tone="muted">{t(isFirst ? 'partyPicker.hint' : 'partyPicker.noMatch')}</AppText>
        )}
      </View>
      {!known && <ReadStatus {...status} />}
      {onClear && !typedName && (
        <OptionRow label={t('common.all')} isChosen={!current} onPress={onClear} />
      )}
    </AppDialog>
  );
});
