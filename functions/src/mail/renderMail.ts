import type { Language } from '@inkfold/core/primitives';

import { html, Html } from '../links/html';
import type { Mail } from '../services/FunctionServices';

interface MailLink {
  label: string;
  url: string;
}

/** What a mail says. Both of its parts are rendered from this. */
export interface MailContent {
  language: Language;
  subject: string;
  /** The paper's name, or the app's. */
  masthead: string;
  dateline: string;
  headline: string;
  /** The content id of an inline photo. */
  photoCid?: string;
  byline?: string;
  paragraphs: string[];
  /** A one-time code, shown after `paragraphs`. */
  code?: string;
  button?: MailLink;
  footnote: string;
  unsubscribeLink?: MailLink;
}

const SERIF = "font-family:Georgia,'Times New Roman',serif";
const SANS = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Clients that drop `style` elements show the inline light colours. */
const DARK_STYLE = new Html(`<style>@media (prefers-color-scheme:dark){
.background{background:#151718!important}
.sheet{background:#24211C!important;color:#EAE4D6!important}
.muted{color:#A9AFB4!important}
}</style>`);

function renderButton({ label, url }: MailLink): Html {
  const style = `display:block;margin-top:24px;padding:16px 12px;border-radius:12px;background:#FA7C05;color:#031A3D;${SANS};font-size:19px;font-weight:bold;text-align:center;text-decoration:none`;
  return html`<a href="${url}" style="${style}">${label}</a>`;
}

function renderFooterLink({ label, url }: MailLink): Html {
  const style = 'display:inline-block;padding:12px;color:#5B6472';
  return html`<br /><a class="muted" href="${url}" style="${style}">${label}</a>`;
}

function renderPhoto(cid: string): Html {
  const style = 'display:block;max-width:100%;max-height:420px;margin:16px auto 0';
  return html`<img src="cid:${cid}" alt="" style="${style}" />`;
}

function renderSheet(content: MailContent): Html {
  const { masthead, dateline, headline, photoCid, byline, paragraphs, code, button } = content;
  const styles = {
    masthead: `margin:0;padding-bottom:10px;border-bottom:5px double;${SERIF};font-size:36px;line-height:1.15;font-weight:bold;text-align:center`,
    dateline: `margin:0;padding:8px 0;border-bottom:1px solid;${SANS};font-size:13px;font-weight:bold;letter-spacing:1px;text-align:center;text-transform:uppercase`,
    headline: `margin:24px 0 0;${SERIF};font-size:28px;line-height:1.2;text-align:center`,
    byline: `margin:12px 0 0;${SERIF};font-size:17px;line-height:1.4;font-style:italic;text-align:center`,
    paragraph: `margin:18px 0 0;${SERIF};font-size:19px;line-height:1.5`,
    code: `margin:24px 0 0;padding:16px 0 16px 8px;border:2px dashed;border-radius:8px;${SANS};font-size:40px;font-weight:bold;letter-spacing:8px;text-align:center`,
  };
  return html`<p dir="auto" style="${styles.masthead}">${masthead}</p>
    <p style="${styles.dateline}">${dateline}</p>
    <h1 dir="auto" style="${styles.headline}">${headline}</h1>
    ${photoCid && renderPhoto(photoCid)}
    ${byline && html`<p style="${styles.byline}">${byline}</p>`}
    ${paragraphs.map((text) => html`<p style="${styles.paragraph}">${text}</p>`)}
    ${code && html`<p style="${styles.code}">${code}</p>`} ${button && renderButton(button)}`;
}

/** Mail clients need tables and inline styles. The markup references no remote resource. */
function renderHtml(content: MailContent): string {
  const { language, subject, footnote, unsubscribeLink } = content;
  const styles = {
    table: 'width:100%;max-width:560px;margin:0 auto;table-layout:fixed;border-spacing:0',
    sheet:
      'padding:24px 20px 28px;border-top:8px solid #032557;background:#FBF7EE;color:#1C1A17;overflow-wrap:break-word',
    footer: `padding:20px 12px;color:#5B6472;${SANS};font-size:15px;line-height:1.5;text-align:center;overflow-wrap:break-word`,
  };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <title>${subject}</title>
        ${DARK_STYLE}
      </head>
      <body class="background" style="margin:0;padding:20px 10px;background:#F6F7F9">
        <table role="presentation" align="center" style="${styles.table}">
          <tr>
            <td class="sheet" style="${styles.sheet}">${renderSheet(content)}</td>
          </tr>
          <tr>
            <td class="muted" style="${styles.footer}">
              ${footnote}${unsubscribeLink && renderFooterLink(unsubscribeLink)}
            </td>
          </tr>
        </table>
      </body>
    </html>`.source;
}

function renderText(content: MailContent): string {
  const formatLink = ({ label, url }: MailLink) => `${label}:\n${url}`;
  const blocks = [
    `${content.masthead}\n${content.dateline}`,
    content.headline,
    content.byline,
    ...content.paragraphs,
    content.code,
    content.button && formatLink(content.button),
    `-- \n${content.footnote}`,
    content.unsubscribeLink && formatLink(content.unsubscribeLink),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

export function renderMail(to: string, content: MailContent): Mail {
  return {
    to,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml(content),
    unsubscribeUrl: content.unsubscribeLink?.url,
  };
}
