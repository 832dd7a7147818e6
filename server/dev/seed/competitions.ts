import { createToken } from "../../src/database/tokens.ts";
import type { HostInput } from "../../src/hosts/schemas.ts";
import { authenticateHost, createHost } from "../../src/hosts/service.ts";
import { requireFound } from "../../src/http/errors.ts";
import type { DevServer } from "../dev-server.ts";
import { DEV_HOST_KEY } from "../logins.ts";
import * as australia from "./catalogue/australia.ts";
import * as newZealand from "./catalogue/new-zealand.ts";
import * as unitedKingdom from "./catalogue/united-kingdom.ts";
import * as unitedStates from "./catalogue/united-states.ts";
import {
  seedCompetition,
  type SeededCompetition,
} from "./create-competition.ts";
import { SAMPLE_HOSTS } from "./hosts.ts";

/** The competitions in which later seed steps create entries and favourites. */
type SeededCompetitions = Record<
  "harbour" | "hibiscus" | "riverCity" | "wellingtonSpeech" | "bathPiano",
  SeededCompetition
>;

/** Returns the host's id. Its key is discarded. */
function seedHost({ context }: DevServer, input: HostInput): string {
  return createHost(context, input, createToken()).id;
}

export async function seedCompetitions(
  server: DevServer,
): Promise<SeededCompetitions> {
  const { context } = server;
  const devHostId = requireFound(
    authenticateHost(context, DEV_HOST_KEY),
    "Host",
    DEV_HOST_KEY,
  ).hostId;
  const southernHostId = seedHost(server, SAMPLE_HOSTS.southern);
  const australianHostId = seedHost(server, SAMPLE_HOSTS.australian);
  const britishHostId = seedHost(server, SAMPLE_HOSTS.british);
  const americanHostId = seedHost(server, SAMPLE_HOSTS.american);

  const [harbour, hibiscus, riverCity, wellingtonSpeech, bathPiano] =
    await Promise.all([
      seedCompetition(server, devHostId, newZealand.HARBOUR),
      seedCompetition(server, devHostId, newZealand.HIBISCUS),
      seedCompetition(server, devHostId, newZealand.RIVER_CITY),
      seedCompetition(server, southernHostId, newZealand.WELLINGTON_SPEECH),
      seedCompetition(server, britishHostId, unitedKingdom.BATH_PIANO),
      seedCompetition(server, southernHostId, newZealand.CANTERBURY_DRAMA),
      seedCompetition(server, southernHostId, newZealand.OTAGO_HIGHLAND),
      seedCompetition(server, britishHostId, unitedKingdom.LLANDAFF_CHORAL),
      seedCompetition(
        server,
        britishHostId,
        unitedKingdom.STRATFORD_SHAKESPEARE,
      ),
      seedCompetition(server, britishHostId, unitedKingdom.LONDON_BALLET),
      ...Object.values(australia).map((definition) =>
        seedCompetition(server, australianHostId, definition),
      ),
      ...Object.values(unitedStates).map((definition) =>
        seedCompetition(server, americanHostId, definition),
      ),
    ]);
  return { harbour, hibiscus, riverCity, wellingtonSpeech, bathPiano };
}
