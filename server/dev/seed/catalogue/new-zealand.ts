import type { CompetitionDefinition } from "../create-competition.ts";
import { TARTAN_POSTER } from "../posters/celebration.ts";
import { HIBISCUS_POSTER, SUNSET_POSTER } from "../posters/dance.ts";
import { RIVER_POSTER } from "../posters/music.ts";
import { CURTAIN_POSTER, SPEECH_BUBBLE_POSTER } from "../posters/spoken.ts";
import {
  createDanceSyllabus,
  createMusicSyllabus,
  createSpokenSyllabus,
} from "../syllabuses.ts";
import { VENUES } from "../venues.ts";

export const HARBOUR: CompetitionDefinition = {
  name: "Harbour Dance Festival",
  type: "dance",
  description:
    "Three days of dance on the North Shore, now in its 38th year. Every performer receives a written report and recorded feedback from our two adjudicators.\n\nThe stage is 12 by 9 metres, with a sprung floor. Dressing rooms open an hour before the first section, and parking is free all weekend.",
  poster: SUNSET_POSTER,
  venue: VENUES.kowhai,
  startInDays: 26,
  dayCount: 3,
  entriesOpenInDays: -30,
  entriesCloseInDays: 12,
  lateCloseInDays: 19,
  musicDueInDays: 21,
  details: {
    waiverText:
      "I understand that dance carries a risk of injury, and confirm that the performers named here are fit to take part. I agree to the festival’s rules, and allow first aid to be given if it is needed.\n\nThe official photographer may photograph performances. No one else may film or take photographs in the auditorium.",
  },
  sections: createDanceSyllabus(
    [
      "Lyrical",
      "Jazz",
      "Tap",
      "Ballet",
      "Contemporary",
      "Hip Hop",
      "Musical Theatre",
    ],
    { soloFeeMinor: 2500, duoFeeMinor: 3600, groupFeeMinor: 6000 },
  ).map((section) =>
    section.name === "Tap Solo, 12 and under 14"
      ? { ...section, capacity: 2 }
      : section,
  ),
  extras: [
    { name: "Printed programme", priceMinor: 1000 },
    { name: "Performance video", priceMinor: 1800 },
    { name: "Stage photographs", priceMinor: 2500 },
  ],
  codes: [
    { code: "STUDIO10", kind: "discount", percentOff: 10 },
    { code: "LATE", kind: "late" },
  ],
  ticketTypes: [
    { name: "Adult day pass", priceMinor: 1500, capacity: 400 },
    { name: "Child day pass", priceMinor: 500, capacity: 400 },
    { name: "Weekend pass", priceMinor: 3500, capacity: 150 },
  ],
};

export const HIBISCUS: CompetitionDefinition = {
  name: "Hibiscus Coast Dance Festival",
  type: "dance",
  description:
    "A friendly, volunteer-run festival where first-timers and seasoned dancers share the stage. One family fee covers administration and a season pass for one adult, however many sections you enter.",
  poster: HIBISCUS_POSTER,
  venue: VENUES.orewa,
  startInDays: 54,
  dayCount: 4,
  entriesOpenInDays: -6,
  entriesCloseInDays: 33,
  musicDueInDays: 47,
  sections: createDanceSyllabus(
    [
      "Classical",
      "Barefoot",
      "Jazz",
      "Tap",
      "Lyrical",
      "Contemporary",
      "Character",
      "Hip Hop",
    ],
    { soloFeeMinor: 800, duoFeeMinor: 1200, groupFeeMinor: 1500 },
  ),
  extras: [{ name: "Family fee", priceMinor: 2500, chargeMode: "per_account" }],
};

export const RIVER_CITY: CompetitionDefinition = {
  name: "River City Music Awards",
  type: "music",
  description:
    "Waikato’s competition for young instrumentalists and singers. An official accompanist is available in every solo class, and class winners play in Sunday’s gala concert.",
  poster: RIVER_POSTER,
  venue: VENUES.hamilton,
  startInDays: 68,
  dayCount: 2,
  entriesOpenInDays: 9,
  entriesCloseInDays: 48,
  sections: createMusicSyllabus(
    ["Piano", "Strings", "Woodwind", "Voice"],
    1800,
  ),
  extras: [{ name: "Official accompanist", priceMinor: 2000 }],
  codes: [{ code: "MEMBER", kind: "early" }],
};

export const WELLINGTON_SPEECH: CompetitionDefinition = {
  name: "Wellington Speech Championships",
  type: "speech",
  description:
    "Poetry, prose and public speaking in English or te reo Māori. Impromptu topics are given out five minutes before you speak.",
  poster: SPEECH_BUBBLE_POSTER,
  venue: VENUES.wellington,
  startInDays: 40,
  dayCount: 2,
  entriesOpenInDays: -18,
  entriesCloseInDays: 22,
  details: { paymentMethods: ["card", "invoice"] },
  sections: createSpokenSyllabus(
    ["Poetry", "Prepared Reading", "Prepared Speech", "Whaikōrero"],
    1200,
  ),
  extras: [
    { name: "Performer levy", priceMinor: 500, chargeMode: "per_performer" },
  ],
};

export const CANTERBURY_DRAMA: CompetitionDefinition = {
  name: "Canterbury Youth Drama Festival",
  type: "drama",
  description:
    "Monologues, duologues and devised work on a bare stage. We supply two chairs and a table; bring only what you can carry on in one trip.",
  poster: CURTAIN_POSTER,
  venue: VENUES.christchurch,
  startInDays: 33,
  dayCount: 2,
  entriesOpenInDays: -45,
  entriesCloseInDays: -3,
  lateCloseInDays: 8,
  sections: createSpokenSyllabus(
    ["Monologue", "Shakespeare", "Improvisation"],
    1400,
  ),
  codes: [{ code: "LATE", kind: "late" }],
};

export const OTAGO_HIGHLAND: CompetitionDefinition = {
  name: "Otago Highland Championships",
  type: "dance",
  description:
    "Highland and national dancing to a live piper, with trophies that date back to 1921.",
  poster: TARTAN_POSTER,
  venue: VENUES.dunedin,
  startInDays: 37,
  dayCount: 1,
  entriesOpenInDays: -60,
  entriesCloseInDays: -5,
  sections: createDanceSyllabus(
    ["Highland Fling", "Sword Dance", "Seann Triubhas"],
    {
      soloFeeMinor: 700,
      duoFeeMinor: 1000,
      groupFeeMinor: 1600,
    },
  ).map((section) => ({ ...section, requiresMusic: false })),
  ticketTypes: [{ name: "Day pass", priceMinor: 800, capacity: 250 }],
};
