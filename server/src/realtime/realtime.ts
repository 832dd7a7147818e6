import type { Server as HttpServer } from "node:http";
import { Server, type Socket } from "socket.io";
import type { Database } from "../database/database.ts";
import type { UserResource } from "./events.ts";

const COMPETITION_ROOM_PATTERN = /^competition:[\w-]{1,100}$/;
const MAX_ROOMS_PER_SOCKET = 200;
const MAX_CLIENT_MESSAGE_BYTES = 10_000;

/** Each function defers its effect until the open transaction commits. */
export interface Realtime {
  /** Anyone can join a competition's room, so `payload` must hold public fields only. */
  emitToCompetition(
    competitionId: string,
    eventName: string,
    payload: object,
  ): void;
  invalidateUser(userId: string, resources: UserResource[]): void;
  /** Disconnects the sockets of a revoked session. */
  disconnectSession(sessionId: string): void;
  attach(httpServer: HttpServer): void;
  /** Disconnects every socket, then closes the attached HTTP server. */
  close(): Promise<void>;
}

type FindSession = (
  token: string,
) => { userId: string; sessionId: string } | undefined;

export function createRealtime(
  database: Database,
  findSession: FindSession,
): Realtime {
  const socketServer = new Server({
    serveClient: false,
    transports: ["websocket"],
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });

  socketServer.on("connection", (socket) => {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === "string" ? findSession(token) : undefined;
    if (session)
      void socket.join([
        `user:${session.userId}`,
        `session:${session.sessionId}`,
      ]);
    handleRoomRequests(socket);
  });

  return {
    emitToCompetition: (competitionId, eventName, payload) =>
      database.afterCommit(() =>
        socketServer
          .to(`competition:${competitionId}`)
          .emit(eventName, payload),
      ),
    invalidateUser: (userId, resources) =>
      database.afterCommit(() =>
        socketServer
          .to(`user:${userId}`)
          .emit("user:invalidate", { resources }),
      ),
    disconnectSession: (sessionId) =>
      database.afterCommit(() =>
        socketServer.in(`session:${sessionId}`).disconnectSockets(true),
      ),
    attach: (httpServer) => void socketServer.attach(httpServer),
    close: () => socketServer.close(),
  };
}

function handleRoomRequests(socket: Socket): void {
  // The acknowledgement tells a client that no later event can be missed, so it can fetch.
  socket.on("join", (room: unknown, acknowledge: unknown) => {
    const isJoined =
      isCompetitionRoom(room) && socket.rooms.size < MAX_ROOMS_PER_SOCKET;
    if (isJoined) void socket.join(room);
    if (typeof acknowledge === "function") acknowledge({ isJoined });
  });
  socket.on("leave", (room: unknown) => {
    if (isCompetitionRoom(room)) void socket.leave(room);
  });
}

function isCompetitionRoom(room: unknown): room is string {
  return typeof room === "string" && COMPETITION_ROOM_PATTERN.test(room);
}
