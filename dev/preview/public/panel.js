const POLL_INTERVAL_MS = 1000;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

async function fetchJson(path, options) {
  return (await fetch(path, options)).json();
}

function renderList(id, entries) {
  const list = document.getElementById(id);
  // Replacing unchanged entries would clear the user's text selection.
  if (list.textContent === entries.map(({ label, value }) => label + value).join('')) return;
  list.replaceChildren(
    ...entries.flatMap(({ label, value }) => [
      createElement('dt', { textContent: label }),
      createElement('dd', { textContent: value }),
    ]),
  );
}

async function runControl(index) {
  document.getElementById('controlResult').textContent = await fetchJson(`/preview/controls/${index}`, {
    method: 'POST',
  });
}

const { logins, linkHints, controlLabels } = await fetchJson('/preview/panel');
renderList('logins', logins);
renderList('linkHints', linkHints);
document
  .getElementById('controls')
  .append(
    ...controlLabels.map((label, index) =>
      createElement('button', { textContent: label, onclick: () => runControl(index) }),
    ),
  );
setInterval(async () => renderList('codes', (await fetchJson('/preview/panel')).codes), POLL_INTERVAL_MS);
