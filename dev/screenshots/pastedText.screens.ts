import { getButton } from '../../test/e2e/support/actions';
import { test } from '../../test/e2e/support/fixtures';
import { arrangeIssues, getPageCounter, openIssue } from '../../test/e2e/support/reading';
import { captureScreen } from './captureScreen';

test.use({ deviceScaleFactor: 2 });

const POSTS = [
  {
    author: 'Mia',
    headline: 'Packing List',
    body: 'The tickets are at https://tickets.example.org/camp/2027 and the map will follow. *Do not* forget _boots_, because the field was under water last year and we all came home with wet feet and a cold.\n\nBring:\n- a sleeping bag, the warm one and not the one with the broken zip\n- a torch\n\n1. Meet at 9\n2. Leave at 10',
  },
  {
    author: 'Dave',
    headline: 'League Table',
    body: 'Team\tP\tW\tD\tL\tPts\nAshby Rovers\t12\t9\t1\t2\t28\nMelton Town\t12\t8\t2\t2\t26\nCoalville\t12\t6\t3\t3\t21',
  },
  {
    author: 'Priya',
    headline: 'Learning to Say Hello',
    body: 'Theo can now greet half of his class. He says שלום to Noa, مرحبا to Samir and こんにちは to Yuki, one after another and every single morning, and then he waits at the door until each of them has answered him.',
  },
  {
    author: 'Samir',
    headline: '',
    body: 'وصلنا إلى عمّان *بسلام*، والجو جميل، والجدة تسلّم عليكم جميعاً وتسأل متى ستأتون لزيارتها',
  },
];

test('pasted text and other scripts', async ({ openApp, backend }) => {
  const page = await openApp((await arrangeIssues(backend, [POSTS])).editorId);
  await openIssue(page);
  await captureScreen(page, 'reader-pasted-text-1');
  await getButton(page, 'Next page').click();
  await getPageCounter(page).filter({ hasText: 'Page 2' }).waitFor();
  await captureScreen(page, 'reader-pasted-text-2');
  await getButton(page, 'League Table').click();
  await captureScreen(page, 'reader-copy-text');
});
