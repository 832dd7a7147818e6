import type { HostInput } from "../../src/hosts/schemas.ts";

/** The hosts beside the dev host. Their keys are random, so only the seed writes for them. */
export const SAMPLE_HOSTS = {
  southern: {
    name: "Southern Competitions Society",
    email: "secretary@southerncomps.example",
    address: "82 Cuba Street\nWellington 6011",
    country: "NZ",
    bankAccount: {
      country: "NZ",
      accountName: "Southern Competitions Society",
      accountNumber: "030502012345600",
    },
    taxNumber: null,
    taxRatePercent: null,
  },
  australian: {
    name: "Southern Cross Eisteddfod Association",
    email: "entries@southerncross.example",
    address: "409 Victoria Avenue\nChatswood NSW 2067",
    country: "AU",
    bankAccount: {
      country: "AU",
      accountName: "Southern Cross Eisteddfod",
      bsb: "062000",
      accountNumber: "12345678",
    },
    taxNumber: "12 345 678 901",
    taxRatePercent: 10,
  },
  british: {
    name: "Albion Festivals Trust",
    email: "office@albionfestivals.example",
    address: "7 The Paragon\nBath BA1 5LX",
    country: "GB",
    bankAccount: {
      country: "GB",
      accountName: "Albion Festivals Trust",
      sortCode: "200000",
      accountNumber: "55779911",
    },
    taxNumber: null,
    taxRatePercent: null,
  },
  american: {
    name: "Young Artists of America",
    email: "hello@youngartists.example",
    address: "410 S Michigan Avenue\nChicago, IL 60605",
    country: "US",
    bankAccount: null,
    taxNumber: null,
    taxRatePercent: null,
  },
} satisfies Record<string, HostInput>;
