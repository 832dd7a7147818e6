import { act, render } from "@testing-library/react-native";
import SignaturePad from "./SignaturePad";

const mockWebView = { injectJavaScript: jest.fn(), onMessage: null };

// The signature library is real here; only the WebView under it is replaced.
jest.mock("react-native-webview", () => ({
  WebView({ ref, onMessage }) {
    mockWebView.onMessage = onMessage;
    ref.current = mockWebView;
    return null;
  },
}));

function renderPad() {
  const props = { onChange: jest.fn(), onDrawingChange: jest.fn() };
  render(<SignaturePad {...props} />);
  return props;
}

function postMessage(data) {
  act(() => mockWebView.onMessage({ nativeEvent: { data } }));
}

test("reports the start and the end of a stroke", () => {
  const { onDrawingChange } = renderPad();

  postMessage("BEGIN");
  postMessage("END");

  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});

test("reads the image after each stroke", () => {
  const { onChange } = renderPad();
  mockWebView.injectJavaScript.mockImplementationOnce((script) => {
    if (script.startsWith("readSignature()"))
      mockWebView.onMessage({
        nativeEvent: { data: "data:image/png;base64,AAAA" },
      });
  });

  postMessage("END");

  expect(onChange).toHaveBeenCalledWith("data:image/png;base64,AAAA");
});
