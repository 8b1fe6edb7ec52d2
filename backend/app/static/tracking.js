// Keeps the tracking page current until its order ends.
const REFRESH_INTERVAL_MS = 5000;

async function refreshPage() {
  const main = document.querySelector('main');
  if (document.hidden || !main.querySelector('[data-active]')) return;

  // Without a connection the page stays as it is, and the next interval tries again.
  const html = await fetch(location.href).then((response) => response.text()).catch(() => '');
  const nextMain = new DOMParser().parseFromString(html, 'text/html').querySelector('main');
  if (nextMain && !nextMain.isEqualNode(main)) main.replaceChildren(...nextMain.childNodes);
}

setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
