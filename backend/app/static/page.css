/* The app's look for server-rendered pages. The colors follow mobile/src/theme/palette.json. */
@font-face { font-family: Plex; font-weight: 400; font-display: swap; src: url(/fonts/IBMPlexSansArabic-Regular.ttf); }
@font-face { font-family: Plex; font-weight: 600; font-display: swap; src: url(/fonts/IBMPlexSansArabic-SemiBold.ttf); }

:root {
  color-scheme: light dark;
  --background: #f7f6fc; --surface: #ffffff; --border: #e9e7f4; --border-strong: #d3d0e6;
  --foreground: #16142b; --foreground-muted: #625f7a; --on-primary: #ffffff;
  --primary: #5b4ae8; --primary-text: #4f3ed6; --primary-container: #efecff;
  --success-text: #0b7443; --success-container: #e0f6ea;
  --warning-text: #8f5400; --warning-container: #fff3da;
  --danger-text: #c02636; --danger-container: #fdeaec;
  --button-gradient: linear-gradient(#6a5af5, #5140dc);
  --card-gradient: linear-gradient(135deg, #6150ee, #3d2dba);
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d0c17; --surface: #181727; --border: #27253c; --border-strong: #3c3958;
    --foreground: #f3f2fa; --foreground-muted: #a5a2bf;
    --primary: #6a5af5; --primary-text: #ada3ff; --primary-container: #28234f;
    --success-text: #5fd99b; --success-container: #103021;
    --warning-text: #f7c15c; --warning-container: #382a0e;
    --danger-text: #ff919b; --danger-container: #3d161c;
  }
}

* { box-sizing: border-box; margin: 0; }
body { max-width: 440px; margin: auto; padding: 16px; background: var(--background); color: var(--foreground); font: 16px/24px Plex, system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; }
main, form { display: grid; gap: 12px; }
h1 { font-size: 20px; line-height: 30px; font-weight: 600; }
strong { font-weight: 600; }

.brand { flex: 1; font-size: 20px; }
.muted { color: var(--foreground-muted); font-size: 15px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
.amount-card { padding: 20px; border-radius: 18px; background: var(--card-gradient); color: var(--on-primary); }
.amount-card strong { font-size: 34px; line-height: 46px; }
.chip { padding: 4px 12px; border-radius: 99px; font-size: 13px; font-weight: 600; white-space: nowrap; }
.button { display: grid; place-items: center; min-height: 54px; border: 0; border-radius: 17px; background: var(--button-gradient); color: var(--on-primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
.hero { display: grid; justify-items: center; gap: 4px; padding: 16px 0 8px; text-align: center; }
.hero svg { width: 88px; height: 88px; margin-bottom: 8px; padding: 24px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.language { padding: 9px 16px; border: 1px solid var(--border); border-radius: 99px; background: var(--surface); color: inherit; font-size: 15px; font-weight: 600; text-decoration: none; }
.facts { display: grid; grid-template-columns: auto 1fr; gap: 12px; }
.facts dt { white-space: nowrap; }
.facts dd { font-weight: 600; text-align: end; }

.timeline { padding-block: 10px; list-style: none; font-size: 15px; }
.timeline li { --marker: var(--border-strong); position: relative; display: flex; align-items: center; gap: 12px; min-height: 36px; }
.timeline li::before { content: ''; flex: none; width: 14px; height: 14px; border: 2px solid var(--marker); border-radius: 50%; }
.timeline li + li::after { content: ''; position: absolute; top: -9px; inset-inline-start: 8px; width: 2px; height: 18px; background: var(--marker); }
.timeline .reached { --marker: var(--primary); }
.timeline .reached::before { background: var(--marker); }
.timeline [aria-current] { font-weight: 600; }
.timeline [aria-current]::before { box-shadow: 0 0 0 4px var(--primary-container); }
.timeline time { margin-inline-start: auto; font-size: 13px; }

.primary { color: var(--primary-text); background: var(--primary-container); }
.success { color: var(--success-text); background: var(--success-container); }
.warning { color: var(--warning-text); background: var(--warning-container); }
.danger { color: var(--danger-text); background: var(--danger-container); }
