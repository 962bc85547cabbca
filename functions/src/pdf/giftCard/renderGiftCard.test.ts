import { collectPdf, runPdfTool } from '../../../../test/support/pdf';
import { renderGiftCard } from './renderGiftCard';

const CIRCLE = { name: 'Eighty', language: 'en', honoree: 'Ruth', editionDate: '2027-03-14' };
const INVITE = { code: 'K7QM4XTD', link: 'https://example.test/join/K7QM4XTD' };

async function readCardLines(dedication) {
  const bytes = await collectPdf((output) =>
    renderGiftCard({ ...CIRCLE, dedication }, INVITE, 'a4', output),
  );
  return runPdfTool('pdftotext', bytes, ['-raw', '-', '-']).split('\n');
}

it.each(['\n', '\r\n', '\n\n\n'])('keeps the line break %j of a dedication', async (lineBreak) => {
  const lines = ['Roses are red', 'Violets are blue'];

  expect(await readCardLines(lines.join(lineBreak))).toEqual(expect.arrayContaining(lines));
});

it('prints every word of a dedication with 100 lines', async () => {
  const lines = await readCardLines(Array(100).fill('xo').join('\n'));

  expect(lines.join(' ').match(/xo/g)).toHaveLength(100);
});

it('prints a dedication with typographic quotes and dashes', async () => {
  expect(await readCardLines('To "the boss" - from us')).toContain('To “the boss” – from us');
});
