// What the Library's tests and its benchmark do again and again.
import type { Locator, Page } from '@playwright/test';
import { button } from '../support/capture';

export const choice = (page: Page, name: string): Locator =>
  page.getByRole('checkbox', { name, exact: true });

/** The rows on show. A recycled list keeps them in the page in any order. */
export const rows = (page: Page): Locator =>
  page
    .getByTestId('questions')
    .filter({ visible: true })
    .getByRole('button', { name: /^(?!Remove )/ });

/** The words of the rows on show, from the top down. */
export const titlesInOrder = (page: Page): Promise<string[]> =>
  rows(page).evaluateAll((all: HTMLElement[]) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ innerText }) => innerText),
  );

/** Waits for the account's records to arrive first. */
export async function openTab(page: Page, name: string): Promise<void> {
  await page
    .getByText(/Synced|^Waiting for \d+ photo/)
    .waitFor({ state: 'attached', timeout: 600_000 });
  await page.getByRole('tab', { name }).click();
}

export async function selectAll(page: Page): Promise<void> {
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
}

/** Prints from the export screen, and gives the PDF that the browser makes of what was printed. */
export async function printedPdf(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.querySelector('iframe[name=print]')?.removeAttribute('name'));
  await button(page, 'Print or save as PDF').click({ timeout: 600_000 });
  const html = await page.locator('iframe[name=print]').getAttribute('srcdoc');
  const printer = await page.context().newPage();
  await printer.setContent(html ?? '');
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return pdf;
}
