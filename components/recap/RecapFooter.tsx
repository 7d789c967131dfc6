import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Recap, RecapGroup} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {ExportStatus} from '../app/ExportStatus';
import {TotalsLine} from '../entries/TotalsLine';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {OptionDialog} from '../ui/Select';
import {useRecapExport} from './use-recap-export';

/** What the clerk is choosing a way to share. */
export type Sharing = RecapGroup | 'all' | undefined;

type Props = {recap: Recap | undefined; sharing: Sharing; onShare: (sharing: Sharing) => void};

const ACTIONS = ['excel', 'export', 'summary', 'saveToDevice'] as const;

/** The grand total and its exports. An export goes on while another recap is read. */
export const RecapFooter = ({recap, sharing, onShare}: Props) => {
  const {t} = useTranslation();
  const {prefersWorkbook, actionsFor, ...exporting} = useRecapExport();
  if (!recap) {
    return <ExportStatus {...exporting} />;
  }
  const disabled = exporting.isBusy || recap.total.count === 0;
  const button = (action: 'export' | 'excel', isMain: boolean) => (
    <ActionButton
      testID={action === 'excel' ? 'export-excel' : undefined}
      kind={isMain ? 'main' : 'outlined'}
      icon={isMain ? 'export-variant' : undefined}
      label={t(`recap.${action}`)}
      style={layout.grow}
      disabled={disabled}
      onPress={actionsFor(recap)[action]}
    />
  );
  const group = sharing === 'all' ? undefined : sharing;
  // For a group, every way to share it. For the whole recap, those that have no button.
  const options = ACTIONS.slice(group ? 0 : 2).map(action => ({
    label: t(`recap.${action}`),
    onPress: actionsFor(recap, group)[action],
  }));

  return (
    <>
      <ExportStatus {...exporting} />
      <View accessible>
        <AppText size="small" tone="muted" style={layout.centredText}>
          {t('recap.grandTotal')}
        </AppText>
        <TotalsLine totals={recap.total} countID="recap-count" volumeID="recap-total" />
      </View>
      <View style={layout.wrap}>
        {button('export', !prefersWorkbook)}
        {button('excel', prefersWorkbook)}
        <IconButton
          icon="dots-horizontal"
          label={t('recap.more')}
          disabled={disabled}
          onPress={() => onShare('all')}
        />
      </View>
      {sharing && !disabled && (
        <OptionDialog
          title={group ? t('recap.share', {name: group.party.name}) : t('recap.more')}
          options={options}
          onDismiss={() => onShare(undefined)}
        />
      )}
    </>
  );
};
