import { subscribeToConnect } from "../api/connectionStore";
import { getSession } from "../auth/sessionStore";
import { getLanguage, useLanguageStore } from "../i18n/languageStore";
import { updateProfile } from "../profile/requests";

/** The session task that tells the server which language to use for the texts that it sends. */
export function startLanguageSync(): () => void {
  const unsubscribeFromLanguage = useLanguageStore.subscribe(uploadLanguage);
  const unsubscribeFromConnect = subscribeToConnect(uploadLanguage);
  return () => {
    unsubscribeFromLanguage();
    unsubscribeFromConnect();
  };
}

function uploadLanguage(): void {
  const language = getLanguage();
  if (language !== getSession().user.language) {
    // A request that fails, or that a reload interrupts, is repeated on the next connection.
    updateProfile({ language }).catch(() => undefined);
  }
}
