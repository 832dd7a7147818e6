import type { CompetitionDefinition } from "../create-competition.ts";
import { RIBBON_POSTER } from "../posters/dance.ts";
import { KEYBOARD_POSTER, STAINED_GLASS_POSTER } from "../posters/music.ts";
import { FOREST_POSTER } from "../posters/spoken.ts";
import {
  createChoirSyllabus,
  createDanceSyllabus,
  createMusicSyllabus,
  createSpokenSyllabus,
} from "../syllabuses.ts";
import { VENUES } from "../venues.ts";

export const BATH_PIANO: CompetitionDefinition = {
  name: "Bath Piano Festival",
  type: "music",
  description:
    "A supportive festival for pianists of every standard, played on a concert grand. Fees are paid by bank transfer against an invoice. Please upload a copy of your score for the adjudicator.",
  poster: KEYBOARD_POSTER,
  venue: VENUES.bath,
  startInDays: 47,
  dayCount: 2,
  entriesOpenInDays: -21,
  entriesCloseInDays: 26,
  details: { paymentMethods: ["invoice"] },
  sections: createMusicSyllabus(
    [
      "Baroque",
      "Classical Sonata",
      "Romantic",
      "Jazz and Blues",
      "Own Choice",
      "Sight Reading",
    ],
    900,
  ),
};

export const LLANDAFF_CHORAL: CompetitionDefinition = {
  name: "Gŵyl Gorawl Llandaf",
  type: "music",
  description:
    "Llandaff’s choral festival. Each choir sings two contrasting pieces, at least one of them in Welsh.",
  poster: STAINED_GLASS_POSTER,
  venue: VENUES.llandaff,
  startInDays: 124,
  dayCount: 1,
  entriesOpenInDays: -2,
  entriesCloseInDays: 90,
  details: { paymentMethods: ["card", "invoice"] },
  sections: createChoirSyllabus(
    [
      "Primary School Choir",
      "Youth Choir",
      "Chamber Choir",
      "Male Voice Choir",
      "Open Choir",
    ],
    3500,
  ),
  ticketTypes: [{ name: "Day ticket", priceMinor: 1000, capacity: 500 }],
};

export const STRATFORD_SHAKESPEARE: CompetitionDefinition = {
  name: "Young Shakespeare Players",
  type: "drama",
  description:
    "Speeches, sonnets and scenes from any of the plays, judged by working actors and directors.",
  poster: FOREST_POSTER,
  venue: VENUES.stratford,
  startInDays: 89,
  dayCount: 3,
  entriesOpenInDays: 1,
  entriesCloseInDays: 60,
  sections: createSpokenSyllabus(["Soliloquy", "Sonnet", "Comic Speech"], 1100),
};

export const LONDON_BALLET: CompetitionDefinition = {
  name: "London Ballet Awards",
  type: "dance",
  description:
    "Classical and contemporary work, with a masterclass for every finalist. Pointe work is allowed from age 13.",
  poster: RIBBON_POSTER,
  venue: VENUES.london,
  startInDays: 61,
  dayCount: 2,
  entriesOpenInDays: -35,
  entriesCloseInDays: 29,
  sections: createDanceSyllabus(["Classical", "Repertoire", "Contemporary"], {
    soloFeeMinor: 2400,
    duoFeeMinor: 3200,
    groupFeeMinor: 5500,
  }),
  extras: [{ name: "Masterclass", priceMinor: 3000 }],
};
