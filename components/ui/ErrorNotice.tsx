import {View} from 'react-native';
import {wordError} from '../../translation/errors';
import {ErrorDetails} from './ErrorDetails';
import {Notice} from './Notice';

/** Shows nothing while there is no error. */
export const ErrorNotice = ({error}: {error: unknown}) => {
  if (error === undefined) {
    return null;
  }
  const {title, hint, details} = wordError(error);
  return (
    <View>
      <Notice kind="error" text={title} hint={hint} />
      <ErrorDetails details={details} />
    </View>
  );
};
