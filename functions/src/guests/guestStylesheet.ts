import { FORM_STYLESHEET } from '../links/formStylesheet';

export const GUEST_STYLESHEET = `${FORM_STYLESHEET}
[hidden]{display:none!important}
.deadline{margin-top:1rem;padding:.625rem 0;border-block:1px solid #8886;font-size:.9375rem;font-weight:600;text-wrap:balance}
textarea{min-height:9.5rem;field-sizing:content;font:1.125rem/1.45 var(--serif);resize:vertical}
.choices{display:flex;flex-wrap:wrap;gap:8px}
.choices label{display:flex;flex:1 1 auto;align-items:center;gap:8px;min-height:48px;padding:4px 10px;border:1px solid var(--border);border-radius:10px;background:var(--field);cursor:pointer}
.choices label:has(:checked){border-color:var(--primary);background:var(--tint);box-shadow:inset 0 0 0 1px var(--primary)}
.choices input{flex:none;width:20px;height:20px;accent-color:var(--primary)}
.starters{margin-top:.75rem}
.starters legend{color:var(--muted);font-size:.9375rem;font-weight:400}
.starters button{min-height:44px;padding:4px 14px;border:0;border-radius:22px;background:var(--tint);color:var(--primary);font:italic 1rem/1.25 var(--serif);text-align:left;cursor:pointer}
.starters button:active,.photos button:active,summary:active{opacity:.75}
.photos{display:grid;grid-template-columns:repeat(3,1fr);gap:8px;padding:0;list-style:none}
.photos li{position:relative}
.photos img{display:block;width:100%;aspect-ratio:1;border-radius:6px;object-fit:cover}
.photos button{position:absolute;top:0;right:0;width:44px;height:44px;border:7px solid transparent;border-radius:50%;background:#000B padding-box;color:#fff;font:20px/1 system-ui;padding:0;cursor:pointer}
.photos:has(li){margin-bottom:.5rem}
.button.picker{position:relative;margin-top:0;text-align:center}
.picker input{position:absolute;inset:0;width:100%;opacity:0;cursor:pointer}
.picker:has(:focus-visible){outline:3px solid var(--primary);outline-offset:2px}
blockquote{margin-top:1.25rem;padding-top:1rem;border-top:1px solid #8886;font:1.125rem/1.5 var(--serif);text-align:start}
blockquote p{margin-bottom:.75rem;white-space:pre-wrap}
details{margin-top:.75rem;padding:0 16px;border:1px solid #8886;border-radius:12px}
details[open]{padding-bottom:16px}
summary{display:flex;align-items:center;justify-content:space-between;gap:8px;padding:12px 0;color:var(--primary);font-weight:600;cursor:pointer}
.sheet+details{margin-top:1.5rem}
summary::-webkit-details-marker{display:none}
summary::after{content:'';flex:none;width:9px;height:9px;border:solid;border-width:0 2px 2px 0;transform:translateY(-2px) rotate(45deg)}
[open]>summary::after{transform:translateY(2px) rotate(225deg)}
#private-link{margin-top:.75rem;padding:.75rem;border:1.5px dashed var(--border);border-radius:8px;font:.875rem/1.4 ui-monospace,Menlo,monospace;-webkit-user-select:all;user-select:all}
`;
