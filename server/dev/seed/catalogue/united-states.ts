import type { CompetitionDefinition } from "../create-competition.ts";
import { DECO_POSTER } from "../posters/dance.ts";
import { TRUMPET_POSTER } from "../posters/music.ts";
import { MASKS_POSTER, MICROPHONE_POSTER } from "../posters/spoken.ts";
import {
  createDanceSyllabus,
  createMusicSyllabus,
  createSpokenSyllabus,
} from "../syllabuses.ts";
import { VENUES } from "../venues.ts";

export const NEW_YORK_TAP: CompetitionDefinition = {
  name: "Broadway Tap Classic",
  type: "dance",
  description:
    "Tap and theater dance on a miked maple floor, one block from Times Square.",
  poster: DECO_POSTER,
  venue: VENUES.newYork,
  startInDays: 82,
  dayCount: 3,
  entriesOpenInDays: -14,
  entriesCloseInDays: 55,
  sections: createDanceSyllabus(
    ["Rhythm Tap", "Broadway Tap", "Theater Jazz"],
    {
      soloFeeMinor: 11500,
      duoFeeMinor: 14000,
      groupFeeMinor: 26000,
    },
  ),
  extras: [{ name: "Photo and video package", priceMinor: 3500 }],
  codes: [{ code: "SHUFFLE20", kind: "discount", amountOffMinor: 2000 }],
  ticketTypes: [{ name: "Day pass", priceMinor: 2000, capacity: 600 }],
};

export const NEW_ORLEANS_JAZZ: CompetitionDefinition = {
  name: "Crescent City Jazz Contest",
  type: "music",
  description:
    "Play a standard and a blues with our house rhythm section, then hear from the judges on stage.",
  poster: TRUMPET_POSTER,
  venue: VENUES.newOrleans,
  startInDays: 44,
  dayCount: 2,
  entriesOpenInDays: -50,
  entriesCloseInDays: -1,
  lateCloseInDays: 13,
  sections: createMusicSyllabus(
    ["Brass", "Saxophone", "Jazz Piano", "Jazz Voice"],
    4000,
  ),
  codes: [{ code: "ENCORE", kind: "late" }],
};

export const CHICAGO_ORATORY: CompetitionDefinition = {
  name: "Great Lakes Oratory Open",
  type: "speech",
  description:
    "Two preliminary rounds and a final in each event, with a written ballot from every judge.",
  poster: MICROPHONE_POSTER,
  venue: VENUES.chicago,
  startInDays: 145,
  dayCount: 2,
  entriesOpenInDays: 45,
  entriesCloseInDays: 125,
  sections: createSpokenSyllabus(
    ["Original Oratory", "Declamation", "Extemporaneous"],
    2500,
  ),
};

export const PASADENA_DRAMA: CompetitionDefinition = {
  name: "Arroyo Young Actors Showcase",
  type: "drama",
  description:
    "Comic and dramatic scenes from published plays, performed without costume or set.",
  poster: MASKS_POSTER,
  venue: VENUES.pasadena,
  startInDays: -83,
  dayCount: 2,
  entriesOpenInDays: -160,
  entriesCloseInDays: -100,
  sections: createSpokenSyllabus(
    ["Comic Monologue", "Dramatic Monologue"],
    3000,
  ),
};
