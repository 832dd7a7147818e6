import { formatMegabytes, getErrorMessage } from "./error-messages.js";

const CODE_LENGTH = 6;
const STALL_TIMEOUT_MS = 60_000;

const codeForm = document.querySelector("#code-form");
const codeInput = document.querySelector("#code");
const codeError = document.querySelector("#code-error");
const uploadCard = document.querySelector("#upload-card");

function getTypedCode() {
  return codeInput.value.replace(/[^a-z\d]/gi, "");
}

function formatDuration(seconds) {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

function showCodeError(message) {
  codeError.textContent = message;
  codeError.hidden = false;
  codeInput.select();
}

async function submitCode() {
  const code = getTypedCode();
  if (code.length !== CODE_LENGTH) {
    return showCodeError("The code has 6 letters and numbers.");
  }
  try {
    const response = await fetch(`/pairing/${code}`);
    const body = await response.json();
    if (!response.ok) return showCodeError(getErrorMessage(body));
    showUploadCard(code, body);
  } catch {
    showCodeError(getErrorMessage({ code: "network_failed" }));
  }
}

function showUploadCard(code, target) {
  if (!uploadCard.hidden) return;
  const heading = document.querySelector("#entry-title");
  heading.textContent = target.title ?? target.sectionName;
  document.querySelector("#section-name").textContent = target.title
    ? target.sectionName
    : "";
  document.querySelector("#competition-name").textContent =
    target.competitionName;
  for (const section of uploadCard.querySelectorAll(".upload")) {
    const slot = target.slots.find(
      ({ purpose }) => purpose === section.dataset.purpose,
    );
    if (slot) setUpDropZone(section, { ...target, ...slot, code });
    else section.remove();
  }
  codeForm.hidden = true;
  uploadCard.hidden = false;
  heading.focus();
  startCountdown(target.remainingSeconds);
}

function startCountdown(totalSeconds) {
  const deadline = Date.now() + totalSeconds * 1000;
  function renderCountdown() {
    const seconds = (deadline - Date.now()) / 1000;
    document.querySelector("#expiry").textContent =
      seconds > 0
        ? `Code expires in ${formatDuration(seconds)}`
        : "This code has expired. Get a new one on your phone.";
  }
  renderCountdown();
  setInterval(renderCountdown, 1000);
}

function setUpDropZone(section, target) {
  const dropZone = section.querySelector(".drop-zone");
  const input = dropZone.querySelector("input");
  section.querySelector(".size-limit").textContent = formatMegabytes(
    target.maxByteCount,
  );
  input.addEventListener("change", () => {
    const [file] = input.files;
    // Without a reset, choosing the same file again fires no change event.
    input.value = "";
    if (file) uploadFile(section, target, file);
  });
  dropZone.addEventListener("dragenter", () =>
    dropZone.classList.add("is-dragging"),
  );
  dropZone.addEventListener("dragleave", () =>
    dropZone.classList.remove("is-dragging"),
  );
  dropZone.addEventListener("drop", (event) => {
    dropZone.classList.remove("is-dragging");
    const [file] = event.dataTransfer.files;
    if (file) uploadFile(section, target, file);
  });
}

function showOutcome(section, tone, message) {
  const notice = section.querySelector(".notice");
  notice.className = `notice ${tone}`;
  notice.textContent = message;
  notice.hidden = false;
  section.querySelector(".transfer").hidden = true;
  section.querySelector(".drop-zone").hidden = false;
}

function showProgress(section, fileName, percent) {
  section.querySelector(".file-name").textContent = fileName;
  section.querySelector(".percent").textContent = `${percent}%`;
  section.querySelector("progress").value = percent;
  section.querySelector(".notice").hidden = true;
  section.querySelector(".transfer").hidden = false;
  section.querySelector(".drop-zone").hidden = true;
}

function showUploadedFile(section, { timeLimitSeconds }, file) {
  const message = `${file.name} is uploaded. You can see it on your phone now.`;
  const isOverTimeLimit =
    timeLimitSeconds && Math.round(file.durationSeconds) > timeLimitSeconds;
  if (!isOverTimeLimit) return showOutcome(section, "success", message);
  showOutcome(
    section,
    "warning",
    `${message} It runs for ${formatDuration(file.durationSeconds)}, over the time limit of ${formatDuration(timeLimitSeconds)}.`,
  );
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function uploadFile(section, target, file) {
  function showError(error) {
    showOutcome(section, "danger", getErrorMessage(error));
  }
  if (file.size > target.maxByteCount) {
    return showError({
      code: "file_too_large",
      details: { limit: target.maxByteCount },
    });
  }

  const request = new XMLHttpRequest();
  let stallTimer;
  function recordProgress(fraction) {
    showProgress(section, file.name, Math.floor(fraction * 100));
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      request.abort();
      showError({ code: "upload_stalled" });
    }, STALL_TIMEOUT_MS);
  }
  request.upload.onprogress = (event) =>
    recordProgress(event.loaded / event.total);
  request.onloadend = () => clearTimeout(stallTimer);
  request.onerror = () => showError({ code: "network_failed" });
  request.onload = () => {
    if (request.status !== 201) return showError(request.response ?? {});
    showUploadedFile(section, target, request.response);
  };
  section.querySelector(".transfer button").onclick = () => {
    request.abort();
    showOutcome(section, "", "Upload cancelled.");
  };

  const body = new FormData();
  body.append("purpose", target.purpose);
  body.append("file", file);
  request.open("POST", `/pairing/${target.code}/files`);
  request.responseType = "json";
  recordProgress(0);
  request.send(body);
}

codeForm.addEventListener("submit", (event) => {
  event.preventDefault();
  void submitCode();
});
codeInput.addEventListener("input", () => {
  codeError.hidden = true;
  if (getTypedCode().length === CODE_LENGTH) void submitCode();
});
// By default a browser opens a dropped file in place of the page.
window.addEventListener("dragover", (event) => event.preventDefault());
window.addEventListener("drop", (event) => event.preventDefault());
