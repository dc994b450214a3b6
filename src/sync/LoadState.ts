export type LoadState = "loading" | "ready" | "error";
