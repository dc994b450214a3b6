import "@formatjs/intl-pluralrules/locale-data/ar.js";

import auth from "./auth.json";
import calls from "./calls.json";
import channels from "./channels.json";
import chats from "./chats.json";
import common from "./common.json";
import contacts from "./contacts.json";
import conversations from "./conversations.json";
import credit from "./credit.json";
import dialer from "./dialer.json";
import discovery from "./discovery.json";
import errors from "./errors.json";
import friends from "./friends.json";
import groups from "./groups.json";
import media from "./media.json";
import messages from "./messages.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import phone from "./phone.json";
import profile from "./profile.json";
import rates from "./rates.json";
import settings from "./settings.json";
import shell from "./shell.json";
import sms from "./sms.json";
import stickers from "./stickers.json";
import voiceNotes from "./voiceNotes.json";

export const ar = {
  auth,
  calls,
  channels,
  chats,
  common,
  contacts,
  conversations,
  credit,
  dialer,
  discovery,
  errors,
  friends,
  groups,
  media,
  messages,
  moderation,
  notifications,
  phone,
  profile,
  rates,
  settings,
  shell,
  sms,
  stickers,
  voiceNotes,
};
