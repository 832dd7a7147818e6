import { sessionAtom } from "@/lib/session/session";
import { createSignedInRuntime } from "@/test/support/runtime";
import { downloadDocument } from "./share-document";

const REQUEST = { path: "/results/entry/report", fileName: "Report.pdf" };

function stubResponse(body, contentType, status = 200) {
  return jest
    .spyOn(globalThis, "fetch")
    .mockResolvedValue(
      new Response(body, { status, headers: { "Content-Type": contentType } }),
    );
}

afterEach(() => jest.restoreAllMocks());

test("requests a fresh copy with the session's token", async () => {
  const fetchSpy = stubResponse("%PDF", "application/pdf");

  await downloadDocument(createSignedInRuntime(), REQUEST);

  expect(fetchSpy.mock.calls[0][1].headers).toEqual({
    Authorization: "Bearer test-token",
    "Cache-Control": "no-cache",
  });
});

test("removes path and URL syntax from the file name", async () => {
  stubResponse("%PDF", "application/pdf");

  const file = await downloadDocument(createSignedInRuntime(), {
    ...REQUEST,
    fileName: "Māia: AC/DC #1?.pdf",
  });

  expect(file.name).toBe("Māia AC DC 1.pdf");
});

test("does not take a Wi-Fi login page for the document", async () => {
  stubResponse("<html></html>", "text/html; charset=utf-8");

  await expect(
    downloadDocument(createSignedInRuntime(), REQUEST),
  ).rejects.toMatchObject({ code: "server_unreachable" });
});

test("a refused token ends the session", async () => {
  stubResponse('{"code":"unauthenticated"}', "application/json", 401);
  const runtime = createSignedInRuntime();

  await expect(downloadDocument(runtime, REQUEST)).rejects.toMatchObject({
    code: "unauthenticated",
  });

  expect(runtime.store.get(sessionAtom)).toBeNull();
});
