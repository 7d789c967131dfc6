import {StyleSheet} from 'react-native';
import {List} from 'react-native-paper';
import {fonts, GUTTER, useColors} from '../../stylesheets';

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 0,
    fontFamily: fonts.bold,
    lineHeight: undefined,
  },
});

export const Subheading = ({title}: {title: string}) => (
  <List.Subheader
    role="heading"
    numberOfLines={undefined}
    style={[styles.label, {color: useColors().accent}]}>
    {title}
  </List.Subheader>
);
