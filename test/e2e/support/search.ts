import { getButton, openTab } from './actions';

export async function openSearch(page) {
  await openTab(page, 'Archive');
  await getButton(page, 'Search the archive').click();
}

export function typeQuery(page, text) {
  return page.getByRole('textbox', { name: 'Search', exact: true }).fill(text);
}

export function getResults(page) {
  return page.getByTestId('search-result').getByRole('button');
}
