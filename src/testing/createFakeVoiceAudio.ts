function createFakePlayer(uri: string) {
  let listener: ((status: object) => void) | undefined;
  return {
    uri,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    setPlaybackRate: jest.fn(),
    release: jest.fn(),
    addListener(_eventName: string, newListener: typeof listener) {
      listener = newListener;
      return { remove: () => (listener = undefined) };
    },
    emitStatus: (status: object) => listener?.(status),
  };
}

/** Every recording is three seconds long. `players` lists the players created so far. */
export function createFakeVoiceAudio() {
  const players: ReturnType<typeof createFakePlayer>[] = [];
  const recorder = {
    uri: "file:///cache/recording.m4a",
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(),
    stop: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ durationMillis: 3000, metering: -20 })),
  };
  return {
    players,
    recorder,
    setSessionMode: jest.fn(async () => undefined),
    useRecorder: () => recorder,
    createPlayer(uri: string) {
      const player = createFakePlayer(uri);
      players.push(player);
      return player;
    },
  };
}
