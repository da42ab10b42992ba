import type { AppThunk } from '@app/redux/store';

/** Opens the server's privacy page in the phone's browser, in the app's language. */
export default function openPrivacyPolicy(): AppThunk {
  return (_dispatch, _getState, { build, i18n, links }) =>
    links.open(`${build.linkOrigin}/privacy?lang=${i18n.language}`);
}
