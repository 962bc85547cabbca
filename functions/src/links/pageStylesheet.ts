/** The styles that every page shares. Sizes are in rem, so that they follow the reader's text size. */
export const PAGE_STYLESHEET = `
:root{color-scheme:light dark;--background:#F6F7F9;--page:#FBF7EE;--page-text:#1C1A17;--text:#11181C;--muted:#5B6472;--primary:#032557;--kicker:#9A2B1E;--tint:#E8EDF6;--serif:Georgia,'Times New Roman',serif}
@media (prefers-color-scheme:dark){:root{--background:#151718;--page:#24211C;--page-text:#EAE4D6;--text:#ECEDEE;--muted:#A9AFB4;--primary:#A9C4F5;--kicker:#F0A090;--tint:#222C3B}}
*{box-sizing:border-box;margin:0}
body{min-height:100vh;background:linear-gradient(#032557 240px,var(--background) 0) no-repeat var(--background);color:var(--text);font:1.0625rem/1.45 system-ui,sans-serif;text-align:center;overflow-wrap:anywhere}
main{max-width:28rem;margin:auto;padding:28px 16px 32px}
.sheet{filter:drop-shadow(0 8px 14px #0004)}
article{position:relative;padding:20px 20px 24px;background:var(--page);color:var(--page-text);clip-path:polygon(0 0,calc(100% - 36px) 0,100% 36px,100% 100%,0 100%);border-radius:4px}
article::after{content:'';position:absolute;top:0;right:0;width:36px;height:36px;background:#FA7C05;border-bottom-left-radius:4px}
.masthead{font:700 min(2.25rem,11vw)/1.15 var(--serif);padding:0 16px .5rem;border-bottom:5px double;text-wrap:balance}
.kicker,.label{font-size:.8125rem;font-weight:700;letter-spacing:.12em;text-transform:uppercase}
.kicker{margin-top:1.25rem;color:var(--kicker)}
h1{margin:.25rem 0 .625rem;font:700 min(1.875rem,12vw)/1.15 var(--serif);text-wrap:balance}
h2{margin:2rem 0 .25rem;font:700 1.375rem/1.2 var(--serif)}
.lead{font:italic 1.125rem/1.4 var(--serif);text-wrap:balance}
.note{margin-top:1rem;color:var(--muted);font-size:.9375rem}
a{color:var(--primary)}
:focus-visible{outline:3px solid var(--primary);outline-offset:2px}
.button{display:grid;place-items:center;width:100%;min-height:52px;margin-top:1.25rem;padding:8px;border:0;border-radius:12px;background:#FA7C05;color:#031A3D;font:inherit;font-weight:700;text-decoration:none;cursor:pointer}
.button.secondary{margin-top:.75rem;background:var(--tint);color:var(--primary)}
.button:active{opacity:.75}
nav{display:flex;flex-wrap:wrap;gap:0 .75rem;margin-bottom:.875rem}
nav .button{flex:1 8rem}
footer{max-width:28rem;margin:auto;padding:0 16px 32px;color:var(--muted);font-size:.875rem;text-wrap:balance}
`;
