import { type ComponentType, createContext } from "react";

/** Draws an `avatarUrl`. The app provides it, because loading one needs the session and the cache. */
export const AvatarPhotoContext = createContext<ComponentType<{ url: string }>>(
  () => null,
);
