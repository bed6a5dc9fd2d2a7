import {
  fillDate,
  fillFields,
  openCalculator,
  scrollToResult,
} from '../steps/calculators';
import { expect } from '../support/fixtures';

const PRICE = { Price: '1800000' };

const showMortgage = async ({ page }) => {
  await openCalculator(page, 'Mortgage');
  await fillFields(page, { ...PRICE, 'Down payment': '25' });
};

const showRentalYield = async ({ page }) => {
  await openCalculator(page, 'Rental yield');
  await fillFields(page, { ...PRICE, 'Monthly rent': '5200' });
};

const showBuyingCosts = async ({ page }) => {
  await openCalculator(page, 'Buying costs');
  await fillFields(page, PRICE);
  await page
    .getByLabel('Buyer', { exact: true })
    .selectOption({ label: 'Permanent resident' });
};

const showAffordability = async ({ page }) => {
  await openCalculator(page, 'Affordability');
  await fillFields(page, {
    'Monthly income': '14000',
    'Debt payments': '900',
    'Cash and CPF savings': '550000',
    Age: '36',
  });
};

const showSellerDuty = async ({ page }) => {
  await openCalculator(page, "Seller's duty");
  await fillFields(page, { 'Selling price': '2000000' });
  await fillDate(page, 'Bought on', { day: '4', month: 'July', year: '2025' });
  await fillDate(page, 'Selling on', {
    day: '11',
    month: 'January',
    year: '2027',
  });
};

const buildResultScene = showCalculator => async fixtures => {
  await showCalculator(fixtures);
  await scrollToResult(fixtures.page);
};

export const scenes = {
  empty: ({ page }) => openCalculator(page, 'Mortgage'),

  invalid: async ({ page }) => {
    await openCalculator(page, 'Mortgage');
    await fillFields(page, {
      Price: '200000000',
      'Interest rate': '16',
      'Loan tenure': '',
    });
    await expect(page.getByRole('alert')).toHaveCount(3);
  },

  'mortgage-form': showMortgage,
  mortgage: buildResultScene(showMortgage),

  'mortgage-table': async fixtures => {
    await showMortgage(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Table' }).click();
  },

  'rental-yield': buildResultScene(showRentalYield),

  'rental-yield-options': async fixtures => {
    await showRentalYield(fixtures);
    await fixtures.page.getByRole('button', { name: 'More options' }).click();
  },

  'buying-costs': buildResultScene(showBuyingCosts),
  affordability: buildResultScene(showAffordability),
  'seller-duty-form': showSellerDuty,
  'seller-duty': buildResultScene(showSellerDuty),
};
