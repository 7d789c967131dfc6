import {useTranslation} from 'react-i18next';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {formatVolume} from '../../models/volume';
import {Figures} from '../ui/Figures';

const PENDING = '…';

/** What the clerk compares with the office's own total. */
export const PlanFigures = ({plan}: {plan: ImportPlan | undefined}) => {
  const {t} = useTranslation();
  return (
    <Figures
      size="heading"
      figures={[
        {testID: 'plan-added', label: t('import.toAdd'), value: plan?.added.length ?? PENDING},
        {
          testID: 'plan-volume',
          label: 'm³',
          value: plan ? formatVolume(plan.addedVolume) : PENDING,
        },
        {testID: 'plan-skipped', label: t('import.toSkip'), value: plan?.skipped.length ?? PENDING},
        {
          testID: 'plan-invalid',
          label: t('import.invalid'),
          value: plan?.invalid.length ?? PENDING,
          tone: plan?.invalid.length ? 'error' : 'accent',
        },
      ]}
    />
  );
};
