import {useTranslation} from 'react-i18next';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Meter} from '../ui/Meter';
import {Notice} from '../ui/Notice';
import type {ExportState} from './use-export';

/** Show it beside a Save to device button, to which a failed share points. */
export const ExportStatus = ({fraction, outcome, error}: ExportState) => {
  const {t} = useTranslation();
  if (fraction !== undefined) {
    return <Meter label={t('export.writing')} fraction={fraction} />;
  }
  if (outcome?.status === 'not-shared') {
    const hint = t(outcome.isKept ? 'export.keptHint' : 'export.notSharedHint');
    return <Notice kind="error" text={t('export.notShared')} hint={hint} />;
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
