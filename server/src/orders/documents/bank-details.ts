import type { BankAccount } from "../../hosts/schemas.ts";
import type { BankDetail } from "../schemas.ts";

function getAccountFields(account: BankAccount): Record<string, string> {
  switch (account.country) {
    case "NZ":
      return {
        "Account number": account.accountNumber.replace(
          /^(\d{2})(\d{4})(\d{7})/,
          "$1-$2-$3-",
        ),
      };
    case "AU":
      return {
        BSB: account.bsb.replace(/^(\d{3})/, "$1-"),
        "Account number": account.accountNumber,
      };
    case "GB":
      return {
        "Sort code": account.sortCode.replace(/^(\d{2})(\d{2})/, "$1-$2-"),
        "Account number": account.accountNumber,
      };
    case "US":
      return {
        "Routing number": account.routingNumber,
        "Account number": account.accountNumber,
        "Account type":
          account.accountType === "checking" ? "Checking" : "Savings",
      };
  }
}

/** Labels and groups the digits as banks in the account's country do. */
export function formatBankDetails(account: BankAccount): BankDetail[] {
  const fields = {
    "Account name": account.accountName,
    ...getAccountFields(account),
  };
  return Object.entries(fields).map(([label, value]) => ({ label, value }));
}
