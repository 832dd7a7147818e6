import type { Competition } from "../src/competitions/schemas.ts";
import { getVenueDate } from "../src/http/format.ts";
import type { Page } from "../src/http/pagination.ts";
import type { Schedule, ScheduleItem } from "../src/schedule/schemas.ts";
import { createSampleResults } from "./sample-results.ts";

const DELAY_MINUTES = 5;
const STEPS_PER_DELAY = 4;

type HostClient = <Body>(
  method: string,
  path: string,
  body?: object,
) => Promise<{ body: Body; serverTime: string }>;

export interface SimulatedHost {
  competitionName: string;
  /** Advances each stage by one item. Returns what was done, which is nothing once the day is over. */
  playStep(): Promise<string[]>;
}

function createHostClient(serverUrl: string, hostKey: string): HostClient {
  return async <Body>(method: string, path: string, body?: object) => {
    const response = await fetch(`${serverUrl}/host${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${hostKey}`,
        "Content-Type": "application/json",
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return {
      body: (await response.json()) as Body,
      serverTime: new Date(response.headers.get("Date") ?? "").toISOString(),
    };
  };
}

async function releaseSection(
  request: HostClient,
  items: ScheduleItem[],
  { competitionId, sectionId }: ScheduleItem,
): Promise<void> {
  const entryIds = items
    .filter((item) => item.sectionId === sectionId)
    .filter((item) => item.status !== "cancelled")
    .flatMap((item) => item.entryId ?? []);
  await request("PUT", `/competitions/${competitionId}/results`, {
    items: createSampleResults(entryIds.reverse()),
  });
  await request("POST", `/sections/${sectionId}/results/release`);
}

/** `items` are one stage's competitors and breaks, in running order. */
async function advanceStage(
  request: HostClient,
  items: ScheduleItem[],
  shouldDelay: boolean,
): Promise<string[]> {
  const current = items.find(({ status }) => status === "on_stage");
  const [next, following] = items.filter(
    ({ status }) => status === "scheduled",
  );
  const actions: string[] = [];
  if (next) {
    await request("PATCH", `/schedule-items/${next.id}`, {
      status: "on_stage",
    });
    const names = next.competitors.map(({ name }) => name).join(" and ");
    actions.push(`${next.stageName}: now ${names || next.title}`);
  } else if (current) {
    await request("PATCH", `/schedule-items/${current.id}`, {
      status: "finished",
    });
  }
  if (current?.sectionId && current.sectionId !== next?.sectionId) {
    await releaseSection(request, items, current);
    actions.push(`Results released: ${current.sectionName}`);
  }
  if (following && shouldDelay) {
    await request("POST", `/schedule-items/${following.id}/shift`, {
      minutes: DELAY_MINUTES,
    });
    actions.push(`${following.stageName}: delayed by ${DELAY_MINUTES} minutes`);
  }
  return actions;
}

/** Runs today's competition through the host API, as a stage manager would, but faster. */
export async function createSimulatedHost(
  serverUrl: string,
  hostKey: string,
): Promise<SimulatedHost> {
  const request = createHostClient(serverUrl, hostKey);
  const { body, serverTime } = await request<Page<Competition>>(
    "GET",
    "/competitions",
  );
  const competition = body.items.find(
    ({ startsAt, endsAt, scheduleStatus }) =>
      scheduleStatus === "published" &&
      startsAt <= serverTime &&
      serverTime < endsAt,
  );
  if (!competition) {
    throw new Error("No competition with a published schedule is running.");
  }
  const today = getVenueDate(serverTime, competition.timeZone);
  let stepCount = 0;

  return {
    competitionName: competition.name,
    async playStep() {
      stepCount += 1;
      const path = `/competitions/${competition.id}/schedule`;
      const items = (await request<Schedule>("GET", path)).body.items.filter(
        ({ eventDay, kind }) =>
          eventDay === today && (kind === "competitor" || kind === "break"),
      );
      const stageNames = [...new Set(items.map(({ stageName }) => stageName))];
      const actions: string[] = [];
      for (const [stageIndex, name] of stageNames.entries()) {
        const stageItems = items.filter(({ stageName }) => stageName === name);
        const shouldDelay =
          stepCount % (STEPS_PER_DELAY * stageNames.length) ===
          stageIndex * STEPS_PER_DELAY + 2;
        actions.push(...(await advanceStage(request, stageItems, shouldDelay)));
      }
      return actions;
    },
  };
}
