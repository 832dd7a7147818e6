import { getErrorMessage } from "./error-messages.js";

const emailForm = document.querySelector("#email-form");
const codeForm = document.querySelector("#code-form");
const confirmation = document.querySelector("#confirmation");

/** Returns the API's error code, or null on success. */
async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    return response.ok ? null : (await response.json()).code;
  } catch {
    return "network_failed";
  }
}

function handleSubmit(form, { path, validationMessage, onSuccess }) {
  const alert = form.querySelector("[role=alert]");
  const button = form.querySelector("button");
  const messages = {
    not_found: "There’s no Sidestage account for this email address.",
    validation_failed: validationMessage,
  };
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    alert.hidden = true;
    button.disabled = true;
    const errorCode = await postJson(path, {
      email: emailForm.email.value,
      code: codeForm.code.value,
    });
    button.disabled = false;
    if (errorCode === null) return onSuccess();
    alert.textContent =
      messages[errorCode] ?? getErrorMessage({ code: errorCode });
    alert.hidden = false;
  });
}

function showStep(step) {
  for (const element of [emailForm, codeForm, confirmation]) {
    element.hidden = element !== step;
  }
  (step.querySelector("input") ?? step).focus();
}

handleSubmit(emailForm, {
  path: "/auth/email-codes",
  validationMessage: "Enter an email address like you@example.com.",
  onSuccess() {
    document.querySelector("#recipient").textContent = emailForm.email.value;
    codeForm.reset();
    codeForm.querySelector("[role=alert]").hidden = true;
    showStep(codeForm);
  },
});

handleSubmit(codeForm, {
  path: "/account-deletions",
  validationMessage: "Enter the 6 digits from the email.",
  onSuccess() {
    document.querySelector("#explanation").hidden = true;
    showStep(confirmation);
  },
});

document
  .querySelector("#restart")
  .addEventListener("click", () => showStep(emailForm));
