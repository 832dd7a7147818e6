import type { HostInput } from "../../src/hosts/schemas.ts";

export const DEV_HOST: HostInput = {
  name: "Harbour Performing Arts Society",
  email: "entries@harbour.example",
  address: "14 Quay Street\nAuckland 1010",
  country: "NZ",
  bankAccount: {
    country: "NZ",
    accountName: "Harbour Performing Arts Society",
    accountNumber: "123456012345600",
  },
  taxNumber: "123-456-789",
  taxRatePercent: 15,
};
