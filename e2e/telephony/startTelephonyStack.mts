import { startStackWithout } from "../harness/startStack.mts";

/** Starts the usual stack with the production call gateways. Each test runs its own controller. */
export default function startTelephonyStack() {
  const address = process.env.PUBLIC_ADDRESS;
  if (!address) {
    throw new Error("PUBLIC_ADDRESS is not set: run `npm run test:telephony`");
  }
  Object.assign(process.env, {
    TURN_URLS: `turn:${address}:3478`,
    TURN_SECRET: "test-turn-secret",
    JANUS_URL: "ws://127.0.0.1:8188",
    JANUS_API_SECRET: "test-janus-secret",
    SIP_TRUNK_HOST: address,
  });
  return startStackWithout(["calls", "demo"]);
}
