import {useTranslation} from 'react-i18next';
import {Searchbar} from 'react-native-paper';
import {useColors} from '../../stylesheets';

type Props = {label: string; value: string; onChangeText: (text: string) => void};

export const SearchField = ({label, ...props}: Props) => {
  const {t} = useTranslation();
  return (
    <Searchbar
      icon="magnify"
      clearIcon="close"
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clearSearch')}
      autoCapitalize="characters"
      autoCorrect={false}
      disableFullscreenUI
      style={{backgroundColor: useColors().panel}}
      {...props}
    />
  );
};
