import { startQueryRefetching } from "../api/queryClient";
import { startConnection } from "../auth/startConnection";
import { startCalls } from "../calls/startCalls";
import { startChannelEvents } from "../channels/data/startChannelEvents";
import { startContacts } from "../contacts/contactStore";
import { startCredit } from "../credit/startCredit";
import { startKeypad } from "../dialer/keypadStore";
import { startLocationSharing } from "../discovery/nearby/locationSharing";
import { startEmojiPreferences } from "../emoji/emojiStore";
import { startMedia } from "../media/startMedia";
import { startNotifications } from "../notifications/startNotifications";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { startLanguageSync } from "../settings/startLanguageSync";
import { startSmsDrafts } from "../sms/composer/smsDraftStore";
import { startSync } from "../sync/startSync";
import { startRecentStickers } from "../stickers/recentStickerStore";
import { closeOverlays } from "../ui/overlays/closeOverlays";
import { startPlaybackInterruptions } from "../voiceNotes/playback/playback";
import { startQuickActions } from "./quickActions";

/** Starts background work for the signed-in user. The returned function stops it and clears its state. */
type SessionTask = (services: Services) => () => void;

// The connection starts last, so that every task has subscribed before the first event.
const SESSION_TASKS: SessionTask[] = [
  startQueryRefetching,
  startSync,
  startMedia,
  startLanguageSync,
  startCalls,
  startContacts,
  startCredit,
  startKeypad,
  startSmsDrafts,
  startChannelEvents,
  startPlaybackInterruptions,
  startRecentStickers,
  startEmojiPreferences,
  startLocationSharing,
  startNotifications,
  startQuickActions,
  startConnection,
];

export function startSessionTasks(services: Services): () => void {
  return combineCleanups([
    closeOverlays,
    ...SESSION_TASKS.map((startTask) => startTask(services)).reverse(),
  ]);
}
