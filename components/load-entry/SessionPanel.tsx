import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Parties, Preferences} from '../../models/entities';
import {completeSession, hasSameParties} from '../../models/session';
import {layout} from '../../stylesheets';
import {useRead} from '../app/use-read';
import {useWrite} from '../app/use-write';
import {describeParties} from '../entries/describe-session';
import {SessionFields} from '../entries/SessionFields';
import {ErrorNotice} from '../ui/ErrorNotice';
import {OptionRow} from '../ui/OptionRow';
import {Subheading} from '../ui/Subheading';
import {useActions} from './use-load-entry';

type Props = {
  preferences: Preferences;
  onDone: () => void;
};

/** The session's fields, and under its unit the day's other units, one tap each. */
export const SessionPanel = ({preferences, onDone}: Props) => {
  const {t} = useTranslation();
  const {changePreferences, setPicker, refuseIfLog} = useActions();
  const recent = useRead(
    useCallback(({logs}) => logs.recentParties(preferences.date), [preferences.date]),
  );
  const {run, error} = useWrite();
  const session = completeSession(preferences);
  const others = (recent.data ?? []).filter(
    parties => !session || !hasSameParties(parties, session),
  );
  const switchTo = (parties: Parties) => run(() => changePreferences(parties).then(onDone));

  const label = (text: string) => others.length > 0 && <Subheading title={text} />;
  // Shown at once with the fields, which would otherwise move under the thumb.
  return (
    (recent.data || recent.hasFailed) && (
      <>
        <View style={layout.gutters}>
          <ErrorNotice error={error ?? recent.error} />
        </View>
        <SessionFields
          session={preferences}
          onChange={changePreferences}
          onPickingChange={setPicker}
          onMiss={refuseIfLog}>
          {label(t('loadEntry.recent'))}
          {others.map((parties, index) => (
            <OptionRow
              key={index}
              label={parties.unit.name}
              detail={describeParties(parties)}
              onPress={() => switchTo(parties)}
            />
          ))}
          {label(t('loadEntry.thisSession'))}
        </SessionFields>
      </>
    )
  );
};
