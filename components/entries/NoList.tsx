import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';

export const NoList = ({onImport}: {onImport: () => void}) => {
  const {t} = useTranslation();
  return (
    <EmptyHint title={t('common.noList')} hint={t('common.noListHint')}>
      <ActionButton label={t('screens.import')} icon="tray-arrow-down" onPress={onImport} />
    </EmptyHint>
  );
};
