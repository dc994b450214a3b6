import "@formatjs/intl-pluralrules/locale-data/en.js";

import auth from "./auth.json";
import calls from "./calls.json";
import channels from "./channels.json";
import chats from "./chats.json";
import common from "./common.json";
import conversations from "./conversations.json";
import discovery from "./discovery.json";
import errors from "./errors.json";
import friends from "./friends.json";
import media from "./media.json";
import messages from "./messages.json";
import phone from "./phone.json";
import profile from "./profile.json";
import settings from "./settings.json";
import shell from "./shell.json";

export const en = {
  auth,
  calls,
  channels,
  chats,
  common,
  conversations,
  discovery,
  errors,
  friends,
  media,
  messages,
  phone,
  profile,
  settings,
  shell,
};
