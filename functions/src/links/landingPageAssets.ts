import { createHash } from 'node:crypto';

export const STYLESHEET = `
:root{color-scheme:light dark;--background:#F6F7F9;--page:#FBF7EE;--page-text:#1C1A17;--text:#11181C;--muted:#5B6472;--primary:#032557;--kicker:#9A2B1E;--tint:#E8EDF6;--serif:Georgia,'Times New Roman',serif}
@media (prefers-color-scheme:dark){:root{--background:#151718;--page:#1A1815;--page-text:#EAE4D6;--text:#ECEDEE;--muted:#9BA1A6;--primary:#A9C4F5;--kicker:#F0A090;--tint:#222C3B}}
*{box-sizing:border-box;margin:0}
body{background:linear-gradient(#032557 15rem,var(--background) 0) no-repeat var(--background);color:var(--text);font:1.0625rem/1.45 system-ui,sans-serif;text-align:center;overflow-wrap:break-word}
main{max-width:28rem;margin:auto;padding:1.75rem 1rem 2rem}
article{position:relative;padding:1.25rem 1.25rem 1.5rem;background:var(--page);color:var(--page-text);clip-path:polygon(0 0,calc(100% - 2.25rem) 0,100% 2.25rem,100% 100%,0 100%);border-radius:4px}
article::after{content:'';position:absolute;top:0;right:0;width:2.25rem;height:2.25rem;background:#FA7C05;border-bottom-left-radius:4px}
.sheet{filter:drop-shadow(0 8px 14px #0004)}
.masthead{font:700 2.5rem/1.2 var(--serif);padding-bottom:.5rem;border-bottom:5px double}
.kicker,.label{font-size:.8125rem;font-weight:700;letter-spacing:.12em;text-transform:uppercase}
.kicker{margin-top:1.25rem;color:var(--kicker)}
h1{margin:.25rem 0 .625rem;font:700 1.875rem/1.15 var(--serif);text-wrap:balance}
.lead{font:italic 1.125rem/1.4 var(--serif);text-wrap:balance}
.coupon{margin:1.25rem 0;padding:1rem .25rem .25rem;border:1.5px dashed;border-radius:8px}
#code{font:700 min(2.375rem,11vw)/1.4 ui-monospace,Menlo,monospace;letter-spacing:.04em;-webkit-user-select:all;user-select:all}
#copy{min-height:44px;padding:0 1rem;border:0;background:none;color:var(--primary);font:inherit;font-weight:600;text-decoration:underline;cursor:pointer}
a{display:grid;place-items:center;min-height:52px;padding:.5rem;border-radius:12px;font-weight:700;text-decoration:none}
a:active,#copy:active{opacity:.75}
.open{background:#FA7C05;color:#031A3D}
h2{margin:2rem 0 .25rem;font:700 1.375rem/1.2 var(--serif)}
nav{display:flex;flex-wrap:wrap;gap:.75rem;margin:.875rem 0}
nav a{flex:1 8rem;background:var(--tint);color:var(--primary)}
footer{margin-top:1.75rem;color:var(--muted);font-size:.875rem;text-wrap:balance}
`;

export const COPY_SCRIPT = `
const button = document.getElementById('copy');
button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.getElementById('code').textContent);
  button.textContent = button.dataset.copied;
});
`;

function getSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Allows the stylesheet and the script above, and no request of any kind. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getSourceHash(STYLESHEET)}`,
  `script-src ${getSourceHash(COPY_SCRIPT)}`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
