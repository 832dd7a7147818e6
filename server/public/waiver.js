import { getErrorMessage } from "./error-messages.js";
import SignaturePad from "./signature-pad.js";

const INK_COLOR = "#182334";
/** Once the link's state has changed, a fresh copy of the page explains it. */
const RELOAD_ERROR_CODES = ["waiver_link_invalid", "waiver_already_signed"];

const form = document.querySelector("#signature-form");
const nameInput = form.elements.signedName;
const formError = document.querySelector("#form-error");
const signButton = document.querySelector("#sign");
const canvas = form.querySelector("canvas");
const pad = new SignaturePad(canvas, {
  penColor: INK_COLOR,
  backgroundColor: "#ffffff",
});
/** The name that is drawn on the pad, for a signer who cannot draw. */
let typedSignature = "";

function showError(message) {
  formError.textContent = message;
  formError.hidden = false;
}

/** Setting a canvas's size erases it, so the signature is drawn again afterwards. */
function redrawCanvas() {
  const { clientWidth: width, clientHeight: height } = canvas;
  const strokes = pad.toData();
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext("2d");
  context.scale(devicePixelRatio, devicePixelRatio);
  pad.fromData(strokes);
  context.fillStyle = INK_COLOR;
  context.font = "italic 40px Georgia, serif";
  context.textAlign = "center";
  context.fillText(typedSignature, width / 2, height / 2 + 12, width - 32);
}

function replaceSignature(text) {
  typedSignature = text;
  formError.hidden = true;
  pad.clear();
  redrawCanvas();
}

function validateName() {
  if (nameInput.value.trim()) return true;
  showError("Type your full name.");
  nameInput.focus();
  return false;
}

function showSignedCard() {
  const signedCard = document.querySelector("#signed-card");
  form.hidden = true;
  signedCard.hidden = false;
  signedCard.querySelector("h2").focus();
}

async function submitSignature() {
  const body = new FormData(form);
  const image = await new Promise((resolve) => canvas.toBlob(resolve));
  body.append("file", image, "signature.png");
  const response = await fetch(
    `${location.pathname.replace(/\/$/, "")}/signature`,
    { method: "POST", body },
  );
  if (response.ok) return showSignedCard();
  const error = await response.json();
  if (RELOAD_ERROR_CODES.includes(error.code)) return location.reload();
  showError(
    error.details?.reason === "text_changed"
      ? "The host has just changed this waiver. Reload the page to read the new wording."
      : getErrorMessage(error),
  );
}

form.addEventListener("submit", async (event) => {
  event.preventDefault();
  if (!validateName()) return;
  if (pad.isEmpty() && !typedSignature) {
    return showError("Draw your signature in the box.");
  }
  signButton.disabled = true;
  try {
    await submitSignature();
  } catch {
    showError(getErrorMessage({ code: "network_failed" }));
  } finally {
    signButton.disabled = false;
  }
});
document.querySelector("#use-typed-name").addEventListener("click", () => {
  if (validateName()) replaceSignature(nameInput.value.trim());
});
document
  .querySelector("#clear-signature")
  .addEventListener("click", () => replaceSignature(""));
pad.addEventListener("beginStroke", () => {
  formError.hidden = true;
});
new ResizeObserver(redrawCanvas).observe(canvas);
