import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {Chip} from './Chip';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  labelOf?: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export const Choices = <Value extends string>({
  label,
  options,
  labelOf = String,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={layout.wrap}>
    {options.map(option => (
      <Chip
        key={option}
        style={layout.grow}
        role="radio"
        aria-checked={option === value}
        isOn={option === value}
        icon={option === value ? 'check' : undefined}
        label={labelOf(option)}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);
