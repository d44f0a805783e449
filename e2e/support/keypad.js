const typeOnKeypad = async (page, text, decimalLabel = 'Decimal point') => {
  for (const key of text) {
    await page.getByRole('button', { name: key === '.' ? decimalLabel : key, exact: true }).click();
  }
};

module.exports = { typeOnKeypad };
