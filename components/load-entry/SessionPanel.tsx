import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Preferences, Session} from '../../models/entities';
import {completeSession} from '../../models/session';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {describeSession} from '../entries/describe-session';
import {SessionFields} from '../entries/SessionFields';
import {Heading} from '../ui/Heading';

type Props = {
  preferences: Preferences;
  onChange: (change: Partial<Session>) => Promise<void>;
};

const useStyles = themedStyles(colors => ({
  bar: {paddingLeft: GUTTER, paddingRight: 6, gap: 0, backgroundColor: colors.panel},
}));

/** Where the logs go. A switch of driver is three taps: Change, Driver, the name. */
export const SessionPanel = memo(({preferences, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isChanging, setChanging] = useState(false);
  const session = completeSession(preferences);

  const change = async (changed: Partial<Session>) => {
    await onChange(changed);
    setChanging(false);
  };

  return (
    <View>
      {session ? (
        <View style={[layout.row, styles.bar]}>
          <View accessible style={layout.fill}>
            <AppText size="title" tone="accent">
              {session.unit.name}
            </AppText>
            <AppText size="small" tone="muted">
              {describeSession(session)}
            </AppText>
          </View>
          <ActionButton
            kind="plain"
            label={t(isChanging ? 'loadEntry.done' : 'loadEntry.change')}
            onPress={() => setChanging(!isChanging)}
          />
        </View>
      ) : (
        <Heading title={t('loadEntry.chooseSession')} />
      )}
      {(!session || isChanging) && <SessionFields session={preferences} onChange={change} />}
    </View>
  );
});
