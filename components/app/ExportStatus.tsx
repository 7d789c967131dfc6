import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Meter} from '../ui/Meter';
import {Notice} from '../ui/Notice';
import type {ExportState} from './use-export';

export const ExportStatus = ({fraction, outcome, error, saveInstead}: ExportState) => {
  const {t} = useTranslation();
  if (fraction !== undefined) {
    return (
      <>
        <AppText size="bold">{t('export.writing')}</AppText>
        <Meter label={t('export.writing')} fraction={fraction} />
      </>
    );
  }
  if (outcome?.status === 'not-shared') {
    const hint = t(outcome.isKept ? 'export.keptHint' : 'export.notSharedHint');
    return (
      <>
        <Notice kind="error" text={t('export.notShared')} hint={hint} />
        <ActionButton kind="outlined" label={t('recap.saveToDevice')} onPress={saveInstead} />
      </>
    );
  }
  if (outcome?.status !== 'saved') {
    return <ErrorNotice error={error} />;
  }
  return outcome.unsaved.length === 0 ? (
    <Notice kind="success" text={t('export.saved')} />
  ) : (
    <Notice
      kind="info"
      text={t('export.partlySaved', {saved: outcome.saved.join(', ')})}
      hint={t('export.partlySavedHint', {unsaved: outcome.unsaved.join(', ')})}
    />
  );
};
