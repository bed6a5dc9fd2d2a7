import { sum } from 'd3-array';

import { ADDITIONAL_BUYER_DUTY, BUYER_DUTY, PROPERTY_TAX } from './rules';

/** `ratePct` of `amount`, rounded down to the dollar. */
export const applyRate = (amount, ratePct) =>
  Math.floor((amount * ratePct) / 100);

const applyMarginalRates = (amount, bands) => {
  const totalCents = sum(bands, ({ upTo, ratePct }, index) => {
    const bandStart = index === 0 ? 0 : bands[index - 1].upTo;
    return Math.max(0, Math.min(amount, upTo) - bandStart) * ratePct;
  });
  return Math.floor(totalCents / 100);
};

export const calculatePropertyTax = annualValue =>
  applyMarginalRates(annualValue, PROPERTY_TAX.bands);

// Free trade agreements give some foreign nationals the duty rates of citizens.
const getDutyProfile = profile =>
  profile === 'treatyNational' ? 'citizen' : profile;

const getAdditionalDutyRatePct = ({
  buyerProfile,
  homeCount = 0,
  jointBuyerProfile = 'none',
  jointBuyerHomeCount,
  isMarriedCouple = false,
}) => {
  const buyers = [
    { profile: getDutyProfile(buyerProfile), homeCount },
    {
      profile: getDutyProfile(jointBuyerProfile),
      homeCount: jointBuyerHomeCount,
    },
  ].filter(buyer => buyer.profile !== 'none');

  const isRemitted =
    isMarriedCouple &&
    buyers.some(buyer => buyer.profile === 'citizen') &&
    buyers.every(buyer => buyer.homeCount === 0);
  const ratesPct = buyers.map(
    buyer =>
      ADDITIONAL_BUYER_DUTY.ratesPctByProfile[buyer.profile][buyer.homeCount],
  );
  return isRemitted ? 0 : Math.max(...ratesPct);
};

/** Both buyer's stamp duties. A `homeCount` is 0, 1, or 2 for two or more. */
export const calculateBuyerDuties = ({ price, ...buyers }) => {
  const buyerDuty = Math.max(
    price > 0 ? BUYER_DUTY.minDuty : 0,
    applyMarginalRates(price, BUYER_DUTY.bands),
  );
  const additionalDutyRatePct = getAdditionalDutyRatePct(buyers);
  const additionalDuty = applyRate(price, additionalDutyRatePct);
  return {
    buyerDuty,
    additionalDuty,
    additionalDutyRatePct,
    totalDuty: buyerDuty + additionalDuty,
  };
};
