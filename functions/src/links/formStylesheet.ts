/** The styles of labelled fields and their errors. */
export const FORM_STYLESHEET = `
:root{--field:#fff;--border:#7C8594;--danger:#B3261E}
@media (prefers-color-scheme:dark){:root{--field:#151718;--border:#868D96;--danger:#F5A79F}}
form,details{text-align:left}
fieldset{min-width:0;padding:0;border:0}
fieldset,.caption{margin-top:1.25rem}
legend,.caption{display:block;margin-bottom:.375rem;padding:0;font-weight:600}
input[type=text],input[type=email],textarea{display:block;width:100%;min-height:48px;padding:10px 12px;border:1px solid var(--border);border-radius:10px;background:var(--field);color:var(--text);font:inherit}
[aria-invalid=true]{outline:2px solid var(--danger)}
.error{color:var(--danger);font-weight:600}
.error:not(:empty){margin-top:.625rem}
.button:disabled{opacity:.6}
.button.danger{color:var(--danger)}
`;
