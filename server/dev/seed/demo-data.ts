import type { DevServer } from "../dev-server.ts";

export async function seedDemoData(_server: DevServer): Promise<void> {}
