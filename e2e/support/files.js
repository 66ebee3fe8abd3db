/** Chooses a CSV file of `lines` in the document picker of the import screen. */
export const chooseCsvFile = async (phone, lines) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'price-list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
};
