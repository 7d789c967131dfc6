import {useTranslation} from 'react-i18next';
import type {Totals} from '../../models/entities';
import {layout} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {AppText} from '../ui/AppText';

type Props = {totals: Totals; countID: string; volumeID: string};

export const TotalsLine = ({totals: {count, volume}, countID, volumeID}: Props) => {
  const {t} = useTranslation();
  return (
    <AppText tone="muted" style={layout.centredText}>
      <AppText size="heading" tone="accent" testID={countID}>
        {count}
      </AppText>
      {`\u00A0${t('common.logsUnit', {count})}    `}
      <AppText size="heading" tone="accent" testID={volumeID}>
        {showVolume(volume)}
      </AppText>
      {'\u00A0m³'}
    </AppText>
  );
};
