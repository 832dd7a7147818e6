import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createAudio } from "./audio";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const SOURCE = {
  url: "https://sidestage.example/files/1",
  headers: { Authorization: "Bearer token" },
};
const LOADED_STATUS = {
  isLoaded: true,
  isBuffering: false,
  playing: false,
  didJustFinish: false,
  error: null,
  currentTime: 12,
};

function arrangePlayback() {
  const subscription = { remove: jest.fn() };
  const player = {
    addListener: jest.fn(() => subscription),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const onStatus = jest.fn();
  return {
    playback: createAudio().createPlayback(SOURCE, onStatus),
    player,
    subscription,
    onStatus,
  };
}

test("streams with the source's headers", () => {
  arrangePlayback();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    { uri: SOURCE.url, headers: SOURCE.headers },
    { updateInterval: 250 },
  );
});

test("plays with the phone on silent", () => {
  arrangePlayback();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
  });
});

test.each([
  [{}, "paused"],
  [{ playing: true }, "playing"],
  [{ isLoaded: false }, "loading"],
  [{ isBuffering: true }, "loading"],
  [{ didJustFinish: true }, "finished"],
  [{ isLoaded: false, error: "Cannot Open" }, "failed"],
])("reports %j as %s", (overrides, state) => {
  const { player, onStatus } = arrangePlayback();
  const [, emitStatus] = player.addListener.mock.calls[0];

  emitStatus({ ...LOADED_STATUS, ...overrides });

  expect(onStatus).toHaveBeenCalledWith({ state, positionSeconds: 12 });
});

test("release unsubscribes and frees the native player", () => {
  const { playback, player, subscription } = arrangePlayback();

  playback.release();

  expect(subscription.remove).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});
