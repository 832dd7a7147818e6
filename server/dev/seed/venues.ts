import type { CompetitionInput } from "../../src/competitions/schemas.ts";

export type Venue = Pick<
  CompetitionInput,
  "venueName" | "lat" | "lng" | "country" | "region" | "timeZone" | "currency"
>;

const NZ = {
  country: "NZ",
  currency: "NZD",
  timeZone: "Pacific/Auckland",
} as const;
const AU = { country: "AU", currency: "AUD" } as const;
const GB = {
  country: "GB",
  currency: "GBP",
  timeZone: "Europe/London",
} as const;
const US = { country: "US", currency: "USD" } as const;

export const VENUES = {
  kowhai: {
    ...NZ,
    venueName: "Kōwhai Theatre",
    region: "Auckland",
    lat: -36.7884,
    lng: 174.7712,
  },
  aotea: {
    ...NZ,
    venueName: "Aotea Arts Centre",
    region: "Auckland",
    lat: -36.8519,
    lng: 174.7623,
  },
  orewa: {
    ...NZ,
    venueName: "Ōrewa Arts and Events Centre",
    region: "Auckland",
    lat: -36.5905,
    lng: 174.6863,
  },
  baycourt: {
    ...NZ,
    venueName: "Baycourt Theatre",
    region: "Bay of Plenty",
    lat: -37.6818,
    lng: 176.1676,
  },
  hamilton: {
    ...NZ,
    venueName: "Riverside Concert Chamber",
    region: "Waikato",
    lat: -37.7896,
    lng: 175.2862,
  },
  wellington: {
    ...NZ,
    venueName: "Te Aro Playhouse",
    region: "Wellington",
    lat: -41.2939,
    lng: 174.7838,
  },
  christchurch: {
    ...NZ,
    venueName: "Ōtautahi Repertory Theatre",
    region: "Canterbury",
    lat: -43.5295,
    lng: 172.6387,
  },
  dunedin: {
    ...NZ,
    venueName: "Caledonian Hall",
    region: "Otago",
    lat: -45.8742,
    lng: 170.5036,
  },
  sydney: {
    ...AU,
    venueName: "The Concourse Theatre",
    region: "New South Wales",
    timeZone: "Australia/Sydney",
    lat: -33.7952,
    lng: 151.1838,
  },
  melbourne: {
    ...AU,
    venueName: "Southbank Recital Hall",
    region: "Victoria",
    timeZone: "Australia/Melbourne",
    lat: -37.8237,
    lng: 144.9675,
  },
  brisbane: {
    ...AU,
    venueName: "Riverstage Pavilion",
    region: "Queensland",
    timeZone: "Australia/Brisbane",
    lat: -27.4787,
    lng: 153.0303,
  },
  adelaide: {
    ...AU,
    venueName: "North Terrace Hall",
    region: "South Australia",
    timeZone: "Australia/Adelaide",
    lat: -34.9207,
    lng: 138.6049,
  },
  bath: {
    ...GB,
    venueName: "St Swithin’s Assembly Room",
    region: "South West",
    lat: 51.3885,
    lng: -2.3595,
  },
  llandaff: {
    ...GB,
    venueName: "Neuadd Llandaf",
    region: "Wales",
    lat: 51.4957,
    lng: -3.2179,
  },
  stratford: {
    ...GB,
    venueName: "The Avon Playhouse",
    region: "West Midlands",
    lat: 52.1917,
    lng: -1.7083,
  },
  london: {
    ...GB,
    venueName: "Clerkenwell Dance Theatre",
    region: "London",
    lat: 51.5294,
    lng: -0.1061,
  },
  newYork: {
    ...US,
    venueName: "The Marquee on 44th",
    region: "New York",
    timeZone: "America/New_York",
    lat: 40.758,
    lng: -73.9872,
  },
  newOrleans: {
    ...US,
    venueName: "Rampart Street Music Hall",
    region: "Louisiana",
    timeZone: "America/Chicago",
    lat: 29.9614,
    lng: -90.0676,
  },
  chicago: {
    ...US,
    venueName: "Lakefront Auditorium",
    region: "Illinois",
    timeZone: "America/Chicago",
    lat: 41.8757,
    lng: -87.6249,
  },
  pasadena: {
    ...US,
    venueName: "Arroyo Playhouse",
    region: "California",
    timeZone: "America/Los_Angeles",
    lat: 34.1451,
    lng: -118.1372,
  },
} satisfies Record<string, Venue>;
