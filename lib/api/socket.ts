import { io, type Socket } from "socket.io-client";

export interface LiveConnection {
  socket: Socket;
  /**
   * Keeps the socket in the competition's room until the returned function is called.
   * `onJoined` runs after each confirmed join, reconnects included: fetch then, to miss no event.
   */
  joinCompetition(competitionId: string, onJoined: () => void): () => void;
}

export function createLiveConnection(
  serverUrl: string,
  getToken: () => string | undefined,
): LiveConnection {
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ["websocket"],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
  });
  const subscriberCounts = new Map<string, number>();

  function joinCompetition(
    competitionId: string,
    onJoined: () => void,
  ): () => void {
    const room = `competition:${competitionId}`;
    let isSubscribed = true;

    function requestJoin(): void {
      socket.emit("join", room, ({ isJoined }: { isJoined: boolean }) => {
        if (isJoined && isSubscribed) onJoined();
      });
    }

    subscriberCounts.set(room, (subscriberCounts.get(room) ?? 0) + 1);
    socket.on("connect", requestJoin);
    if (socket.connected) requestJoin();

    return () => {
      isSubscribed = false;
      socket.off("connect", requestJoin);
      const remainingCount = (subscriberCounts.get(room) ?? 1) - 1;
      subscriberCounts.set(room, remainingCount);
      if (remainingCount === 0 && socket.connected) socket.emit("leave", room);
    };
  }

  return { socket, joinCompetition };
}
