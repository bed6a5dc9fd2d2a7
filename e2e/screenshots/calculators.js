import {
  fillDate,
  fillFields,
  getHeadline,
  openCalculator,
} from '../steps/calculators';
import { expect } from '../support/fixtures';

const PRICE = { Price: '1800000' };

/** Brings the result into view where it sits below the form. */
const scrollToResult = page =>
  getHeadline(page).evaluate(element =>
    element.parentElement.scrollIntoView({ block: 'start' }),
  );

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

const buildResultScene = showCalculator => async context => {
  await showCalculator(context);
  await scrollToResult(context.page);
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

  'mortgage-table': async context => {
    await showMortgage(context);
    await context.page.getByRole('radio', { name: 'Table' }).click();
  },

  'rental-yield': buildResultScene(showRentalYield),

  'rental-yield-options': async context => {
    await showRentalYield(context);
    await context.page.getByRole('button', { name: 'More options' }).click();
  },

  'buying-costs': buildResultScene(showBuyingCosts),
  affordability: buildResultScene(showAffordability),
  'seller-duty-form': showSellerDuty,
  'seller-duty': buildResultScene(showSellerDuty),
};
