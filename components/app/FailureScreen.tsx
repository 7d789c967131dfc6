import {useTranslation} from 'react-i18next';
import {wordError} from '../../translation/errors';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorDetails} from '../ui/ErrorDetails';
import {BarePage} from './BarePage';

export const FailureScreen = ({error, onRetry}: {error: unknown; onRetry: () => void}) => {
  const {t} = useTranslation();
  const {title, hint = '', details} = wordError(error);
  return (
    <BarePage>
      <EmptyHint title={title} hint={hint}>
        <ActionButton label={t('common.retry')} onPress={onRetry} />
        <ErrorDetails details={details} />
      </EmptyHint>
    </BarePage>
  );
};
