import {wordError} from '../../translation/errors';
import {Notice} from './Notice';

/** Shows nothing while there is no error. */
export const ErrorNotice = ({error}: {error: unknown}) => {
  if (error === undefined) {
    return null;
  }
  const {title, hint} = wordError(error);
  return <Notice kind="error" text={title} hint={hint} />;
};
