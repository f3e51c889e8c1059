import type { Page } from '@playwright/test';
import { pressButton } from './index';

/** Presses `buttonName` and picks a CSV file with `lines` in the file dialog. */
export async function chooseCsvFile(
  page: Page,
  lines: readonly string[],
  buttonName = 'Choose a file',
): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'Member register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
