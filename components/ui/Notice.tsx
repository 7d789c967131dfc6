import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';

const KINDS = {
  error: {icon: 'alert-circle', tone: 'error'},
  success: {icon: 'check-circle', tone: 'success'},
  info: {icon: 'information-outline', tone: 'accent'},
} as const;

type NoticeKind = keyof typeof KINDS;

type Props = {kind: NoticeKind; text: string | undefined; hint?: string};

/** A result, told by words and an icon as well as colour, and read out by screen readers. */
export const Notice = ({kind, text, hint}: Props) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  const {icon, tone} = KINDS[kind];
  return (
    <View accessible role={kind === 'info' ? undefined : 'alert'} style={layout.row}>
      <Icon name={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText size="bold" tone={tone}>
          {text}
        </AppText>
        {!!hint && <AppText>{hint}</AppText>}
      </View>
    </View>
  );
};
