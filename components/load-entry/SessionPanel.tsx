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

const RECENT = 4;

type Props = {
  preferences: Preferences;
  onPickingChange: (isPicking: boolean) => void;
  onDone: () => void;
};

/** The last few combinations, one tap each, over the session's own fields. */
export const SessionPanel = ({preferences, onPickingChange, onDone}: Props) => {
  const {t} = useTranslation();
  const {changePreferences} = useActions();
  const recent = useRead(useCallback(({logs}) => logs.recentParties(RECENT + 1), []));
  const {run, error} = useWrite();
  const session = completeSession(preferences);
  const others = (recent.data ?? [])
    .filter(parties => !session || !hasSameParties(parties, session))
    .slice(0, RECENT);
  const switchTo = (parties: Parties) => run(() => changePreferences(parties).then(onDone));

  const label = (text: string) => others.length > 0 && <Subheading title={text} />;
  // Shown at once with the fields, which would otherwise move under the thumb.
  return (
    (recent.data || recent.hasFailed) && (
      <>
        <View style={layout.gutters}>
          <ErrorNotice error={error ?? recent.error} />
        </View>
        {label(t('loadEntry.recent'))}
        {others.map((parties, index) => (
          <OptionRow
            key={index}
            label={parties.unit.name}
            detail={describeParties(parties)}
            isChosen={false}
            onPress={() => switchTo(parties)}
          />
        ))}
        {label(t('loadEntry.thisSession'))}
        <SessionFields
          session={preferences}
          onChange={changePreferences}
          onPickingChange={onPickingChange}
        />
      </>
    )
  );
};
