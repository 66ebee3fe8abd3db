/** Chooses a CSV file of `lines` in the document picker of the import screen. */
export const chooseCsvFile = async (phone, lines, name = 'price-list.csv') => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a file');
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
};
