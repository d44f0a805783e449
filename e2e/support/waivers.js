const { pressButton } = require('./phone');

const PAGE_TEXT = 'BT /F1 24 Tf 60 760 Td (Range safety rules) Tj ET';

/** A one-page PDF. Readers rebuild its missing cross-reference table. */
const WAIVER_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
  /Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length ${PAGE_TEXT.length}>> stream
${PAGE_TEXT}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);

/** Publishes a required waiver. */
const createWaiver = async (organizer, club, values = {}) => {
  const file = await organizer.postFile('/uploads', 'rules.pdf', WAIVER_PDF);
  return organizer.post('/waiver-templates', {
    clubId: club.id,
    title: 'Range safety rules',
    fileId: file.id,
    ...values,
  });
};

const drawSignature = async page => {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 100 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 40, { steps: 3 });
  await page.mouse.move(x + 100, y + 110, { steps: 3 });
  await page.mouse.move(x + 220, y + 70, { steps: 3 });
  await page.mouse.up();
};

/** Completes the open SignWaiver screen. */
const completeSigning = async (page, signedName) => {
  await pressButton(page, 'Continue to sign');
  await page.getByLabel('Your full name').fill(signedName);
  await drawSignature(page);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Sign waiver');
};

module.exports = { WAIVER_PDF, completeSigning, createWaiver, drawSignature };
