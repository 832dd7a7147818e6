import type { Adapters } from "@/lib/adapters";

export function defineBackgroundSync(_adapters: Adapters): void {}
