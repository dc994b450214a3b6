import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { setLanguage } from "../i18n/languageStore";
import { pressAndroidBack } from "../testing/androidBack";
import { Badge } from "./Badge";
import { Button } from "./Button";
import { Chip } from "./Chip";
import {
  showActionSheet,
  useActionSheetStore,
} from "./overlays/actionSheetStore";
import { closeOverlays } from "./overlays/closeOverlays";
import { requestConfirmation } from "./overlays/dialogStore";
import { Sheet } from "./overlays/Sheet";
import { dismissToast, showToast } from "./overlays/toastStore";
import { Text } from "./Text";
import { TextField } from "./TextField";
import { useAppearanceStore } from "./theme/appearanceStore";
import { themes } from "./theme/themes";
import { ThemeScope } from "./theme/ThemeScope";
import { durations } from "./theme/tokens";
import { UiProvider } from "./UiProvider";
import { UserText } from "./UserText";

function renderUi(element = <></>) {
  return render(element, { wrapper: UiProvider });
}

async function openDialog() {
  const onResult = jest.fn();
  await act(() => {
    void requestConfirmation({
      title: "Sign out?",
      confirmLabel: "Sign out",
    }).then(onResult);
  });
  return onResult;
}

beforeEach(() => {
  setLanguage("en");
  useAppearanceStore.getState().setAppearance("system");
  closeOverlays();
  dismissToast();
});

afterEach(() => {
  jest.useRealTimers();
});

describe("Android back", () => {
  test("is left to the navigator while no overlay is open", async () => {
    await renderUi(<Sheet isOpen={false} onClose={jest.fn()} />);

    expect(await pressAndroidBack()).toBe(false);
  });

  test("closes a sheet", async () => {
    const onClose = jest.fn();
    await renderUi(<Sheet isOpen onClose={onClose} />);

    expect(await pressAndroidBack()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes the action sheet", async () => {
    await renderUi();
    await act(() =>
      showActionSheet({ actions: [{ label: "Block", onPress: jest.fn() }] }),
    );

    await pressAndroidBack();

    expect(useActionSheetStore.getState().isOpen).toBe(false);
  });

  test("cancels a dialog and leaves the sheet below it open", async () => {
    const onClose = jest.fn();
    await renderUi(<Sheet isOpen onClose={onClose} />);
    const onResult = await openDialog();

    await pressAndroidBack();

    expect(onResult).toHaveBeenCalledWith(false);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe("overlays", () => {
  test("an open sheet hides the screen from screen readers", async () => {
    await renderUi(
      <>
        <Text>Screen</Text>
        <Sheet isOpen onClose={jest.fn()} />
      </>,
    );

    expect(screen.queryByText("Screen")).toBeNull();
  });

  test("a confirmed dialog resolves with true", async () => {
    await renderUi();
    const onResult = await openDialog();

    await fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
  });

  test("a dialog that is replaced resolves with false", async () => {
    await renderUi();
    const onFirstResult = await openDialog();

    await openDialog();

    expect(onFirstResult).toHaveBeenCalledWith(false);
  });

  test("a double tap runs a sheet action once", async () => {
    const onPress = jest.fn();
    await renderUi();
    await act(() =>
      showActionSheet({ actions: [{ label: "Block", onPress }] }),
    );
    const action = await screen.findByRole("button", { name: "Block" });

    await fireEvent.press(action);
    await fireEvent.press(action);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("a toast disappears after its duration", async () => {
    jest.useFakeTimers();
    await renderUi();
    await act(() => showToast({ message: "Copied" }));
    const toast = screen.getByRole("alert", { name: "Copied" });

    await act(() => jest.advanceTimersByTime(durations.toastMs));

    expect(toast).not.toBeOnTheScreen();
  });
});

describe("text", () => {
  test.each([
    ["en", "Hello", "ltr", "start"],
    ["en", "😍 ما أجمل المنظر", "rtl", "end"],
    ["ar", "مرحبا Ana", "rtl", "start"],
    ["ar", "See you!", "ltr", "end"],
    ["ar", "+61 491 570 156", "ltr", "end"],
  ])(
    "in %s, the message %j runs %s from the %s edge",
    async (language, text, writingDirection, textAlign) => {
      setLanguage(language);

      await renderUi(<UserText text={text} align="content" />);

      expect(screen.getByText(text)).toHaveStyle({
        writingDirection,
        textAlign,
      });
    },
  );

  test.each(["light", "dark"])(
    "follows the %s appearance preference",
    async (appearance) => {
      useAppearanceStore.getState().setAppearance(appearance);

      await renderUi(<Text>Chats</Text>);

      expect(screen.getByText("Chats")).toHaveStyle({
        color: themes[appearance].colors.text,
      });
    },
  );

  test.each([
    ["body", 2],
    ["title", 1.5],
  ])("the %s variant grows up to %d times", async (variant, expectedScale) => {
    await renderUi(<Text variant={variant}>Chats</Text>);

    expect(screen.getByText("Chats")).toHaveProp(
      "maxFontSizeMultiplier",
      expectedScale,
    );
  });

  test("a Thai heading has room for vowels below the baseline", async () => {
    await renderUi(<UserText text="ผู้อ่าน" variant="heading" />);

    expect(screen.getByText("ผู้อ่าน")).toHaveStyle({ lineHeight: 33 });
  });

  test("a theme scope overrides the appearance preference", async () => {
    useAppearanceStore.getState().setAppearance("light");

    await renderUi(
      <ThemeScope scheme="dark">
        <Text>Mute</Text>
      </ThemeScope>,
    );

    expect(screen.getByText("Mute")).toHaveStyle({
      color: themes.dark.colors.text,
    });
  });
});

describe("controls", () => {
  test("a loading button ignores presses", async () => {
    const onPress = jest.fn();
    await renderUi(<Button label="Save" isLoading onPress={onPress} />);

    await fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test("a loading chip ignores presses", async () => {
    const onPress = jest.fn();
    await renderUi(<Chip label="New PIN" isLoading onPress={onPress} />);

    await fireEvent.press(screen.getByText("New PIN"));

    expect(onPress).not.toHaveBeenCalled();
  });

  test("a field's error replaces its hint", async () => {
    await renderUi(
      <TextField label="Handle" hint="Letters and digits" error="Taken" />,
    );

    expect(screen.getByRole("alert")).toHaveTextContent("Taken");
    expect(screen.queryByText("Letters and digits")).toBeNull();
  });

  test("a badge caps its count", async () => {
    await renderUi(<Badge count={100} />);

    expect(screen.getByText("99+")).toBeOnTheScreen();
  });
});
