import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {logoSvg} from '../../assets/logo';
import {layout, useColors} from '../../stylesheets';
import {AppText} from '../ui/AppText';

export const HomeTitle = () => {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <SvgXml aria-hidden xml={logoSvg(useColors().onBrand)} width={30} height={30} />
      {/* The bar's height is the system's and does not grow with the text. */}
      <AppText
        role="heading"
        size="title"
        tone="onBrand"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {t('appName')}
      </AppText>
    </View>
  );
};
