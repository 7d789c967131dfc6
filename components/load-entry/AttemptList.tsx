import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {formatDay} from '../../translation/dates';
import {ActionButton} from '../ui/ActionButton';
import {LogRow} from '../entries/LogRow';
import type {Attempt} from './attempts';

type UndoProps = {onUndo?: (entry: LoadEntry) => void};

const AttemptRow = memo(({attempt, onUndo}: {attempt: Attempt} & UndoProps) => {
  const {t} = useTranslation();
  if (attempt.status === 'refused') {
    const {logNumber, refusal} = attempt;
    const detail =
      refusal.code === 'already-loaded'
        ? t('loadEntry.rowLoaded', {
            unit: refusal.loadedOn.unit,
            date: formatDay(refusal.loadedOn.date),
          })
        : t(refusal.code === 'log-not-found' ? 'loadEntry.rowNotInList' : 'loadEntry.rowNotSaved');
    return <LogRow logNumber={logNumber} tone="error" detail={detail} />;
  }
  const {logNumber, volume, unit, driver} = attempt.entry;
  if (attempt.status === 'undone') {
    return <LogRow logNumber={logNumber} detail={t('loadEntry.rowUndone')} />;
  }
  return (
    <LogRow
      logNumber={logNumber}
      volume={volume}
      tone="success"
      detail={`${unit.name} · ${driver.name}`}
      action={
        onUndo && (
          <ActionButton
            kind="plain"
            label={t('loadEntry.undo')}
            aria-label={t('loadEntry.undoLog', {logNumber})}
            onPress={() => onUndo(attempt.entry)}
          />
        )
      }
    />
  );
});

export const AttemptList = memo(({attempts, onUndo}: {attempts: Attempt[]} & UndoProps) => {
  const newestEntry = attempts.find(({status}) => status === 'added');
  return (
    <View testID="attempts">
      {attempts.map(attempt => (
        <AttemptRow
          key={attempt.key}
          attempt={attempt}
          onUndo={attempt === newestEntry ? onUndo : undefined}
        />
      ))}
    </View>
  );
});
