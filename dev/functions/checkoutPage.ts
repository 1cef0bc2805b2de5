import { formatPence } from '@alight/core';
import escapeHtml from 'escape-html';

import type { FakeCheckout } from '../../test/fakes/FakePaymentGateway';

const STYLES = `
  :root { color-scheme: light dark; --primary: #1d3fd8; --on-primary: #fff; --page: #fff;
    --text: #111; --secondary: #5b6270; --tint: #fef3c7; --on-tint: #92400e; --error: #b91c1c; }
  @media (prefers-color-scheme: dark) {
    :root { --primary: #8fa6ff; --on-primary: #0b0b0f; --page: #0b0b0f; --text: #f5f5f7;
      --secondary: #a1a7b3; --tint: #3a2a08; --on-tint: #fcd34d; --error: #fca5a5; }
  }
  * { box-sizing: border-box; margin: 0; }
  [hidden] { display: none !important; }
  body { background: var(--page); color: var(--text); font: 15px/1.45 system-ui, sans-serif; }
  main { display: flex; flex-direction: column; gap: 16px; max-width: 420px; min-height: 100dvh;
    margin: auto; padding: 20px 16px 24px; }
  header { display: flex; align-items: center; justify-content: space-between; font-size: 20px; }
  header span { padding: 4px 12px; border-radius: 99px; background: var(--tint);
    color: var(--on-tint); font-size: 12px; font-weight: 700; }
  section { padding: 20px 0 8px; text-align: center; }
  h1 { font-size: 48px; font-weight: 800; line-height: 1.2; }
  p { color: var(--secondary); text-align: center; }
  [role='alert'] { color: var(--error); }
  .card { display: flex; flex-direction: column; justify-content: space-between;
    aspect-ratio: 1.9; padding: 20px; border-radius: 16px; color: #fff; font-weight: 600;
    background: linear-gradient(135deg, #34363f, #121214); }
  .card i { width: 42px; height: 30px; border-radius: 6px;
    background: linear-gradient(135deg, #f1dc9c, #c2a24e); }
  .card b { font-size: 20px; letter-spacing: 2px; }
  footer { margin-top: auto; }
  fieldset { display: grid; gap: 12px; padding: 0; border: 0; }
  button, a { display: block; min-height: 48px; padding: 12px; border: 1.5px solid transparent;
    border-radius: 99px; background: none; color: var(--primary); cursor: pointer;
    font: 600 16px/1.35 system-ui, sans-serif; text-align: center; text-decoration: none; }
  .primary { background: var(--primary); color: var(--on-primary); }
  .secondary { border-color: var(--text); color: var(--text); }
  button:active, button:disabled { opacity: 0.55; }
`;

const SCRIPT = `
  const form = document.querySelector('form');
  const buttons = document.querySelector('fieldset');
  const returnLink = document.querySelector('a');

  function returnToApp() {
    // A browser can block a scripted deep link, so the link is shown as well.
    form.hidden = true;
    returnLink.hidden = false;
    if (window.opener) window.close();
    else location.href = returnLink.href;
  }

  async function completeCheckout(state) {
    const response = await fetch('completeCheckout', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ providerRef: form.dataset.providerRef, state }),
    });
    if (!response.ok) throw new Error((await response.json()).error.message);
  }

  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    buttons.disabled = true;
    try {
      if (event.submitter.value !== 'pending') await completeCheckout(event.submitter.value);
      returnToApp();
    } catch (error) {
      document.querySelector('[role=alert]').textContent = 'That did not work: ' + error.message;
      buttons.disabled = false;
    }
  });
`;

const STATE_MESSAGES = {
  pending: 'No money moves here. Choose what the bank does.',
  succeeded: 'This checkout is already complete.',
  failed: 'This checkout was declined.',
  refunded: 'This checkout was refunded.',
};

export function renderCheckoutPage(checkout: FakeCheckout): string {
  const { purpose, amountPence, description, providerRef, returnUrl, state, card } = checkout;
  const isPending = state === 'pending';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test checkout</title>
<style>${STYLES}</style>
<main>
  <header><strong>Alight</strong><span>Test checkout</span></header>
  <section><p>${escapeHtml(description)}</p><h1>${formatPence(amountPence)}</h1></section>
  <div class="card">Test bank card<i></i><b>•••• •••• •••• ${escapeHtml(card?.last4 ?? '0000')}</b></div>
  <p>${STATE_MESSAGES[state]}</p>
  <p role="alert"></p>
  <footer>
    <form data-provider-ref="${escapeHtml(providerRef)}" ${isPending ? '' : 'hidden'}>
      <fieldset>
        <button class="primary" value="succeeded">${purpose === 'payment' ? 'Pay' : 'Link card'}</button>
        <button class="secondary" value="failed">Decline</button>
        <button value="pending">Leave pending</button>
      </fieldset>
    </form>
    <a class="primary" href="${escapeHtml(returnUrl)}" ${isPending ? 'hidden' : ''}>Return to Alight</a>
  </footer>
</main>
<script>${SCRIPT}</script>
</html>`;
}
