import { screen } from "@testing-library/react-native";

import { setLanguage } from "../i18n/languageStore";
import { startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { enterText } from "../testing/interactions";
import { renderConversation } from "../testing/renderConversation";
import { renderScreen } from "../testing/renderScreen";
import { ChatsScreen } from "./ChatsScreen";
import { SmsThreadHeader } from "../sms/thread/SmsThreadHeader";

const PERSIAN_TEXT = "فردا با Ana تماس بگیر!";
const PHONE_TEXT = "+98 21 2345 6789";

function createConversation(body) {
  const conversation = new FakeConversation();
  conversation.addMessage({ body });
  return conversation;
}

/** Returns the outermost text element around `element`, which decides the paragraph's direction. */
function getParagraph(element) {
  return element.parent.type === "Text"
    ? getParagraph(element.parent)
    : element;
}

describe("Persian text in the English interface runs right to left", () => {
  test("in a bubble and in its quote", async () => {
    const conversation = createConversation(PERSIAN_TEXT);
    const [quote] = conversation.messages;
    conversation.addMessage({ body: "Will do", replyTo: quote.id, quote });

    await renderConversation(conversation);

    const [bubbleText, quoteText] = screen
      .getAllByText(PERSIAN_TEXT)
      .map(getParagraph);
    expect(bubbleText).toHaveStyle({
      writingDirection: "rtl",
      textAlign: "end",
    });
    expect(quoteText).toHaveStyle({ writingDirection: "rtl" });
  });

  test("in the composer", async () => {
    await renderConversation(createConversation("Hello"));

    await enterText("Message", PERSIAN_TEXT);

    expect(screen.getByLabelText("Message")).toHaveStyle({
      writingDirection: "rtl",
    });
  });

  test("in the Chats list", async () => {
    await startTestSync([createConversation(PERSIAN_TEXT)]);

    await renderScreen(<ChatsScreen />);

    expect(
      getParagraph(await screen.findByText(PERSIAN_TEXT, { exact: false })),
    ).toHaveStyle({ writingDirection: "rtl" });
  });
});

describe("a phone number in the Persian interface runs left to right", () => {
  beforeEach(() => setLanguage("fa"));

  test("as a title", async () => {
    await startTestSync([]);

    await renderScreen(<SmsThreadHeader phone="+982123456789" />);

    expect(screen.getByText(PHONE_TEXT, { exact: false })).toHaveStyle({
      writingDirection: "ltr",
    });
  });

  test("inside a Persian message", async () => {
    await renderConversation(createConversation(`شماره: ${PHONE_TEXT}`));

    expect(screen.getByText(`\u2066${PHONE_TEXT}\u2069`)).toBeOnTheScreen();
  });
});
