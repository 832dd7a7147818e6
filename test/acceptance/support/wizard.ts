import { screen } from "@testing-library/react-native";
import { TEST_CARD_NUMBERS } from "@/dev/fake-card-tokenizer";
import { getRuntime } from "@/lib/runtime";
import { EMPTY_DRAFT } from "@/lib/wizard/draft";
import { saveDraftAtom } from "@/lib/wizard/draft-store";
import { enterText, launchApp, pressControl } from "./app";
import { interceptRequests } from "./network";

function launchOnCompetition(server, { user, competition }) {
  return launchApp(server, { user, url: `/c/${competition.id}` });
}

/** Launches the app on the competition's page, and taps Enter. */
export async function openWizard(server, family, buttonName = "Enter") {
  const adapters = await launchOnCompetition(server, family);
  await pressControl(buttonName);
  return adapters;
}

/** Opens the wizard on a stored draft of `entries`. Each defaults to Mia's River Song in the family's section. */
export async function openSummary(
  server,
  family,
  { entries = [{}], buttonName = "Enter" } = {},
) {
  const { competition, section, mia } = family;
  const adapters = await launchOnCompetition(server, family);
  getRuntime(adapters).store.set(saveDraftAtom, competition.id, {
    ...EMPTY_DRAFT,
    entries: entries.map((entry, index) => ({
      id: `entry-${index}`,
      sectionId: section.id,
      profileIds: [mia.id],
      title: "River Song",
      answers: {},
      extras: [],
      joinsWaitlist: false,
      isHeld: false,
      ...entry,
    })),
  });
  await pressControl(buttonName);
  await screen.findByText("Check your entries");
}

export async function applyCode(code: string) {
  await pressControl(/^Add a code/);
  await enterText("Code", code);
  await pressControl("Apply code");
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
