import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { normalizeSmsBody } from "../segmentation";

interface SmsRequest {
  id: string;
  to: string;
  body: string;
}

interface SmsDraftState {
  textsByPhone: Record<string, string>;
  /** Requests that the server may or may not have received. */
  unconfirmedRequests: SmsRequest[];
}

/** Persisted, so that drafts survive a restart and the reload after a change of layout direction. */
const useSmsDraftStore = create<SmsDraftState>()(
  persist(
    (): SmsDraftState => ({ textsByPhone: {}, unconfirmedRequests: [] }),
    { name: "smsDrafts", storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function useSmsDraft(phone: string): string {
  return useSmsDraftStore((state) => state.textsByPhone[phone] ?? "");
}

export function setSmsDraft(phone: string, text: string): void {
  useSmsDraftStore.setState(({ textsByPhone }) => ({
    textsByPhone: { ...textsByPhone, [phone]: text },
  }));
}

/** An unconfirmed request keeps its id, so that sending it again never charges twice. */
export function prepareSmsRequest(to: string, body: string): SmsRequest {
  const { unconfirmedRequests } = useSmsDraftStore.getState();
  const previousRequest = unconfirmedRequests.find(
    (request) => request.to === to && request.body === body,
  );
  if (previousRequest) {
    return previousRequest;
  }
  const request = { id: randomUUID(), to, body };
  useSmsDraftStore.setState({
    unconfirmedRequests: [...unconfirmedRequests, request],
  });
  return request;
}

/** Records that the server has the SMS `id`, and clears the draft unless the user has changed it since. */
export function confirmSmsRequest(id: string): void {
  const { textsByPhone, unconfirmedRequests } = useSmsDraftStore.getState();
  const request = unconfirmedRequests.find((item) => item.id === id);
  if (!request) {
    return;
  }
  useSmsDraftStore.setState({
    unconfirmedRequests: unconfirmedRequests.filter((item) => item !== request),
  });
  if (normalizeSmsBody(textsByPhone[request.to] ?? "") === request.body) {
    setSmsDraft(request.to, "");
  }
}

/** The session task that discards the account's SMS drafts when its session ends. */
export function startSmsDrafts(): () => void {
  return () => useSmsDraftStore.setState(useSmsDraftStore.getInitialState());
}
