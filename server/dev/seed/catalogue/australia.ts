import type { CompetitionDefinition } from "../create-competition.ts";
import { HALFTONE_POSTER, SAILS_POSTER } from "../posters/dance.ts";
import { CELLO_POSTER } from "../posters/music.ts";
import { BOOK_POSTER } from "../posters/spoken.ts";
import {
  createDanceSyllabus,
  createMusicSyllabus,
  createSpokenSyllabus,
} from "../syllabuses.ts";
import { VENUES } from "../venues.ts";

const EISTEDDFOD_STYLES = [
  "Ballet",
  "Contemporary",
  "Lyrical",
  "Jazz",
  "Tap",
  "Hip Hop",
  "Song and Dance",
];
const EISTEDDFOD_LEVELS = [
  "Novice",
  "Intermediate",
  "Restricted",
  "Open",
  "Championship",
];

export const SYDNEY_EISTEDDFOD: CompetitionDefinition = {
  name: "Port Jackson Eisteddfod",
  type: "dance",
  description:
    "Nine days, three stages and 350 sections, from first solos to the senior championships. Novice sections are for dancers who have never placed in that style.",
  poster: SAILS_POSTER,
  venue: VENUES.sydney,
  startInDays: 75,
  dayCount: 9,
  entriesOpenInDays: -10,
  entriesCloseInDays: 41,
  lateCloseInDays: 52,
  musicDueInDays: 66,
  sections: createDanceSyllabus(
    EISTEDDFOD_STYLES.flatMap((style) =>
      EISTEDDFOD_LEVELS.map((level) => `${level} ${style}`),
    ),
    { soloFeeMinor: 3200, duoFeeMinor: 4400, groupFeeMinor: 8500 },
  ),
  extras: [
    {
      name: "Performer registration",
      priceMinor: 1500,
      chargeMode: "per_performer",
    },
    { name: "Performance video", priceMinor: 2200 },
  ],
  ticketTypes: [
    { name: "Day pass", priceMinor: 2000, capacity: 2000 },
    { name: "Season pass", priceMinor: 7500, capacity: 500 },
  ],
};

export const MELBOURNE_STRINGS: CompetitionDefinition = {
  name: "Southbank Young Strings Prize",
  type: "music",
  description:
    "For violin, viola, cello and double bass. The senior winner performs a concerto movement with orchestra next season.",
  poster: CELLO_POSTER,
  venue: VENUES.melbourne,
  startInDays: 103,
  dayCount: 3,
  entriesOpenInDays: 24,
  entriesCloseInDays: 80,
  sections: createMusicSyllabus(
    ["Violin", "Viola", "Cello", "Double Bass"],
    3000,
  ),
};

export const BRISBANE_STREET: CompetitionDefinition = {
  name: "Brisbane Street Dance Battle",
  type: "dance",
  description:
    "Solos, duos and crews under the lights, with a live DJ between sections. Keep your lyrics clean.",
  poster: HALFTONE_POSTER,
  venue: VENUES.brisbane,
  startInDays: 31,
  dayCount: 1,
  entriesOpenInDays: -40,
  entriesCloseInDays: 2,
  details: { paymentMethods: ["card", "instalment"] },
  sections: createDanceSyllabus(["Hip Hop", "Breaking", "Popping"], {
    soloFeeMinor: 2800,
    duoFeeMinor: 4000,
    groupFeeMinor: 9000,
  }),
  ticketTypes: [{ name: "General admission", priceMinor: 2500, capacity: 800 }],
};

export const ADELAIDE_POETRY: CompetitionDefinition = {
  name: "Adelaide Poetry and Prose Awards",
  type: "speech",
  description:
    "A day of verse speaking and storytelling, with a class for poems that you wrote yourself.",
  poster: BOOK_POSTER,
  venue: VENUES.adelaide,
  startInDays: -48,
  dayCount: 1,
  entriesOpenInDays: -120,
  entriesCloseInDays: -70,
  sections: createSpokenSyllabus(
    ["Verse Speaking", "Storytelling", "Original Poem"],
    1500,
  ),
};
