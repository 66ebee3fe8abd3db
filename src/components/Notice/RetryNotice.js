import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/errors';
import {Notice} from './Notice';

/** Says that a part of a screen failed to load, with the message of `error` or with `text`. */
export const RetryNotice = ({
  error,
  text = getErrorMessage(error),
  onRetry,
  style,
}) => {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      text={text}
      action={{title: t('common.tryAgain'), onPress: onRetry}}
      style={style}
    />
  );
};
