import { screen } from "@testing-library/react-native";
import { TEST_CARD_NUMBERS } from "@/dev/fake-card-tokenizer";
import { enterText, launchApp, pressControl } from "./app";
import { interceptRequests } from "./network";

/** Launches the app on the competition's page, and taps Enter. */
export async function openWizard(
  server,
  { user, competition },
  buttonName = "Enter",
) {
  const adapters = await launchApp(server, {
    user,
    url: `/competitions/${competition.id}`,
  });
  await pressControl(buttonName);
  return adapters;
}

/** From the section step to the summary of a first entry, in a competition without extras. */
export async function draftFirstSolo(title = "River Song") {
  await pressControl(/^Lyrical Solo/);
  await pressControl(/^Mia Tane/, "radio");
  await enterText("Performance title", title);
  await pressControl("Continue");
  await screen.findByLabelText("Code");
  await pressControl("Continue");
  await screen.findByText("Check your entries");
}

export async function payByCard(number = TEST_CARD_NUMBERS.approved) {
  await enterText("Card number", number);
  await enterText("Expiry date", "12/49");
  await enterText("Security code", "123");
  await pressControl(/^Pay \$/);
}

/** The next POST to `pathPattern` reaches the server, but the app gets no response. */
export function loseNextResponse(pathPattern: RegExp) {
  let isLost = false;
  interceptRequests(async (request, sendRequest) => {
    const response = await sendRequest();
    if (isLost || request.method !== "POST" || !pathPattern.test(request.url))
      return response;
    isLost = true;
    throw new TypeError("Network request failed");
  });
}
