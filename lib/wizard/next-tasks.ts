import type { Entry } from "@/lib/entries/queries";
import { hasRequiredAnswers, isEntered } from "@/lib/entries/readiness";
import { formatCount } from "@/lib/text";

interface NextTask {
  icon: "music" | "question" | "signature";
  title: string;
}

/** What newly ordered entries still need. */
export function listNextTasks(orderEntries: Entry[]): NextTask[] {
  const entries = orderEntries.filter(isEntered);
  const musicCount = entries.filter(
    ({ section, music }) => section.requiresMusic && !music,
  ).length;
  const unansweredCount = entries.filter(
    (entry) => !hasRequiredAnswers(entry),
  ).length;
  // Entries of the same performers share one waiver.
  const waiverCount = new Set(
    entries
      .filter(({ waiver }) => waiver && waiver.state !== "signed")
      .map(({ performerIds }) => [...performerIds].sort().join()),
  ).size;
  const tasks: NextTask[] = [];
  if (musicCount > 0)
    tasks.push({
      icon: "music",
      title: `Add music for ${formatCount(musicCount, "entry", "entries")}`,
    });
  if (unansweredCount > 0) {
    tasks.push({
      icon: "question",
      title: `Answer the host’s questions for ${formatCount(unansweredCount, "entry", "entries")}`,
    });
  }
  if (waiverCount > 0)
    tasks.push({
      icon: "signature",
      title: `Sign ${formatCount(waiverCount, "waiver")}`,
    });
  return tasks;
}
