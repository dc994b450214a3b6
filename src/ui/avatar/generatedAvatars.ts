import { Avatar, Style } from "@dicebear/core";
import planetsDefinition from "@dicebear/styles/planets.json";
import thumbsDefinition from "@dicebear/styles/thumbs.json";

import { getAvatarColors } from "./avatarColors";

const MAX_CACHE_SIZE = 500;

// Users do not choose their face, so the heart eyes, the wince and the kiss are excluded.
const EYES_VARIANTS = [
  "variant02",
  "variant04",
  "variant05",
  "variant06",
  "variant07",
  "variant08",
] as const;
const MOUTH_VARIANTS = [
  "variant01",
  "variant02",
  "variant03",
  "variant04",
] as const;

const thumbsStyle = new Style(thumbsDefinition);
const planetsStyle = new Style(planetsDefinition);
const uriCache = new Map<string, string>();

/** expo-image on Android decodes only Base64 data URIs, and `btoa` accepts only Latin-1. */
function encodeSvgDataUri(svg: string): string {
  const asciiSvg = svg.replace(
    /[\u0080-\uffff]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
  return `data:image/svg+xml;base64,${btoa(asciiSvg)}`;
}

function getCachedUri(cacheKey: string, renderSvg: () => string): string {
  let uri = uriCache.get(cacheKey);
  if (uri === undefined) {
    if (uriCache.size >= MAX_CACHE_SIZE) {
      uriCache.clear();
    }
    uri = encodeSvgDataUri(renderSvg());
    uriCache.set(cacheKey, uri);
  }
  return uri;
}

export function getUserAvatarUri(userId: string): string {
  return getCachedUri(`user:${userId}`, () => {
    const { light, base } = getAvatarColors(userId);
    return new Avatar(thumbsStyle, {
      seed: userId,
      backgroundColor: base,
      shapeColor: light,
      eyesVariant: EYES_VARIANTS,
      mouthVariant: MOUTH_VARIANTS,
    }).toString();
  });
}

export function getChannelAvatarUri(channelId: string): string {
  return getCachedUri(`channel:${channelId}`, () =>
    new Avatar(planetsStyle, { seed: channelId }).toString(),
  );
}
