import type { IconName } from "@/components/ui/Icon";
import type { Schemas } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";

export const MESSAGE_TYPE_APPEARANCE: Record<
  Schemas["MessageType"],
  { icon: IconName; tone: Tone; label: string }
> = {
  host_message: {
    icon: "announcement",
    tone: "accent",
    label: "From the host",
  },
  entries_open: { icon: "deadline", tone: "success", label: "Entries" },
  schedule_out: { icon: "clock", tone: "accent", label: "Schedule" },
  results_in: { icon: "trophy", tone: "warning", label: "Results" },
  on_stage: { icon: "timer", tone: "accent", label: "On stage" },
  new_comp: { icon: "bellActive", tone: "success", label: "New competition" },
  waitlist_invite: { icon: "hourglass", tone: "danger", label: "Waitlist" },
  invoice: { icon: "receipt", tone: "neutral", label: "Invoice" },
  payment: { icon: "card", tone: "neutral", label: "Payment" },
  waiver_mail: { icon: "mail", tone: "danger", label: "Waiver" },
};
