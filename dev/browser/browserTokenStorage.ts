import { createTokenStorage } from "../../src/services/TokenStorage";

export const browserTokenStorage = createTokenStorage(localStorage);
