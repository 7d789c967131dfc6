import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

type Props = {label: string; detail?: string; isChosen: boolean; onPress: () => void};

export const OptionRow = ({label, detail, isChosen, onPress}: Props) => (
  <Row onPress={onPress}>
    <View style={layout.fill}>
      <AppText size={isChosen ? 'title' : 'large'}>{label}</AppText>
      {!!detail && (
        <AppText size="small" tone="muted">
          {detail}
        </AppText>
      )}
    </View>
    {isChosen && <Icon name="check" />}
  </Row>
);
