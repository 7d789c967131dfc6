import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';

export const About = () => {
  const {t} = useTranslation();
  return (
    <>
      <Heading title={t('settings.about')} />
      <View style={layout.block}>
        <AppText>{t('settings.aboutBody')}</AppText>
        <AppText size="bold">{t('settings.aboutData')}</AppText>
        <AppText size="small" tone="muted">
          {t('settings.aboutCredits')}
        </AppText>
      </View>
    </>
  );
};
