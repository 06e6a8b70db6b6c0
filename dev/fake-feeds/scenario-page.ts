import { type Scenario, SCENARIOS } from './fake-feed.types';

const SCENARIO_TEXTS: Record<Scenario, readonly [string, string]> = {
  normal: ['Normal', 'An ordinary day.'],
  delayed: ['Delayed', 'Services run late, with reasons and messages.'],
  cancelled: ['Cancelled', 'Services are cancelled.'],
  empty: ['Empty', 'No departures and no journeys.'],
  server_error: ['Server error', 'The API answers 500 to every request.'],
  timeout: ['Timeout', 'The API answers too late for the app.'],
};

function renderOption(scenario: Scenario, isChecked: boolean): string {
  const [title, description] = SCENARIO_TEXTS[scenario];
  return `<label>
    <input type="radio" name="scenario" value="${scenario}" ${isChecked ? 'checked' : ''}>
    <span><b>${title}</b><br>${description}</span>
  </label>`;
}

export function renderScenarioPage(activeScenario: Scenario): string {
  const options = SCENARIOS.map((scenario) =>
    renderOption(scenario, scenario === activeScenario)
  );
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Rightaway scenarios</title>
<style>
  :root { color-scheme: dark; accent-color: #000; }
  body { max-width: 28rem; margin: auto; padding: 1rem; background: #000; color: #ffb000; font: 1rem/1.4 system-ui, sans-serif; }
  label { display: flex; align-items: center; gap: 0.75rem; margin: 0.5rem 0; padding: 0.75rem; border-radius: 0.5rem; background: #14110a; cursor: pointer; }
  label:has(:checked) { background: #ffb000; color: #000; }
  label:has(:focus-visible) { outline: 2px solid #fff; outline-offset: 2px; }
</style>
<main>
  <h1>Fake feed scenario</h1>
  <form autocomplete="off">${options.join('')}</form>
  <p role="status">Choose a scenario, then refresh a board in the app.</p>
</main>
<script>
  document.forms[0].addEventListener('change', async ({ target }) => {
    const response = await fetch('/scenario', {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ scenario: target.value }),
    }).catch(() => undefined);
    document.querySelector('[role=status]').textContent = response?.ok
      ? 'Switched. Refresh a board in the app to see it.'
      : 'Not switched. Is npm run dev still running?';
  });
</script>
</html>`;
}
