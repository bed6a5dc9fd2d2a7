import { NoticeBanner } from './NoticeBanner';

/** Says why an action failed. Renders nothing without a `message`. */
export const ErrorBanner = ({ message }) =>
  message ? (
    <NoticeBanner tone="loss" icon="alert-circle-outline" message={message} />
  ) : null;
