import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Preferences, SessionHeader} from '../../models/entities';
import {completeHeader} from '../../models/session';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {ActionButton} from '../common/ActionButton';
import {AppText} from '../common/AppText';
import {describeHeader} from '../common/describe-header';
import {HeaderFields} from '../common/HeaderFields';
import {Heading} from '../common/Heading';

type Props = {
  preferences: Preferences;
  onChange: (change: Partial<SessionHeader>) => Promise<void>;
};

const useStyles = themedStyles(colors => ({
  bar: {paddingLeft: GUTTER, paddingRight: 6, gap: 0, backgroundColor: colors.panel},
}));

/** Where the logs go. A switch of driver is three taps: Change, Driver, the name. */
export const SessionPanel = memo(({preferences, onChange}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isChanging, setChanging] = useState(false);
  const header = completeHeader(preferences);

  const change = async (changed: Partial<SessionHeader>) => {
    await onChange(changed);
    setChanging(false);
  };

  return (
    <View>
      {header ? (
        <View style={[layout.row, styles.bar]}>
          <View accessible style={layout.fill}>
            <AppText size="title" tone="accent">
              {header.unit.name}
            </AppText>
            <AppText size="small" tone="muted">
              {describeHeader(header)}
            </AppText>
          </View>
          <ActionButton
            kind="plain"
            label={t(isChanging ? 'loading.done' : 'loading.change')}
            onPress={() => setChanging(!isChanging)}
          />
        </View>
      ) : (
        <Heading title={t('loading.chooseHeader')} />
      )}
      {(!header || isChanging) && <HeaderFields header={preferences} onChange={change} />}
    </View>
  );
});
