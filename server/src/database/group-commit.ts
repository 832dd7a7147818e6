import type { Database } from "./database.ts";

/** Bounds how long one transaction blocks the event loop. */
const MAX_TASKS_PER_COMMIT = 200;
/** Node accepts one connection per event-loop turn, so a burst needs a few turns to arrive. */
const GATHER_DELAY_MS = 5;

interface Task {
  /** Returns the function that settles the task's promise, for after the commit. */
  runWork(): () => void;
  reject(error: unknown): void;
}

const queuesByDatabase = new WeakMap<Database, Task[]>();

/**
 * Like `database.transaction`, but calls that arrive together share a commit, and so one
 * disk sync. Each `work` has its own savepoint. The promise settles only after the commit.
 */
export function runWithGroupCommit<Result>(
  database: Database,
  work: () => Result,
): Promise<Result> {
  const queue = queuesByDatabase.get(database) ?? [];
  queuesByDatabase.set(database, queue);
  return new Promise((resolve, reject) => {
    function runWork(): () => void {
      try {
        const result = database.transaction(work);
        return () => resolve(result);
      } catch (error) {
        // After an error such as a full disk, SQLite has rolled back the whole group.
        if (!database.connection.inTransaction) throw error;
        return () => reject(error);
      }
    }

    queue.push({ runWork, reject });
    if (queue.length === 1)
      setTimeout(commitNextGroup, GATHER_DELAY_MS, database, queue);
  });
}

function commitNextGroup(database: Database, queue: Task[]): void {
  const tasks = queue.splice(0, MAX_TASKS_PER_COMMIT);
  if (queue.length > 0) setImmediate(commitNextGroup, database, queue);
  try {
    const settlers = database.transaction(() =>
      tasks.map(({ runWork }) => runWork()),
    );
    for (const settle of settlers) settle();
  } catch (error) {
    for (const { reject } of tasks) reject(error);
  }
}
