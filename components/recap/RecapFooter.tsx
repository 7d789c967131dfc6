import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Recap} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {TotalsLine} from '../entries/TotalsLine';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';
import {OptionDialog} from '../ui/Select';
import type {useRecapExport} from './use-recap-export';

type Props = {recap: Recap; exporting: ReturnType<typeof useRecapExport>};

const ACTIONS = ['excel', 'export', 'summary', 'saveToDevice'] as const;

/** The grand total, and the export of what it covers. */
export const RecapFooter = ({recap, exporting}: Props) => {
  const {t} = useTranslation();
  const {prefersWorkbook, choosingFor} = exporting;
  const actions = exporting.actionsFor(recap);
  const disabled = exporting.isBusy || recap.total.count === 0;
  const button = (action: 'export' | 'excel', isMain: boolean) => (
    <ActionButton
      testID={action === 'excel' ? 'export-excel' : undefined}
      kind={isMain ? 'main' : 'outlined'}
      icon={isMain ? 'export-variant' : undefined}
      label={t(`recap.${action}`)}
      style={layout.grow}
      disabled={disabled}
      onPress={actions[action]}
    />
  );
  const group = choosingFor === 'all' ? undefined : choosingFor;
  // For a group, every way to share it. For the whole recap, those that have no button.
  const options = ACTIONS.slice(group ? 0 : 2).map(action => ({
    label: t(`recap.${action}`),
    onPress: exporting.actionsFor(recap, group)[action],
  }));

  return (
    <>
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
          onPress={() => exporting.choose('all')}
        />
      </View>
      {choosingFor && (
        <OptionDialog
          title={group ? t('recap.share', {name: group.party.name}) : t('recap.more')}
          options={options}
          onDismiss={() => exporting.choose(undefined)}
        />
      )}
    </>
  );
};
